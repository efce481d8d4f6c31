type Rgba = ArrayLike<number>;

/** In 8-bit steps, over the colour channels. */
export function meanDifference(a: Rgba, b: Rgba): number {
  if (a.length !== b.length) {
    throw new Error('The pictures differ in size');
  }
  let sum = 0;
  for (let at = 0; at < a.length; at++) {
    sum += at % 4 === 3 ? 0 : Math.abs(a[at] - b[at]);
  }
  return sum / (a.length * 0.75);
}

export function luminances(rgba: Rgba): number[] {
  return Array.from(
    {length: rgba.length / 4},
    (_, at) =>
      0.2126 * rgba[at * 4] +
      0.7152 * rgba[at * 4 + 1] +
      0.0722 * rgba[at * 4 + 2],
  );
}

export const mean = (values: number[]) =>
  values.reduce((sum, value) => sum + value) / values.length;

export function luminanceCorrelation(first: Rgba, second: Rgba): number {
  const [a, b] = [first, second].map(luminances).map(values => {
    const centre = mean(values);
    return values.map(value => value - centre);
  });
  const product = (x: number[], y: number[]) =>
    mean(x.map((value, at) => value * y[at]));
  return product(a, b) / Math.sqrt(product(a, a) * product(b, b));
}
