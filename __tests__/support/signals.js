const frameLength = sampleRate => Math.round(sampleRate / 20);

/** 50 ms of a sine whose RMS is `levelDb`. */
export function tone(levelDb, hertz = 1000, sampleRate = 48000) {
  const peak = Math.SQRT2 * 10 ** (levelDb / 20);
  return Float32Array.from(
    {length: frameLength(sampleRate)},
    (_, at) => peak * Math.sin((2 * Math.PI * hertz * at) / sampleRate),
  );
}

export const zeros = () => new Float32Array(frameLength(48000));

/** A 64×64 scene sample. `colourAt(x, y)` gives [r, g, b]. */
export function scene(colourAt) {
  const rgba = new Uint8Array(64 * 64 * 4).fill(255);
  for (let at = 0; at < 64 * 64; at++) {
    rgba.set(colourAt(at % 64, Math.floor(at / 64)), at * 4);
  }
  return rgba;
}

export const grey = value => scene(() => [value, value, value]);
