import type {ControlState} from '../ambient/controls';

/** Shaders hold the clock in 32 bits, which a whole evening would exhaust. */
const WRAP_SECONDS = 600;

/** Room hiss and a trembling hand stay under this, and leave the look still. */
const AT_REST = 0.04;

/** The pattern's own time runs only as fast as the room is stirred. */
export function advanceClock(
  clock: number,
  controls: Pick<ControlState, 'noise' | 'motion'>,
  elapsedSeconds: number,
): number {
  const stir = Math.max(0, Math.max(controls.noise, controls.motion) - AT_REST);
  return (clock + elapsedSeconds * Math.sqrt(stir)) % WRAP_SECONDS;
}
