import {createStore} from 'zustand/vanilla';
import type {Facing, ViewfinderPoint} from '../../src/device/camera';
import type {HapticCue} from '../../src/device/handset';
import type {Stop} from '../../src/device/subscription';

export type Part =
  'camera' | 'microphone' | 'sensors' | 'volumeKeys' | 'keepAwake';

interface Activity {
  /** A part that was started twice is listed twice. */
  running: Part[];
  /** How many frames the camera has made. */
  frames: number;
  facing: Facing;
  zoom: number;
  focus: ViewfinderPoint | null;
  haptics: HapticCue[];
  /** File names. */
  saved: string[];
  shared: string[];
  settingsOpened: number;
}

/** What the app has asked of the pretend phone. */
export const activity = createStore<Activity>(() => ({
  running: [],
  frames: 0,
  facing: 'back',
  zoom: 1,
  focus: null,
  haptics: [],
  saved: [],
  shared: [],
  settingsOpened: 0,
}));

/** Lists `part` as running until the result is called, which calls `stops`. */
export function whileRunning(part: Part, ...stops: Stop[]): Stop {
  let stopped = false;
  activity.setState(({running}) => ({running: [...running, part]}));
  return () => {
    if (!stopped) {
      stopped = true;
      stops.forEach(stop => stop());
      activity.setState(({running}) => ({
        running: running.toSpliced(running.indexOf(part), 1),
      }));
    }
  };
}
