export const SENSOR_RESPONSES = ['slow', 'normal', 'fast'] as const;

export type SensorResponse = (typeof SENSOR_RESPONSES)[number];

const TIME_CONSTANT_MS: Record<SensorResponse, number> = {
  slow: 800,
  normal: 300,
  fast: 100,
};

/** Real time between samples makes the curve the same at any sample rate. */
export function smooth(
  current: number,
  target: number,
  elapsedMs: number,
  response: SensorResponse,
): number {
  const alpha = 1 - Math.exp(-elapsedMs / TIME_CONSTANT_MS[response]);
  return current + alpha * (target - current);
}
