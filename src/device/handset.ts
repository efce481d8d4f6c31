import type {Stop} from './subscription';

export interface VolumeKeys {
  /**
   * Takes the keys from the system until stopped. One press is one call, also
   * when it is held, and the volume ends as it began.
   */
  listen(onPress: () => void): Stop;
}

export type HapticCue = 'shutter' | 'styleChange' | 'arming';

export interface Haptics {
  play(cue: HapticCue): void;
}

export interface Screen {
  keepAwake(): Stop;
}
