import {useEffect, useState} from 'react';
import {useStore} from 'zustand';
import type {CameraSession} from '../../capture/cameraSession';
import {STYLE_IDS} from '../../glitchEngine/styleIds';
import {renderThumbnails} from '../../glitchEngine/thumbnails';
import {useDevice} from '../../providers/DeviceProvider';

const SHORT_SIDE = 168;

/** The scene in each style, drawn once and off the viewfinder's thread. */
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

  return uris;
}
