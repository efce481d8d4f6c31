export const SENSITIVITIES = ['low', 'medium', 'high'] as const;

export type Sensitivity = (typeof SENSITIVITIES)[number];

const THRESHOLDS: Record<Sensitivity, {quiet: number; fire: number}> = {
  low: {quiet: 0.25, fire: 0.7},
  medium: {quiet: 0.2, fire: 0.55},
  high: {quiet: 0.15, fire: 0.4},
};

const QUIET_MS = 1000;
const SUDDEN_FRAME_DIFF = 0.35;

export type AutoShot =
  | {phase: 'off'}
  | {phase: 'armed'; quietSince: number}
  | {phase: 'quietReached'}
  | {phase: 'firing'};

interface SoundEvent {
  type: 'sound';
  at: number;
  smoothedNoise: number;
  /** A clap is over before the smoothed noise has risen far. */
  unsmoothedNoise: number;
  sensitivity: Sensitivity;
}

export type AutoShotEvent =
  | {type: 'arm'; at: number}
  | {type: 'disarm'}
  | {type: 'scene'; frameDiff: number}
  | SoundEvent;

export const AUTO_SHOT_OFF: AutoShot = {phase: 'off'};

export function isArmed({phase}: AutoShot): boolean {
  return phase === 'armed' || phase === 'quietReached';
}

function afterSound(state: AutoShot, sound: SoundEvent): AutoShot {
  const {quiet, fire} = THRESHOLDS[sound.sensitivity];
  if (state.phase === 'quietReached') {
    return sound.unsmoothedNoise > fire ? {phase: 'firing'} : state;
  }
  if (state.phase !== 'armed') {
    return state;
  }
  if (sound.smoothedNoise >= quiet) {
    return {phase: 'armed', quietSince: sound.at};
  }
  return sound.at - state.quietSince >= QUIET_MS
    ? {phase: 'quietReached'}
    : state;
}

export function nextAutoShot(state: AutoShot, event: AutoShotEvent): AutoShot {
  switch (event.type) {
    case 'arm':
      return state.phase === 'off'
        ? {phase: 'armed', quietSince: event.at}
        : state;
    case 'disarm':
      return AUTO_SHOT_OFF;
    case 'scene':
      return isArmed(state) && event.frameDiff > SUDDEN_FRAME_DIFF
        ? {phase: 'firing'}
        : state;
    case 'sound':
      return afterSound(state, event);
  }
}
