import {createStore} from 'zustand';
import type {Sound} from '../ambient/hearing';
import {settledFrameDiff} from '../ambient/sight';
import {
  AUTO_SHOT_OFF,
  isArmed,
  nextAutoShot,
  type AutoShot,
  type AutoShotEvent,
} from './autoShot';
import {canShoot} from './lens';
import {IDLE} from './shotFlow';
import type {Shutter, ShutterParts} from './shutter';

/** Runs the auto shot rules on each new reading, and fires the shutter for them. */
export function createAutoTrigger(
  {senses, liveView, preferences, buzz}: ShutterParts,
  shutter: Shutter,
) {
  const store = createStore<AutoShot>()(() => AUTO_SHOT_OFF);

  function send(event: AutoShotEvent, sound?: Sound): void {
    const before = store.getState();
    const after = nextAutoShot(before, event);
    store.setState(after, true);
    if (after !== before && after.phase === 'firing') {
      shutter.fire('auto', sound);
    }
  }

  const disarm = () => send({type: 'disarm'});

  senses.store.subscribe(({hearing, sight}, before) => {
    // The arming is not spent on a camera that can't take the shot.
    if (!canShoot(liveView.lens.store.getState().status)) {
      return;
    }
    if (hearing.latest && hearing.latest !== before.hearing.latest) {
      send(
        {
          type: 'sound',
          at: hearing.heardAt,
          smoothedNoise: hearing.smoothed.noise,
          unsmoothedNoise: hearing.latest.noise,
          sensitivity: preferences().autoSensitivity,
        },
        hearing.latest,
      );
    } else if (sight !== before.sight) {
      send({type: 'scene', frameDiff: settledFrameDiff(sight)});
    }
  });

  // Its own shot disarms it on ending, and any other on starting.
  shutter.store.subscribe(flow => {
    if (flow.phase !== 'shooting' || flow.trigger !== 'auto') {
      disarm();
    }
  });

  return {
    store,
    disarm,

    toggle(): void {
      if (isArmed(store.getState())) {
        disarm();
      } else if (shutter.store.getState() === IDLE) {
        buzz('arming');
        send({type: 'arm', at: performance.now()});
      }
    },
  };
}
