import {MOON_NAMES} from '../../src/ambient/moon';
import {captionFor} from '../../src/export/caption';
import {createPen} from '../../src/export/layouts/pen';
import {poster} from '../../src/export/layouts/poster';
import {strip} from '../../src/export/layouts/strip';
import {loadTypefaces} from '../../src/export/typefaces';
import {withDisposal} from '../../src/glitchEngine/disposal';
import {STYLE_IDS} from '../../src/glitchEngine/styleIds';
import {onInk} from '../../src/theme/tokens';
import {makeOrder} from './fixtures';

const CAP_HEIGHT = 0.73;
const DESCENT = 0.2;

const captionOf = (changes, withContext = true) =>
  captionFor(makeOrder(changes).capture, withContext);

/** Every mark that a layout makes, measured with the real fonts. */
async function marksOf(foot, caption, width = foot.minWidth) {
  const faces = await loadTypefaces();
  const marks = [];
  const glyphs = [];
  const canvas = {drawGlyphs: ids => glyphs.push(...ids)};
  withDisposal(own => {
    const pen = createPen(canvas, faces, own);
    const write = (text, x, baseline, type) => {
      const drop = /[gjpqy]/.test(text) ? DESCENT : 0;
      pen.write(text, x, baseline, type);
      marks.push({
        text,
        x,
        y: baseline - CAP_HEIGHT * type.size,
        width: pen.widthOf(text, type),
        height: (CAP_HEIGHT + drop) * type.size,
      });
    };
    const writeUpTo = (text, right, baseline, type) =>
      write(text, right - pen.widthOf(text, type), baseline, type);
    const fill = (box, colour) => marks.push({...box, colour});
    foot.draw({...pen, write, writeUpTo, fill}, width, caption);
  });
  return {marks, glyphs, texts: marks.flatMap(mark => mark.text ?? [])};
}

const overlap = (a, b) =>
  a.x < b.x + b.width &&
  b.x < a.x + a.width &&
  a.y < b.y + b.height &&
  b.y < a.y + a.height;

const LINE = '28 Sep 2027  ·  20:08  ·  Waning crescent  ·  Heading';

describe.each([
  ['strip', strip],
  ['poster', poster],
])('the %s', (_, foot) => {
  const captions = STYLE_IDS.flatMap((styleId, at) => {
    const cues = {moonName: MOON_NAMES[at % 8], headingDeg: 300};
    const loud = {styleId, noise: 1, light: 1, motion: 1, levelDb: -90};
    return [
      captionOf({recipe: loud, cues}),
      {...captionOf({recipe: loud}, false), photoId: 'DDDD-DDDD'},
      captionOf({
        recipe: {styleId, micAvailable: false},
        cues: {headingDeg: null},
      }),
    ];
  });

  test.each([1, 1.3, 4])(
    'clips and overlaps nothing at %d times its least width',
    async factor => {
      const width = foot.minWidth * factor;
      for (const caption of captions) {
        const height =
          foot.height[caption.contextLine ? 'withContext' : 'plain'];
        const {marks, glyphs} = await marksOf(foot, caption, width);
        // The poster's title hangs its side bearing into the margin.
        const outside = marks.filter(
          mark =>
            mark.x < -0.01 * width ||
            mark.y < 0 ||
            mark.x + mark.width > width + 0.01 ||
            mark.y + mark.height > height,
        );
        const colliding = marks.filter((mark, at) =>
          marks.slice(0, at).some(other => overlap(mark, other)),
        );
        expect({outside, colliding}).toEqual({outside: [], colliding: []});
        expect(glyphs).not.toContain(0);
      }
    },
  );
});

test('the poster holds the style, the photo ID and the optional context line', async () => {
  const always = ['Static', 'PHOTO ID', 'D0D0-80CB'];
  expect((await marksOf(poster, captionOf({}, false))).texts).toEqual(always);
  expect((await marksOf(poster, captionOf())).texts).toEqual([
    ...always,
    `${LINE} 308° NW`,
  ]);
});

test('the strip holds every reading, and calls the level relative', async () => {
  const recipe = {noise: 0.304, light: 0.556, motion: 1, levelDb: -23.4};
  const {texts} = await marksOf(strip, captionOf({recipe}));
  expect(texts.join('|')).toBe(
    `Static|D0D0-80CB|N|30|L|56|M|100|BASS|MID|TREBLE|−23|dB|RELATIVE LEVEL|${LINE} 308° NW`,
  );
});

test("the strip's bars stand as high as the bands", async () => {
  const recipe = {bass: 0.625, mid: 0.25, treble: 0.125};
  const {marks} = await marksOf(strip, captionOf({recipe}));
  const litOver = name => {
    const column = {
      ...marks.find(mark => mark.text === name),
      y: 0,
      height: 100,
    };
    return marks.filter(
      mark => mark.colour === onInk.accentText && overlap(mark, column),
    ).length;
  };
  expect(['BASS', 'MID', 'TREBLE'].map(litOver)).toEqual([5, 2, 1]);
});

test('without a microphone the strip prints no level', async () => {
  const {texts} = await marksOf(
    strip,
    captionOf({recipe: {micAvailable: false}}),
  );
  expect(texts).toContain('SOUND OFF');
  expect(texts).not.toContain('dB');
});

test.each([
  [null, '—'],
  [0, '0° N'],
  [359.7, '0° N'],
  [112.4, '112° E'],
  [225, '225° SW'],
])('a heading of %s reads "%s", after the local time', (headingDeg, text) => {
  expect(captionOf({cues: {headingDeg}}).contextLine).toBe(`${LINE} ${text}`);
});
