import {VolumeManager} from 'react-native-volume-manager';
import type {Stop} from '../device/subscription';
import {joinAudioSession, leaveAudioSession} from './audioSession';

const KEY_STEP = 1 / 16;

/** iOS rounds the levels that it reports to a twentieth. */
const ROUNDING = 0.03;

const isNear = (a: number, b: number) => Math.abs(a - b) < ROUNDING;

/** A key that pushes against either end changes nothing, and so goes unseen. */
const awayFromEnds = (level: number) =>
  Math.min(Math.max(level, KEY_STEP), 1 - KEY_STEP);

function holdLevel(initial: number, onKey: () => void): Stop {
  let chosen = initial;
  let latest = initial;

  function moveTo(level: number): void {
    if (!isNear(latest, level)) {
      VolumeManager.setVolume(level);
    }
  }

  const subscription = VolumeManager.addVolumeListener(({volume}) => {
    const change = Math.abs(volume - latest);
    latest = volume;
    if (isNear(volume, awayFromEnds(chosen))) {
      return;
    }
    if (change > 2 * KEY_STEP) {
      // No key goes that far. Headphones came or went, with their own level.
      chosen = volume;
    } else if (change > 0) {
      onKey();
    }
    moveTo(awayFromEnds(chosen));
  });
  moveTo(awayFromEnds(chosen));

  return () => {
    subscription.remove();
    if (chosen !== awayFromEnds(chosen)) {
      VolumeManager.setVolume(chosen);
    }
  };
}

/** iOS shows a key only as a change of volume, which this then takes back. */
export function watchVolumeLevel(onKey: () => void): Stop {
  let isWatching = true;
  let release: Stop | undefined;
  joinAudioSession('volumeKeys')
    .then(() => VolumeManager.getVolume())
    .then(({volume}) => {
      release = isWatching ? holdLevel(volume, onKey) : undefined;
    })
    // A call has the audio session, and the keys stay with it.
    .catch(() => {});
  return () => {
    isWatching = false;
    release?.();
    leaveAudioSession('volumeKeys');
  };
}
