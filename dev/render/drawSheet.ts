import {ImageFormat, Skia} from '@shopify/react-native-skia';
import type {ControlState} from '../../src/ambient/controls';
import {loadTypefaces} from '../../src/export/typefaces';
import {drawGlitch} from '../../src/glitchEngine/drawGlitch';
import {drawFitted} from '../../src/glitchEngine/fitPhoto';
import type {StyleId} from '../../src/glitchEngine/styleIds';
import {renderImage} from '../../src/glitchEngine/surfaces';
import {sweepTrail} from '../../src/glitchEngine/sweepTrail';
import {onInk} from '../../src/theme/tokens';
import {gpu} from '../device/gpu';
import {fixedRecipe} from './fixedMoment';
import {openSubject} from './subject';

export interface Sheet {
  cells: {label: string; styleId: StyleId; controls: Partial<ControlState>}[];
  columns: number;
  /** Pixels on each cell's long side. */
  longSide: number;
  seed: number;
}

const GAP = 16;
const LABEL = 44;

/** Gives a JPEG, in base64. */
export async function drawSheet(base64: string, sheet: Sheet): Promise<string> {
  const {cells, columns, longSide, seed} = sheet;
  const {photo: full, light} = await openSubject(base64);
  const scale = longSide / Math.max(full.width(), full.height());
  const cell = {
    width: Math.ceil(full.width() * scale),
    height: Math.ceil(full.height() * scale),
  };
  const photo = renderImage(gpu, cell, on => drawFitted(on, full, cell));
  const font = Skia.Font((await loadTypefaces()).title, 24);
  const ink = Skia.Paint();
  ink.setColor(Skia.Color(onInk.text));
  const size = {
    width: GAP + columns * (cell.width + GAP),
    height: GAP + Math.ceil(cells.length / columns) * (cell.height + LABEL),
  };

  return renderImage(gpu, size, canvas => {
    canvas.clear(Skia.Color(onInk.ground));
    cells.forEach(({label, styleId, controls}, index) => {
      const {motion} = controls;
      const trail = motion ? sweepTrail(gpu, photo, motion) : null;
      const recipe = fixedRecipe(styleId, seed, {light, ...controls});
      canvas.save();
      canvas.translate(
        GAP + (index % columns) * (cell.width + GAP),
        GAP + Math.floor(index / columns) * (cell.height + LABEL),
      );
      drawGlitch(canvas, gpu, {photo, trail}, recipe);
      canvas.drawText(label, 0, cell.height + LABEL - GAP, ink, font);
      canvas.restore();
    });
  }).encodeToBase64(ImageFormat.JPEG, 88);
}
