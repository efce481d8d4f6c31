import {loadData, Skia, type SkImage} from '@shopify/react-native-skia';
import {useEffect, useState} from 'react';
import {NEUTRAL_CONTROLS, type ControlState} from '../ambient/controls';
import sampleScene from '../assets/sample.jpg';
import type {Device} from '../device/device';
import type {Gpu} from '../device/threads';
import {withDisposal} from '../glitchEngine/disposal';
import {shortSideOf, sizeOf} from '../glitchEngine/geometry';
import {NO_NUDGES} from '../glitchEngine/nudges';
import type {Recipe} from '../glitchEngine/recipe';
import type {StyleId} from '../glitchEngine/styleIds';
import {sweepTrail} from '../glitchEngine/sweepTrail';
import {renderThumbnails} from '../glitchEngine/thumbnails';
import {useDevice} from '../providers/DeviceProvider';

export function sampleRecipe(
  styleId: StyleId,
  controls: Partial<ControlState>,
): Recipe {
  return {
    styleId,
    seed: 7,
    clock: 3,
    controls: {...NEUTRAL_CONTROLS, ...controls},
    nudges: NO_NUDGES,
    strength: 'normal',
  };
}

function drawSample(
  gpu: Gpu,
  photo: SkImage,
  recipe: Recipe,
  shortSide: number,
): string {
  'worklet';
  const side = Math.min(shortSide, shortSideOf(sizeOf(photo)));
  return withDisposal(own => {
    // A trail shows at any motion reading, so a still example must get none.
    const trail =
      recipe.controls.motion > 0 ? own(sweepTrail(gpu, photo)) : null;
    return renderThumbnails(gpu, {photo, trail}, [recipe], side)[0];
  });
}

/** One job a picture, so that each shows when it is ready and none holds the lane. */
async function renderSamples(
  {threads, gpu}: Device,
  recipes: Recipe[],
  shortSide: number,
  onProgress: (uris: string[]) => void,
): Promise<void> {
  const photo = await loadData(sampleScene, data =>
    withDisposal(own => Skia.Image.MakeImageFromEncoded(own(data))),
  );
  if (!photo) {
    return;
  }
  try {
    const uris: string[] = [];
    for (const recipe of recipes) {
      uris.push(
        await threads.run('preview', drawSample, gpu, photo, recipe, shortSide),
      );
      onProgress([...uris]);
    }
  } finally {
    photo.dispose();
  }
}

/** The sample scene as the engine draws each recipe. The list fills in order. */
export function useSamplePictures(
  recipes: Recipe[],
  shortSide: number,
): (string | undefined)[] {
  const device = useDevice();
  const [uris, setUris] = useState<string[]>([]);
  useEffect(() => {
    // A page reads as well without its illustrations, so their frames stay plain.
    renderSamples(device, recipes, shortSide, setUris).catch(() => {});
  }, [device, recipes, shortSide]);
  return uris;
}
