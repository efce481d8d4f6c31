import type {SensorResponse} from '../ambient/smoothing';
import type {Recipe} from '../glitchEngine/recipe';
import type {Sensitivity} from './autoShot';

export type Look = Pick<Recipe, 'styleId' | 'strength'>;

/** Read afresh at each use, so that a changed setting takes effect at once. */
export interface Preferences {
  look: Look;
  sensorResponse: SensorResponse;
  autoSensitivity: Sensitivity;
  haptics: boolean;
  reduceMotion: boolean;
}
