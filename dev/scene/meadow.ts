import type {Pen} from '../feeds/feed';
import {
  along,
  fill,
  mix,
  outline,
  oval,
  placed,
  seeded,
  SIDE,
  stroke,
  type Point,
  type Random,
} from './pen';
import {drawPine} from './pine';

const NIGHT_GREEN = '#0a2230';
const GRASSES = [NIGHT_GREEN, '#11404a', '#1c6558', '#4c9160'];
const LUPIN_HUES = [262, 286, 326, 244];
const PINES: [x: number, height: number][] = [
  [60, 440],
  [252, 290],
  [168, 520],
  [1150, 470],
  [1052, 330],
];

/** The near bank dips in the middle, to leave the lake in view. */
const bankAt = (x: number) => 1186 - 84 * Math.min(1.4, ((x - 640) / 440) ** 2);

function drawLupin(pen: Pen, hue: number, random: Random): void {
  pen.rotate(random(-0.16, 0.16));
  stroke(pen, GRASSES[2], 2.4, 'M0 20v-140');
  along(13, share => {
    const y = mix(-46, -128, share ** 0.85);
    const size = mix(6.4, 2, share);
    for (const side of [-1, 1, 0]) {
      const lightness = 54 + 11 * side + 20 * share + random(-4, 4);
      oval(
        pen,
        `hsl(${hue + 14 * side} 72% ${lightness}%)`,
        [side * size * 1.25, y + random(-1.5, 1.5)],
        size * (side ? 1 : 0.7),
        size * 0.56,
        -side * 0.5,
      );
    }
  });
}

function drawPoppy(pen: Pen, random: Random): void {
  pen.rotate(random(-0.4, 0.4));
  stroke(pen, GRASSES[2], 1.6, 'M0 0q6 24 -2 56');
  oval(pen, '#d8352a', [0, -4], 12, 8);
  oval(pen, '#2b1626', [0, -3], 3.6);
  oval(pen, '#f4552f', [-6, 2], 9, 5.4, 0.6);
  oval(pen, '#ff8a42', [6, 2], 9, 5.4, -0.6);
}

export function drawMeadow(pen: Pen): void {
  for (const [x, height] of PINES) {
    const sunward = x < SIDE / 2 ? 1 : -1;
    // The same tree three times, each further from the sun, is lit along one edge.
    ['#e69a62', '#17505a', NIGHT_GREEN].forEach((ink, coat) =>
      drawPine(
        pen,
        ink,
        [x - sunward * 2 * coat ** 2, bankAt(x) + 10 + 1.6 * coat ** 2],
        height,
        seeded(x),
      ),
    );
  }
  const bank = along(40, (share): Point => [
    share * SIDE,
    bankAt(share * SIDE),
  ]);
  fill(pen, NIGHT_GREEN, outline([...bank, [SIDE, SIDE], [0, SIDE]]));

  const random = seeded(13);
  const scatter = (
    count: number,
    from: number,
    to: number,
    draw: (index: number) => void,
  ) =>
    along(count, (share, index) => {
      const x = random(from, to);
      placed(pen, [x, mix(bankAt(x), SIDE + 10, share)], random(0.7, 1.2), () =>
        draw(index),
      );
    });
  const grass = (index: number) => {
    const lean = random(-22, 22);
    fill(
      pen,
      GRASSES[index % GRASSES.length],
      `M-2 6Q0 -24 ${lean} ${random(-56, -24)}Q3 -22 3 6z`,
    );
  };
  const lupin = (index: number) =>
    drawLupin(pen, LUPIN_HUES[index % LUPIN_HUES.length], random);
  const poppy = () => placed(pen, [0, -34], 1, () => drawPoppy(pen, random));

  scatter(620, 0, SIDE, grass);
  scatter(17, 20, 420, lupin);
  scatter(19, 860, 1190, lupin);
  scatter(140, 0, SIDE, grass);
  scatter(90, 0, SIDE, () => oval(pen, '#ffd866', [0, -22], 2.4));
  scatter(34, 0, SIDE, poppy);
}
