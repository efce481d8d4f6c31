import type {SkImage} from '@shopify/react-native-skia';
import type {ComponentType} from 'react';
import type {Stop} from './subscription';

export type Facing = 'back' | 'front';

/** Clockwise. */
export type QuarterTurns = 0 | 1 | 2 | 3;

/** How far the phone is turned from portrait, seen from its screen's side. */
export type Hold = QuarterTurns;

/** Turn first, then flip left to right. */
export interface Orientation {
  turns: QuarterTurns;
  mirrored: boolean;
}

export interface CameraFrame {
  /** Valid only during the call. The camera disposes it. */
  image: SkImage;
  /** What stands the image upright on the portrait screen. */
  orientation: Orientation;
}

/** Runs on the camera's own thread. */
export type FrameWorklet = (frame: CameraFrame) => void;

export type CameraStatus =
  | 'running'
  /** Running, but this phone cannot hand its frames to Skia. */
  | 'stillsOnly'
  /** Taken by a call or another app. It comes back by itself. */
  | 'interrupted'
  /** Gone until it is started again. */
  | 'lost';

export interface CameraSetup {
  facing: Facing;
  /** The slower mode that gives the largest stills. */
  largestStills: boolean;
}

export interface CameraListener {
  onFrame: FrameWorklet;
  onStatus(status: CameraStatus): void;
}

/** 0 to 1 across and down the viewfinder. */
export interface ViewfinderPoint {
  x: number;
  y: number;
}

export interface CameraSource {
  listFacings(): Promise<Facing[]>;
  start(setup: CameraSetup, listener: CameraListener): Stop;
  /**
   * Gives the URI of a temp sRGB JPEG that decodes upright for `hold`,
   * mirrored as the frames are. A failing camera may never answer.
   */
  takeStill(hold: Hold): Promise<string>;
  /** Returns the factor in force, which the lens may have limited. */
  zoomTo(factor: number): number;
  focusAt(point: ViewfinderPoint): void;
  /** Fills its parent with the unprocessed picture while `stillsOnly`. */
  PlainPreview: ComponentType;
}
