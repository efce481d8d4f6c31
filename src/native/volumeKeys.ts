import {DeviceEventEmitter, Platform} from 'react-native';
import {VolumeManager} from 'react-native-volume-manager';
import type {VolumeKeys} from '../device/handset';
import type {Stop} from '../device/subscription';
import {watchVolumeLevel} from './volumeLevel';

/** Longer than a held key waits before it repeats. */
const SAME_PRESS_MS = 700;

let onPress: (() => void) | null = null;
let giveBack: Stop | null = null;
let pressTimer: ReturnType<typeof setTimeout> | undefined;

/** Our patch of the library sends this in place of changing the volume. */
function watchKeyEvents(onKey: () => void): Stop {
  const subscription = DeviceEventEmitter.addListener('RNVMEventKey', onKey);
  return () => subscription.remove();
}

function takeKeys(onKey: () => void): Stop {
  VolumeManager.showNativeVolumeUI({enabled: false});
  const watch = Platform.OS === 'ios' ? watchVolumeLevel : watchKeyEvents;
  const stopWatching = watch(onKey);
  return () => {
    stopWatching();
    // Last, since setting the volume hides the indicator again on iOS.
    VolumeManager.showNativeVolumeUI({enabled: true});
  };
}

// A shot ends the listening while its key may still be down and repeating.
function giveBackWhenIdle(): void {
  if (!onPress && pressTimer === undefined) {
    giveBack?.();
    giveBack = null;
  }
}

function onKeyOrRepeat(): void {
  const isRepeat = pressTimer !== undefined;
  clearTimeout(pressTimer);
  pressTimer = setTimeout(() => {
    pressTimer = undefined;
    giveBackWhenIdle();
  }, SAME_PRESS_MS);
  if (!isRepeat) {
    onPress?.();
  }
}

export const volumeKeys: VolumeKeys = {
  listen(listener) {
    onPress = listener;
    giveBack ??= takeKeys(onKeyOrRepeat);
    return () => {
      onPress = null;
      giveBackWhenIdle();
    };
  },
};
