import type {Pen} from '../feeds/feed';
import {
  along,
  box,
  fade,
  fill,
  glow,
  oval,
  seeded,
  SIDE,
  SUN,
  WATERLINE,
  within,
  type Point,
} from './pen';

type Cloud = [
  centre: Point,
  width: number,
  height: number,
  light: string,
  shade: string,
];

const CLOUDS: Cloud[] = [
  [[1010, 214], 330, 56, '#e9aab4', '#6a76b4'],
  [[150, 352], 430, 128, '#f9bdb0', '#8b84bc'],
  [[300, 392], 400, 84, '#ffdcbc', '#c995b6'],
  [[1120, 452], 380, 130, '#ffd0b0', '#cf8fac'],
  [[950, 486], 400, 76, '#ffe9c0', '#ee9c9c'],
];

const WISPS: [centre: Point, length: number][] = [
  [[770, 556], 120],
  [[840, 568], 84],
  [[900, 622], 112],
  [[962, 608], 70],
];

function drawCloud(
  pen: Pen,
  [[x, y], width, height, light, shade]: Cloud,
): void {
  const random = seeded(x);
  const away = Math.sign(x - SUN[0]);
  const puffs = along(9, share => {
    const rise =
      height *
      (0.16 + 0.84 * Math.sin(Math.PI * share) ** 2) *
      random(0.7, 1.1);
    const radius = Math.min(width * random(0.09, 0.13), rise * 1.6);
    return {
      across: x + (share - 0.5) * width * 0.78,
      down: y - rise + radius,
      radius,
    };
  }).sort((one, other) => one.down - other.down);

  within(pen, `M${x - width} 0h${2 * width}V${y}h${-2 * width}z`, () => {
    oval(pen, shade, [x, y], width * 0.28, height * 0.6);
    for (const {across, down, radius} of puffs) {
      const lit: Point = [across - away * radius * 0.45, down - radius];
      oval(
        pen,
        glow(pen, lit, radius * 1.35, light, shade),
        [across, down],
        radius,
      );
    }
  });
  oval(pen, fade(pen, y - 4, y + 5, shade, light), [x, y], width * 0.56, 4);
}

export function drawSky(pen: Pen): void {
  const dusk = [
    '#132a5a',
    '#1a4a88',
    '#3270ae',
    '#8488be',
    '#e094a6',
    '#fb9a72',
    '#ffbe68',
    '#ffdf96',
  ];
  box(pen, fade(pen, 0, WATERLINE - 50, ...dusk), [0, 0], SIDE, WATERLINE + 1);

  const random = seeded(3);
  along(110, share =>
    oval(
      pen,
      `rgb(255 244 220 / ${0.9 - 0.85 * share})`,
      [random(0, SIDE), 250 * share],
      random(0.6, 1.7),
    ),
  );
  fill(pen, '#fff1d2', 'M872 70a27 27 0 1 1 -24 44a29 29 0 0 0 24 -44');

  for (const radius of [250, 185, 132, 94]) {
    oval(pen, '#ffe7a81f', SUN, radius);
  }
  oval(pen, glow(pen, SUN, 66, '#ffffff', '#fffbe6', '#fff0b4'), SUN, 66);
  CLOUDS.forEach(cloud => drawCloud(pen, cloud));
  WISPS.forEach(([centre, length]) =>
    oval(pen, '#f98a6cb0', centre, length, 4),
  );
}
