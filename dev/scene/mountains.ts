import type {Pen} from '../feeds/feed';
import {
  along,
  fade,
  fill,
  mix,
  outline,
  seeded,
  SUN,
  WATERLINE,
  within,
  type Point,
  type Random,
} from './pen';

interface Range {
  /** Each is the colour in the sun, then in the shade. */
  rock: [string, string];
  snow: [string, string];
  haze: string;
  summits: Point[];
}

const RANGES: Range[] = [
  {
    rock: ['#f3a084', '#d4838c'],
    snow: ['#ffe2b8', '#e6a3a2'],
    haze: '#ffc890',
    summits: [
      [900, 690],
      [655, 660],
      [770, 716],
    ],
  },
  {
    rock: ['#cf6f78', '#4c4788'],
    snow: ['#ffe4cc', '#9c96cc'],
    haze: '#e8988e',
    summits: [
      [90, 560],
      [1160, 540],
      [1030, 590],
      [300, 498],
      [440, 612],
      [570, 690],
    ],
  },
];

/** A broken line from one point to another. */
function crag(
  [x0, y0]: Point,
  [x1, y1]: Point,
  roughness: number,
  random: Random,
): Point[] {
  let drift = 0;
  return along(16, (share, index) => {
    drift = index && drift * 0.55 + random(-roughness, roughness);
    return [mix(x0, x1, share) + drift, mix(y0, y1, share)];
  });
}

function drawPeak(pen: Pen, summit: Point, {rock, snow, haze}: Range): void {
  const [x, y] = summit;
  const random = seeded(x + y);
  const height = WATERLINE - y;
  const sunward = Math.sign(SUN[0] - x);
  const slope = (reach: number, roughness: number) =>
    crag(
      summit,
      [x + sunward * reach * height, WATERLINE],
      roughness * height,
      random,
    );
  const [sunny, spine, shady] = [
    slope(1.05, 0.045),
    slope(0.12, 0.06),
    slope(-1.1, 0.045),
  ];
  const body = outline([...sunny, ...shady.toReversed()]);
  const litFace = outline([...sunny, ...spine.toReversed()]);

  const gullies = (edge: Point[], lean: number) => {
    const all = new Path2D();
    for (const [left, top] of edge.slice(1, 12)) {
      const length = height * random(0.1, 0.3);
      const foot: Point = [
        left + lean * length * random(0.6, 1.2),
        top + length,
      ];
      const side = (start: Point) => crag(start, foot, 2.2, random);
      all.addPath(
        outline([
          ...side([left, top]),
          ...side([left - lean * length * 0.25, top + length * 0.2]).reverse(),
        ]),
      );
    }
    return all;
  };
  const [shadows, ribs] = [
    gullies(sunny, -0.3 * sunward),
    gullies(spine, -0.9 * sunward),
  ];

  const coat = ([lit, shaded]: [string, string]) => {
    fill(pen, shaded, body);
    fill(pen, lit, litFace);
    fill(pen, `${shaded}b0`, shadows);
    fill(pen, `${lit}48`, ribs);
  };
  const snowline = along(34, (share, index): Point => [
    x + (share - random(0.49, 0.51)) * height * (index % 2 ? 2.5 : 2),
    y + height * (index % 2 ? random(0.34, 0.5) : random(0.24, 0.34)),
  ]);
  within(pen, body, () => {
    coat(rock);
    within(pen, outline([...snowline, [x, y - height]]), () => coat(snow));
    fill(
      pen,
      fade(pen, y + height * 0.45, WATERLINE, `${haze}00`, `${haze}e8`),
      body,
    );
  });
}

export function drawMountains(pen: Pen): void {
  for (const range of RANGES) {
    range.summits.forEach(summit => drawPeak(pen, summit, range));
  }
}
