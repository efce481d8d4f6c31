import type {SkImage} from '@shopify/react-native-skia';
import type {Device} from '../device/device';
import type {HapticCue} from '../device/handset';
import type {Stop} from '../device/subscription';
import {createAutoTrigger} from './autoTrigger';
import {createLiveView} from './liveView';
import type {Preferences} from './preferences';
import {createSenses} from './senses';
import {createShutter, type ShotListener} from './shutter';

export interface SessionListener extends ShotListener {
  /** The listener disposes it. */
  onPicture(picture: SkImage): void;
}

export type CameraSession = ReturnType<typeof createCameraSession>;

/** All that Camera does, apart from React. Nothing runs until it is told to. */
export function createCameraSession(
  device: Device,
  preferences: () => Preferences,
  listener: SessionListener,
) {
  const senses = createSenses(device, () => preferences().sensorResponse);
  const {onPicture} = listener;
  const liveView = createLiveView(device, senses, preferences, onPicture);

  function buzz(cue: HapticCue): void {
    if (preferences().haptics) {
      const uncoverEars = senses.coverEars();
      device.haptics.play(cue);
      uncoverEars();
    }
  }

  const parts = {device, senses, liveView, preferences, buzz};
  const shutter = createShutter(parts, listener);
  const autoShot = createAutoTrigger(parts, shutter);

  return {
    senses,
    liveView,
    lens: liveView.lens,
    shutter,
    autoShot,
    buzz,

    /** Lasts while Camera shows and the app is in front. */
    visit(): Stop {
      shutter.reset();
      const stopSensors = senses.runSensors();
      return () => {
        autoShot.disarm();
        stopSensors();
      };
    },
  };
}
