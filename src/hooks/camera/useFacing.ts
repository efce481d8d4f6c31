import {useEffect, useState} from 'react';
import type {Facing} from '../../device/camera';
import {useDevice} from '../../providers/DeviceProvider';

/** `switchCamera` is there only on a phone with two. */
export function useFacing(): {facing: Facing; switchCamera?: () => void} {
  const {camera} = useDevice();
  const [facings, setFacings] = useState<Facing[]>([]);
  const [chosen, setChosen] = useState<Facing>('back');

  useEffect(() => {
    // A camera that can't be listed can't start either, and says so then.
    camera.listFacings().then(setFacings, () => {});
  }, [camera]);

  return facings.length > 1
    ? {
        facing: chosen,
        switchCamera: () => setChosen(chosen === 'back' ? 'front' : 'back'),
      }
    : {facing: facings[0] ?? chosen};
}
