import type {Pen} from '../feeds/feed';
import {drawBalloon} from './balloon';
import {drawLake} from './lake';
import {drawMeadow} from './meadow';
import {drawMountains} from './mountains';
import {placed} from './pen';
import {drawShore} from './shore';
import {drawSky} from './sky';

function drawDistance(pen: Pen): void {
  drawSky(pen);
  drawMountains(pen);
  drawShore(pen);
}

/** All that stands still. */
export function drawLandscape(pen: Pen): void {
  drawDistance(pen);
  drawLake(pen, drawDistance);
  placed(pen, [912, 330], 0.22, () =>
    drawBalloon(pen, [
      '#ffd04a',
      '#fff2d8',
      '#12a0a0',
      '#fff2d8',
      '#12a0a0',
      '#1c4a7c',
    ]),
  );
  placed(pen, [292, 190], 0.11, () =>
    drawBalloon(pen, ['#c42f62', '#ffd9b0', '#c42f62']),
  );
  drawMeadow(pen);
}
