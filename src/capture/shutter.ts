import {createStore} from 'zustand';
import type {Sound} from '../ambient/hearing';
import type {Device} from '../device/device';
import type {HapticCue} from '../device/handset';
import {takeBurst} from './burst';
import type {Capture, Trigger} from './capture';
import type {LiveView} from './liveView';
import type {Look, Preferences} from './preferences';
import type {Senses} from './senses';
import {IDLE, nextShotFlow, type ShotEvent, type ShotFlow} from './shotFlow';
import {readStillLight} from './stillLight';

/** The listener owns the captures that it is given. */
export interface ShotListener {
  onShot(capture: Capture): void;
  onBurst(captures: Capture[]): void;
  onFailure(): void;
}

export interface ShutterParts {
  device: Device;
  senses: Senses;
  liveView: LiveView;
  preferences(): Preferences;
  buzz(cue: HapticCue): void;
}

export type Shutter = ReturnType<typeof createShutter>;

export function createShutter(
  {device, senses, liveView, preferences, buzz}: ShutterParts,
  listener: ShotListener,
) {
  const {lens} = liveView;
  const store = createStore<ShotFlow>()(() => IDLE);

  function send(event: ShotEvent): void {
    store.setState(flow => nextShotFlow(flow, event), true);
  }

  /** For a trigger that came before any frame, when the light was unknown. */
  async function momentAfter(uri: string, look: Look, sound?: Sound) {
    const ofStill =
      lens.store.getState().status === 'stillsOnly' &&
      // Review says what is wrong with a still that can't be read.
      (await readStillLight(device, uri).catch(() => null));
    return liveView.takeMoment(look, {...sound, ...ofStill});
  }

  async function takeOne(trigger: Trigger, look: Look, sound?: Sound) {
    const {sight, posture} = senses.store.getState();
    const largestStill = lens.store.getState().largestStills;
    const atTrigger = sight.latest && liveView.takeMoment(look, sound);
    // Some phones must click, at any time until the still arrives.
    const uncoverEars = senses.coverEars();
    try {
      const still = lens.takeStill(posture.hold);
      send({type: 'stillAsked'});
      buzz('shutter');
      const originalUri = await still;
      const moment = atTrigger ?? (await momentAfter(originalUri, look, sound));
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
    await senses.awake();
    await lens.settled();
    return trigger === 'burst'
      ? takeBurst(next, device.tempFiles)
      : [await next()];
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
