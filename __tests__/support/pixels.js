import {Skia} from '@shopify/react-native-skia';

// Chromium tests use these too, and Metro bundles nothing from __tests__.
export * from '../../e2e/engine/specimens';
export {meanDifference} from '../../dev/render/measures';

export const testGpu = {
  makeSurface: (width, height) => {
    'worklet';
    return Skia.Surface.MakeOffscreen(width, height);
  },
};
