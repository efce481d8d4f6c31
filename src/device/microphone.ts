import type {Stop} from './subscription';

export const MIC_FRAME_MS = 50;

export interface MicFrame {
  /** `MIC_FRAME_MS` of mono sound, -1 to 1. Valid only during the call. */
  samples: Float32Array;
  sampleRate: number;
  /** When its last sample was heard, on the `performance.now()` clock. */
  heardAt: number;
}

export interface MicListener {
  onFrame(frame: MicFrame): void;
  onUnavailable(): void;
}

export interface MicSource {
  listen(listener: MicListener): Stop;
}
