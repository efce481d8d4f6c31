import type {ControlState} from '../ambient/controls';

type Sound = Pick<ControlState, 'noise' | 'bass' | 'mid' | 'treble'>;

const STEPS = 8;

const MAX_CHANGE_PER_SECOND = 0.25;

/** From -0.5 for loud bass to 1 for loud treble, in steps that room hiss can't reach. */
export function pitchOf({noise, bass, mid, treble}: Sound): number {
  'worklet';
  const height = treble + 0.5 * mid - 0.5 * bass;
  return Math.round(height * Math.min(1, 2.5 * noise) * STEPS) / STEPS;
}

/** Pitch moves a whole figure, which would flash if it kept up with a warble. */
export function followPitch(
  pitch: number,
  sound: Sound,
  elapsedSeconds: number,
): number {
  const most = MAX_CHANGE_PER_SECOND * elapsedSeconds;
  return Math.min(pitch + most, Math.max(pitch - most, pitchOf(sound)));
}
