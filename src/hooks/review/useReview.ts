import {useEffect, useMemo, useState} from 'react';
import {PixelRatio} from 'react-native';
import {useStore} from 'zustand';
import type {Capture} from '../../capture/capture';
import {openReview} from '../../export/reviewSession';
import type {Size} from '../../glitchEngine/geometry';
import {useDevice} from '../../providers/DeviceProvider';
import {useStores} from '../../providers/StoresProvider';
import {useSettings} from '../useStores';

/** Owns the session for `taken`, and keeps it up with the choices on screen. */
export function useReview(taken: Capture, shown: Capture, stage: Size | null) {
  const device = useDevice();
  const {shots, exportPrefs} = useStores();
  const [session] = useState(() => openReview(device, taken));
  const [attempts, setAttempts] = useState(0);
  const prefs = useStore(exportPrefs);
  const watermark = useSettings(settings => settings.watermark);
  const order = useMemo(
    () => ({capture: shown, prefs, watermark}),
    [shown, prefs, watermark],
  );

  useEffect(() => {
    if (stage) {
      session.show(order, {
        width: PixelRatio.getPixelSizeForLayoutSize(stage.width),
        height: PixelRatio.getPixelSizeForLayoutSize(stage.height),
      });
    }
  }, [session, order, stage, attempts]);

  useEffect(
    () => () => {
      session.close();
      shots.setState(({review}) => ({
        review: review === taken ? null : review,
      }));
    },
    [session, shots, taken],
  );

  return {
    session,
    order,
    pictures: useStore(session.pictures),
    progress: useStore(session.progress),
    retry: () => setAttempts(attempts + 1),
  };
}
