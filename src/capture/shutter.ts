import {createStore} from 'zustand';
import type {Sound} from '../ambient/hearing';
import type {TempFiles} from '../device/files';
import type {HapticCue} from '../device/handset';
import {takeBurst} from './burst';
import type {Capture, Trigger} from './capture';
import type {LiveView} from './liveView';
import type {Look, Preferences} from './preferences';
import type {Senses} from './senses';
import {IDLE, nextShotFlow, type ShotEvent, type ShotFlow} from './shotFlow';

/** The listener owns the captures that it is given. */
export interface ShotListener {
  onShot(capture: Capture): void;
  onBurst(captures: Capture[]): void;
  onFailure(): void;
}

export interface ShutterParts {
  senses: Senses;
  liveView: LiveView;
  tempFiles: TempFiles;
  preferences(): Preferences;
  buzz(cue: HapticCue): void;
}

export type Shutter = ReturnType<typeof createShutter>;

export function createShutter(
  {senses, liveView, tempFiles, preferences, buzz}: ShutterParts,
  listener: ShotListener,
) {
  const {lens} = liveView;
  const store = createStore<ShotFlow>()(() => IDLE);

  function send(event: ShotEvent): void {
    store.setState(flow => nextShotFlow(flow, event), true);
  }

  async function takeOne(trigger: Trigger, look: Look, sound?: Sound) {
    const {sight, posture} = senses.store.getState();
    const largestStill = lens.store.getState().largestStills;
    const takeMoment = () => liveView.takeMoment(look, sound);
    // Before the first frame the light is unknown, so it is read afterwards.
    const atTrigger = sight.latest && takeMoment();
    // Some phones must click, at any time until the still arrives.
    const uncoverEars = senses.coverEars();
    try {
      const still = lens.takeStill(posture.hold);
      send({type: 'stillAsked'});
      buzz('shutter');
      const originalUri = await still;
      const moment = atTrigger ?? takeMoment();
      return {...moment, originalUri, largestStill, trigger};
    } catch (error) {
      atTrigger?.trail?.dispose();
      throw error;
    } finally {
      uncoverEars();
    }
  }

  async function take(trigger: Trigger, sound?: Sound): Promise<Capture[]> {
    const {look} = preferences();
    const next = () => takeOne(trigger, look, sound);
    await lens.settled();
    return trigger === 'burst' ? takeBurst(next, tempFiles) : [await next()];
  }

  function handOver(captures: Capture[]): void {
    send({type: 'taken'});
    if (captures.length > 1) {
      listener.onBurst(captures);
    } else {
      listener.onShot(captures[0]);
    }
  }

  function fail(): void {
    send({type: 'failed'});
    listener.onFailure();
  }

  return {
    store,

    /** Does nothing while another shot is under way. */
    fire(trigger: Trigger, sound?: Sound): void {
      if (store.getState() === IDLE && lens.store.getState().status !== 'off') {
        send({type: 'triggered', trigger});
        take(trigger, sound).then(handOver, fail);
      }
    },

    /** Call it when Camera shows again after a shot. */
    reset: () => send({type: 'returned'}),
  };
}
