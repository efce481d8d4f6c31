import {useSyncExternalStore} from 'react';
import {AppState} from 'react-native';

function subscribe(onChange: () => void) {
  const subscription = AppState.addEventListener('change', onChange);
  return () => subscription.remove();
}

// Not a test for 'active': at launch the state may still be unknown.
function isInFront() {
  const state = AppState.currentState;
  return state !== 'background' && state !== 'inactive';
}

export function useAppInFront(): boolean {
  return useSyncExternalStore(subscribe, isInFront);
}
