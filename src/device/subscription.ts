/** Ends what a `listen` or `start` began. No callback fires afterwards. */
export type Stop = () => void;
