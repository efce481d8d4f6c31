import type {ControlState} from '../ambient/controls';
import {STYLE_IDS, type StyleId} from '../glitchEngine/styleIds';

export interface Match {
  styleId: StyleId;
  reason: string;
}

/** Wraps round at both ends of the list. */
export function styleAfter(current: StyleId, steps: number): StyleId {
  const count = STYLE_IDS.length;
  return STYLE_IDS[(STYLE_IDS.indexOf(current) + steps + count) % count];
}

export function anotherStyle(current: StyleId, randomBits: number): StyleId {
  return styleAfter(current, 1 + (randomBits % (STYLE_IDS.length - 1)));
}

export function matchPlace(
  {noise, motion, light, treble, bass}: ControlState,
  colourfulness: number,
): Match {
  if (noise > 0.6) {
    return {styleId: 'static', reason: 'Loud here'};
  }
  if (motion > 0.5) {
    return {styleId: 'tape', reason: 'On the move'};
  }
  if (light < 0.25) {
    return {styleId: 'phosphor', reason: 'Dark here'};
  }
  if (colourfulness > 0.6) {
    return {styleId: 'prism', reason: 'Colourful here'};
  }
  return treble > bass
    ? {styleId: 'ripple', reason: 'High sounds here'}
    : {styleId: 'thermal', reason: 'Calm here'};
}
