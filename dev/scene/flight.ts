import type {Pen} from '../feeds/feed';
import {BALLOON_BOUNDS, drawBalloon} from './balloon';
import {drawBoat, drawGlitter} from './lake';
import {along, fill, placed, SIDE} from './pen';
import {sprite} from './sprite';

const STRIPES = [
  '#d92f35',
  '#d92f35',
  '#e63a30',
  '#f9772b',
  '#ffc233',
  '#fff3d6',
  '#12a5a5',
  '#17477e',
  '#fff3d6',
  '#ffc233',
  '#f9772b',
  '#dd3032',
  '#a8203c',
];

const drawBigBalloon = sprite(BALLOON_BOUNDS, pen => drawBalloon(pen, STRIPES));

function drawGulls(pen: Pen, seconds: number): void {
  along(5, (share, index) => {
    const x = ((420 + 85 * seconds - 52 * index) % (SIDE + 100)) - 50;
    const y =
      446 + (index % 2 ? -13 : 9) * index + 9 * Math.sin(seconds + index);
    const tip = -7 - 13 * Math.cos(6 * seconds + 1.3 * index);
    placed(pen, [x, y], 1 - 0.4 * share, () =>
      fill(
        pen,
        '#fff8ea',
        `M0 5Q-10 -7 -28 ${tip}Q-9 -17 0 -2Q9 -17 28 ${tip}Q10 -7 0 5`,
      ),
    );
  });
}

/** What moves before the back camera. */
export function drawFlight(pen: Pen, seconds: number): void {
  drawGlitter(pen, seconds);
  // The boat narrows to nothing as it goes about.
  const tack = Math.tanh(6 * Math.cos(seconds / 7));
  placed(pen, [640 - 210 * Math.sin(seconds / 7), 1012], [tack, 1], () =>
    drawBoat(pen),
  );
  placed(
    pen,
    [574 + 72 * Math.sin(seconds / 1.9), 344 - 14 * Math.sin(seconds / 1.3)],
    1,
    () => drawBigBalloon(pen),
  );
  drawGulls(pen, seconds);
}
