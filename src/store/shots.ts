import {createStore} from 'zustand';
import {releaseCapture, type Capture} from '../capture/capture';
import type {TempFiles} from '../device/files';

/**
 * Whoever opens a modal sets its field, then navigates. That screen then owns
 * the captures: it releases them when it closes, and clears the field.
 */
export interface ShotsState {
  review: Capture | null;
  burst: Capture[] | null;
  /** For when a screen failed before it could take its captures over. */
  releaseUnclaimed(): void;
}

export function createShotsStore(tempFiles: TempFiles) {
  return createStore<ShotsState>()((set, get) => ({
    review: null,
    burst: null,
    releaseUnclaimed() {
      const {review, burst} = get();
      set({review: null, burst: null});
      [review, ...(burst ?? [])].forEach(
        capture => capture && releaseCapture(capture, tempFiles),
      );
    },
  }));
}
