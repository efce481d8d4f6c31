import type {Stop} from '../../src/device/subscription';

type Act = 'clap' | 'shake' | 'volumeKey';

const acts = new EventTarget();

const perform = (act: Act) => () => {
  acts.dispatchEvent(new Event(act));
};

export const clap = perform('clap');
export const shake = perform('shake');
export const pressVolumeKey = perform('volumeKey');

export function onAct(act: Act, respond: () => void): Stop {
  const listener = () => respond();
  acts.addEventListener(act, listener);
  return () => acts.removeEventListener(act, listener);
}
