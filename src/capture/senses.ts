import {createStore} from 'zustand';
import {NOTHING_SENSED, type Ambient} from '../ambient/ambient';
import {hear, stopHearing} from '../ambient/hearing';
import {AT_REST, move} from '../ambient/movement';
import {tilt, UNKNOWN_POSTURE} from '../ambient/posture';
import {blink, see} from '../ambient/sight';
import {NEVER, type SensorResponse} from '../ambient/smoothing';
import {lengthOf} from '../ambient/vector';
import type {Device} from '../device/device';
import type {MicFrame} from '../device/microphone';
import type {Vector} from '../device/sensors';
import type {Stop} from '../device/subscription';
import {keepListening} from './keepListening';

/** A buzz or a click, its ring in the case, and its way through the microphone. */
const OWN_SOUND_MS = 350;

/** From being started to a first reading, for the microphone and the sensors. */
export const WAKING_MS = 250;

export interface Sensed extends Ambient {
  /** It was allowed and opened, but gives no sound. */
  microphoneFailed: boolean;
}

export type Senses = ReturnType<typeof createSenses>;

/** Feeds the device's readings, with their times, through the ambient rules. */
export function createSenses(
  {microphone, sensors}: Pick<Device, 'microphone' | 'sensors'>,
  response: () => SensorResponse,
) {
  const store = createStore<Sensed>()(() => ({
    ...NOTHING_SENSED,
    microphoneFailed: false,
  }));
  let ownSounds = 0;
  let deafUntil = NEVER;
  let awakeAt = NEVER;

  function update(step: (ambient: Ambient, now: number) => Partial<Sensed>) {
    store.setState(ambient => step(ambient, performance.now()));
  }

  /** One bad reading would stay in a smoothed value for good. */
  function onReading(
    step: (reading: Vector, ambient: Ambient, now: number) => Partial<Ambient>,
  ) {
    return (reading: Vector) => {
      if (Number.isFinite(lengthOf(reading))) {
        update((ambient, now) => step(reading, ambient, now));
      }
    };
  }

  function onFrame(frame: MicFrame): void {
    if (ownSounds === 0 && frame.heardAt > deafUntil) {
      update(({hearing}, now) => ({
        hearing: hear(hearing, frame, now, response()),
        microphoneFailed: false,
      }));
    }
  }

  function fallSilent(microphoneFailed: boolean): void {
    update(({hearing}) => ({hearing: stopHearing(hearing), microphoneFailed}));
  }

  return {
    store,

    runMicrophone(): Stop {
      const onUnavailable = () => fallSilent(true);
      const stop = keepListening(microphone, {onFrame, onUnavailable});
      return () => {
        stop();
        fallSilent(store.getState().microphoneFailed);
      };
    },

    runSensors(): Stop {
      awakeAt = performance.now() + WAKING_MS;
      const stop = sensors.listen({
        onRotation: onReading((rate, {movement}, now) => ({
          movement: move(movement, {turnRate: lengthOf(rate)}, now, response()),
        })),
        onAcceleration: onReading((acceleration, {posture}, now) => ({
          posture: tilt(posture, acceleration, now),
        })),
        onMagneticField: onReading((field, {posture}) => ({
          posture: {...posture, field},
        })),
      });
      return () => {
        stop();
        store.setState({movement: AT_REST, posture: UNKNOWN_POSTURE});
      };
    },

    /** Resolves once they have had the time to give their first readings. */
    async awake(): Promise<void> {
      const wait = awakeAt - performance.now();
      if (wait > 0) {
        await new Promise<void>(resolve => setTimeout(resolve, wait));
      }
    },

    seeScene(rgba: Uint8Array): void {
      update((ambient, now) => {
        const sight = see(ambient.sight, rgba, now, response());
        const frameDiff = sight.latest?.frameDiff;
        const movement = move(ambient.movement, {frameDiff}, now, response());
        return {sight, movement};
      });
    },

    forgetScene(): void {
      update(({sight, movement}) => ({
        sight: blink(sight),
        movement: {...movement, frameDiff: 0},
      }));
    },

    /** Holds the sound readings until the app's own sound has ended and faded. */
    coverEars(): Stop {
      ownSounds++;
      return () => {
        ownSounds--;
        deafUntil = performance.now() + OWN_SOUND_MS;
      };
    },
  };
}
