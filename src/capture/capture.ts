import type {SkImage} from '@shopify/react-native-skia';
import type {ContextCues} from '../ambient/cues';
import type {TempFiles} from '../device/files';
import type {Recipe} from '../glitchEngine/recipe';

export type Trigger = 'tap' | 'volume' | 'auto' | 'burst';

/** One shot: the still on disk, and the moment as it was at the trigger. */
export interface Capture {
  /** The photo ID, "XXXX-XXXX". */
  id: string;
  recipe: Recipe;
  cues: ContextCues;
  /** This shot's own copy, upright like the still. */
  trail: SkImage | null;
  originalUri: string;
  /** Whether the camera was giving its largest stills. */
  largestStill: boolean;
  trigger: Trigger;
}

/** Call it once, when nothing draws the capture any more. */
export function releaseCapture(
  capture: Capture,
  tempFiles: TempFiles,
): Promise<void> {
  capture.trail?.dispose();
  return tempFiles.remove(capture.originalUri);
}
