import {Canvas, FilterMode, Image} from '@shopify/react-native-skia';
import {useEffect, useMemo} from 'react';
import {useSharedValue} from 'react-native-reanimated';
import type {Size} from '../../glitchEngine/geometry';
import type {LivePicture} from '../../hooks/camera/useLivePicture';

const SAMPLING = {filter: FilterMode.Linear};

interface LiveCanvasProps extends Size {
  image: LivePicture['image'];
}

export function LiveCanvas({image, width, height}: LiveCanvasProps) {
  const rect = useSharedValue({x: 0, y: 0, width, height});
  useEffect(() => rect.set({x: 0, y: 0, width, height}), [rect, width, height]);

  // New children would have Skia read the image on the JS thread, where the UI
  // thread could dispose it at that very moment. So they are made only once.
  const drawing = useMemo(
    () => <Image image={image} rect={rect} fit="fill" sampling={SAMPLING} />,
    [image, rect],
  );
  return (
    <Canvas colorSpace="srgb" style={{width, height}}>
      {drawing}
    </Canvas>
  );
}
