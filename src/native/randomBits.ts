import 'react-native-get-random-values';

declare const crypto: {getRandomValues(array: Uint32Array): Uint32Array};

export function randomBits(): number {
  return crypto.getRandomValues(new Uint32Array(1))[0];
}
