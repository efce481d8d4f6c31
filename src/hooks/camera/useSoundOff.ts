import {useStore} from 'zustand';
import type {Senses} from '../../capture/senses';
import {useAccess} from '../useStores';

/** Not while the microphone is merely opening. */
export function useSoundOff({store}: Senses): boolean {
  const failed = useStore(store, sensed => sensed.microphoneFailed);
  return useAccess(({microphone}) => microphone === 'missing') || failed;
}
