import {useEffect} from 'react';
import type {Shutter} from '../../capture/shutter';
import {useDevice} from '../../providers/DeviceProvider';
import {useSettings} from '../useStores';

/** At any other time the keys are the system's. */
export function useVolumeShutter(shutter: Shutter, inReach: boolean): void {
  const {volumeKeys} = useDevice();
  const taken = useSettings(settings => settings.volumeShutter) && inReach;
  useEffect(
    () => (taken ? volumeKeys.listen(() => shutter.fire('volume')) : undefined),
    [volumeKeys, shutter, taken],
  );
}
