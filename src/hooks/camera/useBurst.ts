import {StackActions} from '@react-navigation/native';
import {useEffect, useRef, useState} from 'react';
import {releaseCapture, type Capture} from '../../capture/capture';
import type {Device} from '../../device/device';
import {loadOriginal} from '../../export/loadOriginal';
import {renderThumbnails} from '../../glitchEngine/thumbnails';
import {useDevice} from '../../providers/DeviceProvider';
import {useStores} from '../../providers/StoresProvider';
import {useGuardedExit} from '../useGuardedExit';

const SHORT_SIDE = 600;

export interface BurstThumbnail {
  uri: string;
  /** Width over height. */
  ratio: number;
}

async function drawThumbnail(
  device: Device,
  {originalUri, trail, recipe}: Capture,
): Promise<BurstThumbnail> {
  const photo = await loadOriginal(device, originalUri);
  const ratio = photo.width() / photo.height();
  const {threads, gpu} = device;
  const [uri] = await threads
    .run('preview', renderThumbnails, gpu, {photo, trail}, [recipe], SHORT_SIDE)
    .finally(() => photo.dispose());
  return {uri, ratio};
}

/** Owns the burst. However the picker closes, all that wasn't kept is released. */
export function useBurst() {
  const device = useDevice();
  const {shots} = useStores();
  const [asking, setAsking] = useState(false);
  const goBack = () => setAsking(true);
  const exit = useGuardedExit(goBack);
  const [captures] = useState(() => shots.getState().burst ?? []);
  // In the captures' order. Null stands for one that couldn't be drawn.
  const [thumbnails, setThumbnails] = useState<(BurstThumbnail | null)[]>([]);
  // Undefined until the user decides, and null for none.
  const kept = useRef<Capture | null>(undefined);

  useEffect(() => {
    let open = true;
    // One at a time: four decoded stills would not fit a phone's memory.
    async function drawAll() {
      for (const capture of captures) {
        if (open) {
          const next = await drawThumbnail(device, capture).catch(() => null);
          setThumbnails(drawn => [...drawn, next]);
        }
      }
    }
    const drawing = drawAll();
    return () => {
      open = false;
      shots.setState(({burst}) => ({burst: burst === captures ? null : burst}));
      drawing.then(() =>
        captures
          .filter(capture => capture !== kept.current)
          .forEach(capture => releaseCapture(capture, device.tempFiles)),
      );
    };
  }, [captures, device, shots]);

  function keep(review: Capture | null): void {
    // The picker still takes presses while it fades out.
    if (kept.current !== undefined) {
      return;
    }
    kept.current = review;
    setAsking(false);
    shots.setState({review});
    exit(review ? StackActions.replace('Review') : undefined);
  }

  return {
    captures,
    thumbnails,
    keep,
    asking,
    goBack,
    stay: () => setAsking(false),
  };
}
