import {makeImage, readRgba} from './specimens';
import {
  luminanceCorrelation,
  luminances,
  mean,
  meanDifference,
} from '../../dev/render/measures';
import {lightOf} from '../../dev/render/subject';
import {seeded} from '../../src/glitchEngine/drive';
import {STYLE_IDS} from '../../src/glitchEngine/styleIds';
import {atWidth, fitted, seenAt, styled} from './drawing';

// Not 1, at which a pattern's cells may happen to line up with the pixels.
const nudges = {size: 1.023, depth: 1, disturbance: 1};

/** Dark and grainy. */
export function atNight(image) {
  const rgba = readRgba(image);
  return makeImage(image.width(), image.height(), (x, y) => {
    const at = (y * image.width() + x) * 4;
    return [0, 1, 2].map(
      channel =>
        125 * (rgba[at + channel] / 255) ** 1.7 +
        12 * (seeded(at, channel) - 0.5),
    );
  });
}

/** How far apart each style's looks are, in 8-bit steps seen 240 pixels wide. */
export function measureLooks({source, seed = 7}) {
  const [photo, large] = [720, 1800].map(width => fitted(source, width));
  const light = lightOf(photo);
  const seen = atWidth(photo, 240);
  const grid = {width: 16, height: 16};
  const bases = STYLE_IDS.map(styleId =>
    styled(photo, {styleId, seed, light, nudges}, seen),
  );

  const measures = STYLE_IDS.map((styleId, index) => {
    const draw = (recipe, image = photo, size = seen) =>
      styled(image, {styleId, seed, light, nudges, ...recipe}, size);
    const fromBase = pixels => meanDifference(pixels, bases[index]);
    const extreme = {noise: 1, motion: 1};
    const atExtreme = draw(extreme);
    const [bass, mid, treble] = ['bass', 'mid', 'treble'].map(band =>
      draw({noise: 0.25, bass: 0, mid: 0, treble: 0, [band]: 1}),
    );
    const talk = draw({noise: 0.25});
    const nudged = Object.keys(nudges).map(name =>
      meanDifference(
        talk,
        draw({noise: 0.25, nudges: {...nudges, [name]: 0.97}}),
      ),
    );
    return {
      fromOriginal: fromBase(seenAt(photo, seen)),
      fromOthers: Math.min(
        ...bases.filter((_, other) => other !== index).map(fromBase),
      ),
      whisper: fromBase(draw({noise: 0.06})),
      talk: fromBase(talk),
      extreme: fromBase(atExtreme),
      nextSeed: meanDifference(atExtreme, draw({...extreme, seed: seed + 1})),
      bassFromTreble: meanDifference(bass, treble),
      midFromEither: Math.min(
        meanDifference(mid, bass),
        meanDifference(mid, treble),
      ),
      motion: fromBase(draw({motion: 0.5})),
      light: fromBase(draw({light: light + 0.3})),
      leastNudge: Math.min(...nudged),
      likeness: luminanceCorrelation(
        draw(extreme, photo, grid),
        seenAt(photo, grid),
      ),
      acrossSizes: Math.max(
        fromBase(draw({}, large)),
        meanDifference(atExtreme, draw(extreme, large)),
      ),
      lift: mean(luminances(bases[index])) / (255 * light),
    };
  });
  return Object.fromEntries(
    STYLE_IDS.map((id, index) => [id, measures[index]]),
  );
}
