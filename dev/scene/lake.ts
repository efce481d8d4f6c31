import type {Pen} from '../feeds/feed';
import {
  along,
  box,
  fade,
  fill,
  oval,
  placed,
  seeded,
  SIDE,
  stroke,
  SUN,
  WATERLINE,
  within,
} from './pen';

const DEPTH = SIDE - WATERLINE;

export function drawLake(pen: Pen, drawReflected: (pen: Pen) => void): void {
  within(pen, `M0 ${WATERLINE}H${SIDE}V${SIDE}H0z`, () =>
    placed(pen, [0, WATERLINE * 1.62], [1, -0.62], () => drawReflected(pen)),
  );
  box(
    pen,
    fade(
      pen,
      WATERLINE,
      SIDE,
      '#b070a024',
      '#9a58a84c',
      '#4458b0a0',
      '#17549ae6',
      '#0e3670',
    ),
    [0, WATERLINE],
    SIDE,
    DEPTH,
  );

  const random = seeded(21);
  const inks = [
    fade(pen, WATERLINE, SIDE, '#ffd2a488', '#ffb4a060', '#58b4e455'),
    fade(pen, WATERLINE, SIDE, '#6a589866', '#34489466', '#0a285866'),
  ];
  along(760, (share, index) => {
    const near = share ** 1.7;
    oval(
      pen,
      inks[index % 2],
      [random(0, SIDE), WATERLINE + 2 + DEPTH * near],
      random(8, 30) * (1 + 2 * near),
      0.5 + 1.7 * near,
    );
  });
}

/** The sun's path on the water. */
export function drawGlitter(pen: Pen, seconds: number): void {
  const random = seeded(5);
  along(64, share => {
    const phase = random(0, 7) + seconds * random(1, 2.4);
    const x = SUN[0] + random(-1, 1) * (24 + 56 * share) + 5 * Math.cos(phase);
    const length = random(9, 26) * (1.1 + 0.6 * Math.sin(phase));
    oval(
      pen,
      `rgb(255 244 200 / ${1 - 0.6 * share})`,
      [x, WATERLINE + 4 + 180 * share ** 1.3],
      length,
      0.8 + 1.3 * share,
    );
  });
}

export function drawBoat(pen: Pen): void {
  const boat = () => {
    fill(pen, '#fff6e2', 'M2 -112q34 44 42 96h-42z');
    fill(
      pen,
      '#e2452f',
      'M-2 -100q-30 40 -40 84q22 -6 40 0zM2 -44h36l3 11h-39z',
    );
    stroke(pen, '#2b2340', 2, 'M0 -118v110');
    fill(pen, '#2b2340', 'M-48 -12l96 2l-8 12h-70z');
  };
  placed(pen, [0, 3], [1, -0.45], () => {
    pen.globalAlpha = 0.28;
    boat();
  });
  boat();
  oval(pen, '#e4f6eecc', [4, 2], 56, 1.3);
}
