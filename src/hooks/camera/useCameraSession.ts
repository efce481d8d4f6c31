import {useIsFocused, useNavigation} from '@react-navigation/native';
import {useEffect, useState} from 'react';
import {useStore} from 'zustand';
import {isArmed} from '../../capture/autoShot';
import {createCameraSession} from '../../capture/cameraSession';
import type {Facing} from '../../device/camera';
import {useDevice} from '../../providers/DeviceProvider';
import {useStores} from '../../providers/StoresProvider';
import {useAppInFront} from '../useAppInFront';
import {useAccess, useExportPrefs} from '../useStores';
import {useLivePicture} from './useLivePicture';
import {usePreferences} from './usePreferences';

/** Camera, microphone and sensors run while this screen shows, and only then. */
export function useCameraSession(facing: Facing) {
  const device = useDevice();
  const {shots, notices} = useStores();
  const navigation = useNavigation();
  const preferences = usePreferences();
  const [picture, onPicture] = useLivePicture();
  const [session] = useState(() =>
    createCameraSession(device, preferences, {
      onPicture,
      onShot(review) {
        notices.getState().dismiss();
        shots.setState({review});
        navigation.navigate('Review');
      },
      onBurst(burst) {
        notices.getState().dismiss();
        shots.setState({burst});
        navigation.navigate('BurstPicker');
      },
      onFailure: () => notices.getState().show('Capture failed, try again'),
    }),
  );

  const inFront = useAppInFront();
  const showing = useIsFocused() && inFront;
  const mayListen = useAccess(access => access.microphone === 'granted');
  const largestStills = useExportPrefs(prefs => prefs.quality === 'maximum');
  const armed = useStore(session.autoShot.store, isArmed);

  useEffect(() => (showing ? session.visit() : undefined), [session, showing]);
  useEffect(
    () => (showing ? session.lens.run({facing, largestStills}) : undefined),
    [session, showing, facing, largestStills],
  );
  useEffect(
    () => (showing && mayListen ? session.senses.runMicrophone() : undefined),
    [session, showing, mayListen],
  );
  useEffect(
    () => (armed ? device.screen.keepAwake() : undefined),
    [device, armed],
  );

  return {session, picture, showing};
}
