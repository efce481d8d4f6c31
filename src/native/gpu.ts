import {Skia} from '@shopify/react-native-skia';
import type {Gpu} from '../device/threads';

export const gpu: Gpu = {
  makeSurface: (width, height) => {
    'worklet';
    return Skia.Surface.MakeOffscreen(width, height);
  },
  // Our patch of Skia gives all of the iOS camera's threads one context.
  threadId: () => {
    'worklet';
    return 0;
  },
};
