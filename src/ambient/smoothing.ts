export const SENSOR_RESPONSES = ['slow', 'normal', 'fast'] as const;

export type SensorResponse = (typeof SENSOR_RESPONSES)[number];

const TIME_CONSTANT_MS: Record<SensorResponse, number> = {
  slow: 800,
  normal: 300,
  fast: 100,
};

/** The time of a sample that never came, so that the next one counts whole. */
export const NEVER = -Infinity;

/** Real time between samples makes the curve the same at any sample rate. */
export function smooth(
  current: number,
  target: number,
  elapsedMs: number,
  response: SensorResponse,
): number {
  const kept = Math.exp(-Math.max(0, elapsedMs) / TIME_CONSTANT_MS[response]);
  return target + kept * (current - target);
}
