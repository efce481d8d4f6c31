import {useEffect, useState} from 'react';
import {useStore} from 'zustand';
import type {CameraSession} from '../../capture/cameraSession';
import type {Recipe} from '../../glitchEngine/recipe';
import {STYLE_IDS} from '../../glitchEngine/styleIds';
import {renderThumbnails} from '../../glitchEngine/thumbnails';
import {useDevice} from '../../providers/DeviceProvider';
import {sampleRecipe, useSamplePictures} from '../useSamplePictures';

const SHORT_SIDE = 168;

const SAMPLES = STYLE_IDS.map(styleId => sampleRecipe(styleId, {}));
const NO_SAMPLES: Recipe[] = [];

/**
 * The scene in each style, drawn once and off the viewfinder's thread. Without
 * live frames it is the sample scene.
 */
export function useSceneThumbnails({
  senses,
  liveView,
}: CameraSession): (string | undefined)[] {
  const {threads, gpu} = useDevice();
  const seen = useStore(senses.store, ({sight}) => sight.latest !== null);
  const [uris, setUris] = useState<string[]>([]);

  useEffect(() => {
    const photo = seen ? liveView.copyScene() : null;
    if (photo) {
      const recipe = liveView.recipe();
      const recipes = STYLE_IDS.map(styleId => ({...recipe, styleId}));
      const picture = {photo, trail: null};
      threads
        .run('preview', renderThumbnails, gpu, picture, recipes, SHORT_SIDE)
        // The names and hints still serve, so a failure leaves plain tiles.
        .then(setUris, () => {})
        .finally(() => photo.dispose());
    }
  }, [seen, liveView, threads, gpu]);

  const samples = useSamplePictures(seen ? NO_SAMPLES : SAMPLES, SHORT_SIDE);
  return seen ? uris : samples;
}
