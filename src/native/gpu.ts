import {Skia} from '@shopify/react-native-skia';
import {getCurrentThreadMarker} from 'react-native-vision-camera-worklets';
import type {Gpu} from '../device/threads';

export const gpu: Gpu = {
  makeSurface: (width, height) => {
    'worklet';
    return Skia.Surface.MakeOffscreen(width, height);
  },
  threadId: getCurrentThreadMarker,
};
