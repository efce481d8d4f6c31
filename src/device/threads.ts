import type {SkSurface} from '@shopify/react-native-skia';

/** A value that the JS thread writes and a worklet on another thread reads. */
export interface SharedCell<Value> {
  getBlocking(): Value;
  setBlocking(value: Value): void;
}

/** Each lane has a thread, so that a preview never waits for an export. */
export type Lane = 'preview' | 'export';

export interface Threads {
  createCell<Value>(initial: Value): SharedCell<Value>;
  /**
   * Runs a worklet away from the JS and UI threads. Arguments and result are
   * copied: plain data, worklets, and Skia objects that hold no texture.
   */
  run<Args extends unknown[], Result>(
    lane: Lane,
    job: (...args: Args) => Result,
    ...args: Args
  ): Promise<Result>;
}

/**
 * Surfaces made on one runtime share a GPU context, so a snapshot of one draws
 * on another. Only `makeNonTextureImage` copies leave it.
 */
export interface Gpu {
  /** A worklet, for sides within `MAX_TEXTURE_SIDE`. Null when out of room. */
  makeSurface: (width: number, height: number) => SkSurface | null;
}

/** Skia cannot be asked for the limit, and iOS aborts on a larger surface. */
export const MAX_TEXTURE_SIDE = 8192;
