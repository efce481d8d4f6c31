import type {Pen} from '../feeds/feed';
import {
  along,
  box,
  fade,
  fill,
  mix,
  outline,
  oval,
  placed,
  seeded,
  WATERLINE,
  type Point,
} from './pen';
import {drawPine} from './pine';

/** A wooded hill that falls from the scene's edge to its tip on the water. */
type Headland = [
  edge: number,
  tip: number,
  height: number,
  trees: number,
  top: string,
  foot: string,
];

const HEADLANDS: Headland[] = [
  [1200, 850, 92, 24, '#5d5088', '#c07c88'],
  [0, 770, 128, 24, '#3f4a82', '#96709a'],
  [1200, 925, 52, 46, '#1f4260', '#3b4f76'],
  [0, 690, 84, 42, '#14475a', '#1f4a66'],
];

const WALLS = ['#ffe3bc', '#f6b352', '#f08c6c', '#fdf0d8', '#8fc6bd'];
const ROOFS = ['#c8402f', '#8f2f3a', '#e0603a'];
const SHADE = '#35306a70';

function drawHeadland(
  pen: Pen,
  [edge, tip, height, trees, top, foot]: Headland,
): void {
  const random = seeded(tip);
  const ink = fade(pen, WATERLINE - height - trees, WATERLINE, top, foot);
  const brow = along(
    Math.round((Math.abs(tip - edge) / trees) * 4.5),
    (share): Point => [
      mix(edge, tip, share),
      WATERLINE -
        height *
          Math.cos((share * Math.PI) / 2) *
          (1 + 0.1 * Math.sin(share * 11)),
    ],
  );
  fill(pen, ink, outline([...brow, [edge, WATERLINE]]));
  for (const [x, y] of brow) {
    drawPine(
      pen,
      ink,
      [x, Math.min(WATERLINE, y + 4)],
      trees * random(0.55, 1.2),
      random,
    );
  }
}

function drawHouse(pen: Pen, index: number): void {
  fill(pen, WALLS[index % WALLS.length], 'M-20 0v-20h20l10 -12l10 12v20z');
  box(pen, SHADE, [-20, -20], 20, 20);
  fill(
    pen,
    ROOFS[index % ROOFS.length],
    'M-23 -18l11 -15h22l13 15h-3l-10 -11l-9 11z',
  );
  for (const x of [-16, -8]) {
    box(pen, '#ffe27a', [x, -13], 4, 6);
    box(pen, '#4a2f4a', [x + 20, -15], 4, 6);
  }
}

function drawBellTower(pen: Pen): void {
  box(pen, '#fff0d6', [-11, -78], 22, 78);
  fill(pen, ROOFS[0], 'M-14 -77q11 -12 14 -50q3 38 14 50z');
  fill(pen, SHADE, 'M-11 0v-77h-3q11 -12 14 -50l-3 50v77z');
  fill(pen, '#4a2f4a', 'M1 -60v-9a3 3 0 0 1 6 0v9z');
  oval(pen, '#d9902f', [4, -50], 3.6);
}

export function drawShore(pen: Pen): void {
  HEADLANDS.forEach(headland => drawHeadland(pen, headland));
  const random = seeded(8);
  const street = (count: number, from: number, to: number, rise: number) =>
    along(count, (share, index) =>
      placed(
        pen,
        [
          mix(from, to, share) + random(-6, 6),
          WATERLINE - rise * random(0.85, 1.1),
        ],
        random(0.82, 1.08),
        () => drawHouse(pen, index + count),
      ),
    );
  street(3, 330, 430, 42);
  street(6, 296, 520, 23);
  placed(pen, [556, WATERLINE - 4], 1, () => drawBellTower(pen));
  street(9, 280, 630, 4);
  box(pen, '#2b2f52', [0, WATERLINE - 4], 694, 4);
}
