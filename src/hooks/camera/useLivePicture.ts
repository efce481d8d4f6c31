import type {SkImage} from '@shopify/react-native-skia';
import {useCallback, useEffect, useState} from 'react';
import {useSharedValue, type SharedValue} from 'react-native-reanimated';
import {scheduleOnUI} from 'react-native-worklets';

export const PORTRAIT_RATIO = 3 / 4;

export interface LivePicture {
  image: SharedValue<SkImage | null>;
  /** Width over height. */
  ratio: number;
}

/**
 * The canvas reads the shared value on the UI thread, draws nothing if that image
 * is disposed, and otherwise takes its own reference to the pixels. So an image
 * may be disposed only there, and only once another has taken its place.
 */
export function replaceImage(
  shown: LivePicture['image'],
  next: SkImage | null,
): void {
  'worklet';
  const previous = shown.get();
  shown.set(next);
  previous?.dispose();
}

export function useLivePicture(): [LivePicture, (next: SkImage) => void] {
  const image = useSharedValue<SkImage | null>(null);
  const [ratio, setRatio] = useState(PORTRAIT_RATIO);

  useEffect(() => () => scheduleOnUI(replaceImage, image, null), [image]);

  const show = useCallback(
    (next: SkImage) => {
      setRatio(next.width() / next.height());
      scheduleOnUI(replaceImage, image, next);
    },
    [image],
  );
  return [{image, ratio}, show];
}
