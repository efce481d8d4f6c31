import {Skia} from '@shopify/react-native-skia';
import {makeImage} from './specimens';
import {gpu} from '../../dev/device/gpu';
import {luminances} from '../../dev/render/measures';
import {lightOf} from '../../dev/render/subject';
import {advanceClock} from '../../src/glitchEngine/clock';
import {sizeOf} from '../../src/glitchEngine/geometry';
import {followPitch} from '../../src/glitchEngine/pitch';
import {STYLES} from '../../src/glitchEngine/styles';
import {renderImage} from '../../src/glitchEngine/surfaces';
import {atWidth, fitted, styled} from './drawing';

/** The wildest that a style gets: Strong, with each band and either end of the cues. */
const wildRecipes = styleId =>
  ['bass', 'mid', 'treble'].map((band, seed) => ({
    styleId,
    seed,
    strength: 'strong',
    nudges: {size: seed % 2 ? 0.9 : 1.1, depth: 1.1, disturbance: 1.1},
    noise: 1,
    motion: 1,
    ...{bass: 0, mid: 0, treble: 0, [band]: 1},
  }));

function largest(rgba, measure) {
  let most = 0;
  for (let at = 0; at < rgba.length; at += 4) {
    most = Math.max(most, measure(at));
  }
  return most;
}

/** How far from a repainted patch any pixel changes, in short sides. */
export function furthestChange({source, styleId}) {
  const width = 600;
  const photo = fitted(source, width);
  const reaches = wildRecipes(styleId).map((recipe, index) => {
    const patch = {x: 90 + 150 * index, y: 80, width: 110, height: 650};
    const patched = renderImage(gpu, sizeOf(photo), canvas => {
      const paint = Skia.Paint();
      paint.setColor(Skia.Color(['white', 'black', 'lime'][index]));
      canvas.drawImage(photo, 0, 0);
      canvas.drawRect(patch, paint);
    });
    const [before, after] = [photo, patched].map(image =>
      styled(image, recipe),
    );
    const outside = (at, from, length) =>
      Math.max(from - at, at - (from + length - 1), 0);
    return largest(before, at =>
      [at, at + 1, at + 2].some(byte => before[byte] !== after[byte])
        ? Math.hypot(
            outside((at / 4) % width, patch.x, patch.width),
            outside(Math.floor(at / 4 / width), patch.y, patch.height),
          )
        : 0,
    );
  });
  return Math.max(...reaches) / width;
}

const FLAT_COLOURS = [
  [210, 40, 40],
  [224, 172, 140],
  [110, 74, 52],
  [200, 190, 40],
  [90, 130, 96],
  [40, 180, 190],
  [150, 180, 226],
  [30, 30, 110],
  [170, 60, 190],
];

const overFlatColours = (styleId, measure) =>
  Math.max(
    ...FLAT_COLOURS.flatMap(colour => {
      const photo = makeImage(150, 200, () => colour);
      return wildRecipes(styleId).map(recipe => {
        const rgba = styled(photo, recipe);
        return largest(rgba, at =>
          measure([...rgba.subarray(at, at + 3)], colour),
        );
      });
    }),
  );

const hueOf = ([r, g, b]) => Math.atan2(Math.sqrt(3) * (g - b), 2 * r - g - b);

/** As a share of the hue range. Greys, which have no hue, count as none. */
export const furthestHue = ({styleId}) =>
  overFlatColours(styleId, (drawn, original) =>
    Math.max(...drawn) - Math.min(...drawn) < 16
      ? 0
      : Math.acos(Math.cos(hueOf(drawn) - hueOf(original))) / (2 * Math.PI),
  );

/** In 8-bit steps, from the nearest point between two of the palette's stops. */
export function furthestFromPalette({styleId}) {
  const stops = STYLES[styleId].palette.map(hex =>
    [...Skia.Color(hex)].slice(0, 3).map(value => value * 255),
  );
  const minus = (a, b) => a.map((value, channel) => value - b[channel]);
  const dot = (a, b) => a[0] * b[0] + a[1] * b[1] + a[2] * b[2];
  return overFlatColours(styleId, drawn =>
    Math.min(
      ...stops.slice(1).map((stop, index) => {
        const [step, away] = [stop, drawn].map(to => minus(to, stops[index]));
        const along = Math.min(
          1,
          Math.max(0, dot(away, step) / dot(step, step)),
        );
        return Math.hypot(
          ...minus(
            away,
            step.map(value => value * along),
          ),
        );
      }),
    ),
  );
}

/** The most that a solid white trail lightens a black photo, in 8-bit steps. */
export function strongestTrail({styleId}) {
  const photo = makeImage(240, 320, () => [0, 0, 0]);
  const trail = makeImage(3, 4, () => [255, 255, 255]);
  const [recipe] = wildRecipes(styleId);
  const without = luminances(styled(photo, recipe));
  return luminances(styled(photo, {...recipe, trail})).reduce(
    (most, level, at) => Math.max(most, Math.round(level - without[at])),
    0,
  );
}

/** WCAG 2.3.1: a flash is a pair of opposite changes of a tenth in relative luminance. */
function flashesIn(levels) {
  let [low, high, direction, changes] = [levels[0], levels[0], 0, 0];
  for (const level of levels) {
    [low, high] = [Math.min(low, level), Math.max(high, level)];
    const rose = direction <= 0 && level - low >= 0.1 && low < 0.8;
    const fell = direction >= 0 && high - level >= 0.1 && level < 0.8;
    if (rose || fell) {
      [low, high, direction] = [level, level, rose ? 1 : -1];
      changes++;
    }
  }
  return changes / 2;
}

/**
 * The share of the picture that flashes over three times in a second of full
 * sound and silence by turns, bass against treble, on the fastest response.
 */
export function flashingShare({source, styleId, hertz, strength}) {
  const photo = fitted(source, 360);
  const light = lightOf(photo);
  const follow = 1 - Math.exp(-1 / 30 / 0.1);
  let [noise, clock, pitch] = [0.5, 0, 0.125];
  const frames = Array.from({length: 30}, (_, frame) => {
    noise += follow * ((((frame / 30) * hertz) % 1 < 0.5 ? 1 : 0) - noise);
    const controls = {
      noise,
      light,
      motion: 1,
      bass: noise,
      mid: 0,
      treble: 1 - noise,
    };
    clock = advanceClock(clock, controls, 1 / 30);
    pitch = followPitch(pitch, controls, 1 / 30);
    const recipe = {styleId, strength, clock, pitch, ...controls};
    const cells = styled(photo, recipe, atWidth(photo, 24));
    return luminances(Array.from(cells, value => (value / 255) ** 2.2));
  });
  const flashing = frames[0].filter(
    (_, cell) => flashesIn(frames.map(frame => frame[cell])) > 3,
  );
  return flashing.length / frames[0].length;
}
