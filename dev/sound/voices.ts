import type {MicFrame} from '../../src/device/microphone';

interface Voice {
  seconds: number;
  sampleAt(time: number): number;
}

/** Adds the next stretch of its voice to a frame. */
export type Player = (frame: MicFrame) => void;

export function play(voice: Voice): Player {
  let time = 0;
  return ({samples, sampleRate}) => {
    for (let i = 0; i < samples.length && time < voice.seconds; i++) {
      samples[i] = Math.max(-1, Math.min(1, samples[i] + voice.sampleAt(time)));
      time += 1 / sampleRate;
    }
  };
}

const white = () => 2 * Math.random() - 1;
const tone = (hertz: number, time: number) =>
  Math.sin(2 * Math.PI * hertz * time);

/** A quiet room, at -60 dBFS. */
export const HISS: Voice = {
  seconds: Infinity,
  sampleAt: () => 0.00173 * white(),
};

/** A loud clap, and the room's echo of it. */
export const CLAP: Voice = {
  seconds: 1,
  sampleAt: time =>
    Math.exp(-time / 0.11) * (0.6 * white() + 0.3 * tone(1100, time)),
};

const MURMUR_PITCHES = [110, 880, 5200];
const MURMUR_EVERY = 7;
const MURMUR_SECONDS = 1.6;

/**
 * A hum, a chime and a chirp in turn, one for each band. At 12 dB over the hiss
 * they stir the picture and stay under every auto shot threshold.
 */
export const MURMURS: Voice = {
  seconds: Infinity,
  sampleAt(time) {
    const left = MURMUR_EVERY - (time % MURMUR_EVERY);
    if (left > MURMUR_SECONDS) {
      return 0;
    }
    const pitch =
      MURMUR_PITCHES[Math.floor(time / MURMUR_EVERY) % MURMUR_PITCHES.length];
    return (
      0.0055 * Math.sin((Math.PI * left) / MURMUR_SECONDS) * tone(pitch, time)
    );
  },
};
