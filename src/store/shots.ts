import {createStore} from 'zustand';
import type {Capture} from '../capture/capture';

/**
 * Whoever opens a modal sets its field, then navigates. That screen then owns
 * the captures: it releases them when it closes, and clears the field.
 */
export interface ShotsState {
  review: Capture | null;
  burst: Capture[] | null;
}

export function createShotsStore() {
  return createStore<ShotsState>()(() => ({review: null, burst: null}));
}
