import type {Pen} from '../feeds/feed';
import {
  along,
  box,
  fill,
  glow,
  mix,
  outline,
  oval,
  stroke,
  type Point,
} from './pen';

const RADIUS = 180;
const GORES = 14;
const ROWS = 22;
const NECK = {radius: 30, y: 246};
/** How much of the envelope is a sphere, and where on that its taper starts. */
const DOME = {share: 0.66, angle: 2.1};

/** All of a balloon lies in this box about the middle of its dome. */
export const BALLOON_BOUNDS = {x: -184, y: -184, width: 368, height: 520};

/** A place on the envelope's near side, seen from a little below. */
function onEnvelope(gore: number, row: number): Point {
  const share = row / ROWS;
  const angle = Math.min(1, share / DOME.share) * DOME.angle;
  const taper = Math.max(0, share - DOME.share) / (1 - DOME.share);
  const radius = mix(
    RADIUS * Math.sin(angle),
    NECK.radius,
    0.76 * taper + 0.62 * taper ** 2 - 0.38 * taper ** 3,
  );
  const y = mix(-RADIUS * Math.cos(angle), NECK.y, taper);
  const longitude = (gore / GORES - 0.5) * Math.PI;
  return [
    radius * Math.sin(longitude),
    y - 0.13 * radius * Math.cos(longitude),
  ];
}

function cloth(left: number, right: number, top = 0, bottom = ROWS): Path2D {
  const seam = (gore: number) =>
    along(3 * (bottom - top) + 1, share =>
      onEnvelope(gore, mix(top, bottom, share)),
    );
  return outline([...seam(left), ...seam(right).reverse()]);
}

function drawBasket(pen: Pen): void {
  stroke(
    pen,
    '#33203a',
    1.5,
    'M-29 246l10 58M29 246l-10 58M-12 244l5 60M12 244l-5 60M-24 274h48',
  );
  fill(pen, '#ffb23c', 'M0 232q15 28 0 41q-15 -13 0 -41');
  fill(pen, '#fffbe0', 'M0 246q8 17 0 26q-8 -9 0 -26');
  for (const x of [-9, 8]) {
    oval(pen, '#33203a', [x, 290], 4.2);
    oval(pen, '#33203a', [x, 303], 7, 9);
  }
  fill(pen, '#c47a3c', 'M-21 304h42l-3 28h-36z');
  fill(pen, '#6e3a34', 'M-21 304h24v28h-21z');
  stroke(
    pen,
    '#33203a66',
    1,
    'M-20 312h40M-19 318h38M-19 324h38M-11 306v25M-4 306v25M11 306v25',
  );
  box(pen, '#33203a', [-23, 302], 46, 4.5);
}

export function drawBalloon(pen: Pen, colours: string[]): void {
  drawBasket(pen);
  const envelope = cloth(0, GORES);
  fill(pen, '#5a2438', envelope);
  along(GORES, (_, gore) => {
    const zigzag = Math.abs((gore % 6) - 3);
    for (let row = 0; row < ROWS; row++) {
      const band = Math.floor(((row + zigzag) / (ROWS + 3)) * colours.length);
      fill(pen, colours[band], cloth(gore, gore + 1, row, row + 1));
    }
    // Each gore bulges: dark in the seam, and bright towards the sun.
    for (const width of [0.06, 0.2, 0.4]) {
      fill(pen, '#3a123c18', cloth(gore, gore + width));
      fill(
        pen,
        '#fff2d00c',
        cloth(gore + 0.72 - width / 2, gore + 0.76 + width / 2),
      );
    }
  });
  pen.save();
  pen.globalCompositeOperation = 'multiply';
  fill(
    pen,
    glow(
      pen,
      [84, 0],
      300,
      '#ffffff',
      '#ffffff',
      '#f6e2dc',
      '#bfa0bc',
      '#5f5c9c',
    ),
    envelope,
  );
  pen.globalCompositeOperation = 'screen';
  fill(
    pen,
    glow(pen, [0, NECK.y], 150, '#ffb030e0', '#ff702050', '#ff602000'),
    envelope,
  );
  fill(
    pen,
    glow(pen, [-46, -6], 250, ...along(6, () => '#ffd08000'), '#ffd080d0'),
    envelope,
  );
  pen.restore();
}
