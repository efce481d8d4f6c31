/** What React Native expects of a native module that sends events. */
export const eventSource = () => ({addListener() {}, removeListeners() {}});
