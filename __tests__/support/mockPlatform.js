import {readFileSync} from 'node:fs';
import {Skia} from '@shopify/react-native-skia';

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

// The sample scene is swapped for a tiny one: a full banner takes seconds on the CPU.
Skia.Data.fromURI = async path =>
  Skia.Data.fromBytes(
    path.endsWith('sample.jpg')
      ? require('./pixels').makePhoto(24, 32).encodeToBytes()
      : new Uint8Array(readFileSync(path)),
  );
