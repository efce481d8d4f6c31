import type {ContextCues} from './cues';

const KNOWN_NEW_MOON = Date.UTC(2000, 0, 6, 18, 14);
const LUNAR_MONTH_MS = 29.53059 * 86_400_000;

export const MOON_NAMES = [
  'New moon',
  'Waxing crescent',
  'First quarter',
  'Waxing gibbous',
  'Full moon',
  'Waning gibbous',
  'Last quarter',
  'Waning crescent',
];

export function moonAt(
  time: Date,
): Pick<ContextCues, 'moonPhase' | 'moonName'> {
  const months = (time.getTime() - KNOWN_NEW_MOON) / LUNAR_MONTH_MS;
  const moonPhase = months - Math.floor(months);
  const nearest = Math.round(moonPhase * MOON_NAMES.length);
  return {moonPhase, moonName: MOON_NAMES[nearest % MOON_NAMES.length]};
}
