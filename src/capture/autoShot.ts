export const SENSITIVITIES = ['low', 'medium', 'high'] as const;

export type Sensitivity = (typeof SENSITIVITIES)[number];
