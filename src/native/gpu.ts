import {Skia} from '@shopify/react-native-skia';
import type {Gpu} from '../device/threads';

export const gpu: Gpu = {
  makeSurface: (width, height) => {
    'worklet';
    return Skia.Surface.MakeOffscreen(width, height);
  },
};
