import type {SkImage} from '@shopify/react-native-skia';
import {createStore} from 'zustand';
import {controlsOf, cuesOf} from '../ambient/ambient';
import type {ControlState} from '../ambient/controls';
import type {ContextCues} from '../ambient/cues';
import type {Device} from '../device/device';
import {advanceClock} from '../glitchEngine/clock';
import {nudgesFrom} from '../glitchEngine/nudges';
import {followPitch} from '../glitchEngine/pitch';
import type {Recipe} from '../glitchEngine/recipe';
import {drawSeed, photoId} from '../glitchEngine/signature';
import {createViewfinder} from '../glitchEngine/viewfinder';
import type {Capture} from './capture';
import {createLens} from './lens';
import type {Look, Preferences} from './preferences';
import type {Senses} from './senses';

/** A capture without its still. */
export type Moment = Pick<Capture, 'id' | 'recipe' | 'cues' | 'trail'>;

export type PictureStatus = 'awaited' | 'live' | 'failed';

export type LiveView = ReturnType<typeof createLiveView>;

/** Shows the next shot before it is taken: it holds that shot's seed and clock. */
export function createLiveView(
  device: Device,
  senses: Senses,
  preferences: () => Preferences,
  showPicture: (picture: SkImage) => void,
) {
  const store = createStore<PictureStatus>()(() => 'awaited');
  const viewfinder = createViewfinder(device, {
    nextView() {
      tick();
      const {hold} = senses.store.getState().posture;
      return {recipe: recipeFor(preferences().look, readCues()), hold};
    },
    onPicture(picture) {
      showPicture(picture);
      store.setState('live');
    },
    onScene: senses.seeScene,
    onFault: () => store.setState('failed'),
  });
  const lens = createLens(device, viewfinder.onFrame);
  let seed = drawSeed(device.randomBits(), readCues());
  let clock = 0;
  let pitch = 0;
  let tickedAt = 0;

  function readCues(): ContextCues {
    const {facing} = lens.store.getState();
    return cuesOf(senses.store.getState(), facing, new Date());
  }

  function recipeFor(
    look: Look,
    cues: ContextCues,
    exact?: Partial<ControlState>,
  ): Recipe {
    const controls = {...controlsOf(senses.store.getState()), ...exact};
    return {...look, seed, clock, pitch, controls, nudges: nudgesFrom(cues)};
  }

  function tick(): void {
    const now = performance.now();
    const controls = controlsOf(senses.store.getState());
    const elapsedSeconds = (now - tickedAt) / 1000;
    pitch = followPitch(pitch, controls, elapsedSeconds);
    if (!preferences().reduceMotion) {
      clock = advanceClock(clock, controls, elapsedSeconds);
    }
    tickedAt = now;
  }

  // Frames from before a start, a stop or an interruption belong to no trail.
  lens.store.subscribe(() => {
    tickedAt = performance.now();
    senses.forgetScene();
    viewfinder.restart();
    store.setState('awaited');
  });

  return {
    store,
    lens,
    copyScene: viewfinder.copyScene,
    recipe: () => recipeFor(preferences().look, readCues()),

    /** Uses up the seed. `exact` readings take the place of smoothed ones. */
    takeMoment(look: Look, exact?: Partial<ControlState>): Moment {
      const cues = readCues();
      const recipe = recipeFor(look, cues, exact);
      seed = drawSeed(device.randomBits(), cues);
      const id = photoId(recipe.seed, cues.timestamp);
      return {id, recipe, cues, trail: viewfinder.copyTrail()};
    },
  };
}
