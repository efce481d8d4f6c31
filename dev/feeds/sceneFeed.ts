import type {CameraSetup} from '../../src/device/camera';
import {turnedSize} from '../../src/glitchEngine/geometry';
import {paintScene} from '../scene/paintScene';
import {conditions, currentHold} from '../world/conditions';
import type {Feed} from './feed';

/** A phone bins its pixels down to this, but for its largest stills. */
const FAST_MEGAPIXELS = 12;

let seconds = 0;

export function sceneFeed({facing, largestStills}: CameraSetup): Feed {
  let advancedAt = performance.now();
  return {
    stillSize() {
      const sensor = parseInt(conditions.getState().sensorSize, 10);
      const megapixels = largestStills
        ? sensor
        : Math.min(sensor, FAST_MEGAPIXELS);
      const unit = Math.floor(Math.sqrt((megapixels * 1e6) / (3 * 4)));
      return turnedSize({width: 3 * unit, height: 4 * unit}, currentHold());
    },
    advance() {
      const now = performance.now();
      if (conditions.getState().room === 'lively') {
        seconds += (now - advancedAt) / 1000;
      }
      advancedAt = now;
      return true;
    },
    paint: (pen, size, zoom) => paintScene(pen, {facing, size, zoom}, seconds),
  };
}
