/** What drives the picture. All but `levelDb` run from 0 to 1. */
export interface ControlState {
  noise: number;
  light: number;
  motion: number;
  /** The three bands are shares of the sound's energy, and sum to 1. */
  bass: number;
  mid: number;
  treble: number;
  /** In dBFS: relative to the microphone's full scale, not calibrated. */
  levelDb: number;
  micAvailable: boolean;
}

export const SILENCE_DB = -90;

export const NEUTRAL_CONTROLS: ControlState = {
  noise: 0,
  light: 0.5,
  motion: 0,
  bass: 1 / 3,
  mid: 1 / 3,
  treble: 1 / 3,
  levelDb: SILENCE_DB,
  micAvailable: false,
};
