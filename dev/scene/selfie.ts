import {fonts} from '../../src/theme/tokens';
import type {Pen} from '../feeds/feed';
import {along, fade, fill, oval, placed, seeded, stroke, within} from './pen';
import {sprite} from './sprite';

const DARK = '#2b1a26';
const CREAM = '#fff1dc';
const HALF_HEAD =
  'M-1 -172Q120 -176 178 -84Q204 -20 262 34l-34 4l26 34l-44 -2l12 32Q120 128 62 172Q34 204 -1 204z';
const JUMPER = 'M-330 640Q-340 250 -130 190H130Q340 250 330 640z';
const KNIT = [
  '#178a8c',
  '#178a8c',
  CREAM,
  '#178a8c',
  '#ffc233',
  '#e2452f',
  '#ffc233',
  '#178a8c',
  CREAM,
];

function drawJumper(pen: Pen): void {
  fill(pen, '#0d5260', JUMPER);
  within(pen, JUMPER, () => {
    along(30, (_, row) =>
      along(39, (across, column) => {
        const y = 226 + 16 * row - 260 * (across - 0.5) ** 2;
        const yarn =
          KNIT[
            Math.floor((row + Math.abs((column % 6) - 3)) / 1.5) % KNIT.length
          ];
        stroke(pen, yarn, 6.5, `M${18 * column - 347} ${y}l5 11l5 -11`);
      }),
    );
    fill(
      pen,
      fade(pen, 200, 640, '#14204480', '#14204400', '#14204460'),
      JUMPER,
    );
  });
  fill(
    pen,
    '#b92a34',
    'M-160 120H160q26 60 -6 104Q0 310 -154 224q-32 -44 -6 -104',
  );
  stroke(pen, '#7e1c34', 5, 'M-156 176Q0 276 156 176M-120 226Q0 282 120 226');
}

/** The right half of the face. The left is its mirror image. */
function drawHalfFace(pen: Pen, fur: string): void {
  fill(
    pen,
    fade(pen, -350, -190, DARK, DARK, fur, fur),
    'M50 -160Q100 -290 204 -350Q240 -200 176 -76z',
  );
  fill(pen, CREAM, 'M96 -156Q130 -244 190 -290Q208 -200 170 -110z');
  fill(
    pen,
    '#8a3436',
    'M126 -146l14 -34l-12 -2l24 -28l-8 -4l38 -44Q192 -190 166 -120z',
  );
  fill(pen, fur, HALF_HEAD);
  within(pen, HALF_HEAD, () => {
    fill(
      pen,
      fade(pen, 20, 210, CREAM, CREAM, '#e8c2b4'),
      'M270 30Q170 -6 104 24Q44 52 30 116H-1V210H270z',
    );
    const random = seeded(2);
    along(260, (_, index) => {
      const [x, y] = [random(4, 250), random(-170, 130)];
      stroke(
        pen,
        index % 2 ? '#ffd9a040' : '#8a2a1c24',
        2,
        `M${x} ${y}l${x / 10} ${(y - 60) / 12}`,
      );
    });
  });
  fill(pen, DARK, 'M52 6Q62 -52 118 -46l26 -8Q132 8 52 6');
  oval(pen, '#f7b32e', [96, -21], 21);
  oval(pen, DARK, [95, -21], 12, 17);
  oval(pen, CREAM, [84, -82], 22, 10, -0.3);
  fill(pen, DARK, 'M-1 92q36 0 36 16q-8 26 -36 32z');
  stroke(pen, DARK, 4.5, 'M0 138v14Q40 176 76 130');
  stroke(
    pen,
    '#2b1a2690',
    1.6,
    'M76 100q80 -22 170 -6M80 112q80 -4 156 26M84 122q60 10 116 46',
  );
}

const drawFox = sprite({x: -340, y: -360, width: 680, height: 1000}, pen => {
  drawJumper(pen);
  placed(pen, [0, 0], [-1, 1], () => drawHalfFace(pen, '#dd5c28'));
  drawHalfFace(pen, '#f57d2c');
  for (const x of [-88, 103]) {
    oval(pen, '#ffffff', [x, -29], 6);
  }
  oval(pen, '#ffffff70', [10, 102], 12, 4);
});

/** Its lettering shows whether a picture is mirrored. */
function drawPennant(pen: Pen): void {
  stroke(pen, '#6e3a34', 9, 'M0 260v-1060');
  fill(pen, '#ffc233', 'M4 -796l400 76l-400 76z');
  fill(pen, '#e2452f', 'M4 -796l26 5v142l-26 5z');
  Object.assign(pen, {
    font: `68px ${fonts.title}, sans-serif`,
    fillStyle: DARK,
  });
  pen.fillText('HELLO', 42, -696);
}

/** What moves before the front camera: a fox, waving a pennant. */
export function drawSelfie(pen: Pen, seconds: number): void {
  placed(
    pen,
    [650 + 14 * Math.sin(seconds), 640 + 6 * Math.sin(seconds * 1.7)],
    1,
    () => drawFox(pen),
  );
  placed(pen, [280, 970], 1, () => {
    pen.rotate(0.07 * Math.sin(seconds * 2.2) - 0.05);
    drawPennant(pen);
  });
}
