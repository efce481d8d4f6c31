import {useRef} from 'react';
import {useStore} from 'zustand';
import type {AutoShot} from '../../capture/autoShot';
import type {CameraSession} from '../../capture/cameraSession';
import {useStores} from '../../providers/StoresProvider';
import {useSoundOff} from './useSoundOff';

type Wait = 'quiet' | 'sound' | 'scene';

function awaitedBy({phase}: AutoShot, soundOff: boolean): Wait | null {
  if (phase === 'off') {
    return null;
  }
  if (soundOff) {
    return 'scene';
  }
  return phase === 'armed' ? 'quiet' : 'sound';
}

/** `awaiting` is null unless it is armed. */
export function useAutoShot({autoShot, senses}: CameraSession) {
  const {notices} = useStores();
  const soundOff = useSoundOff(senses);
  const awaiting = useStore(autoShot.store, state =>
    awaitedBy(state, soundOff),
  );
  // Only once, since the notice lies on the picture that is being framed.
  const explained = useRef(false);

  function toggle(): void {
    autoShot.toggle();
    notices.getState().dismiss();
    if (!explained.current) {
      explained.current = true;
      const cause = soundOff
        ? 'a sudden change of scene'
        : 'a clap or a sudden change';
      notices.getState().show(`Auto shot fires at ${cause}`);
    }
  }

  return {awaiting, toggle};
}
