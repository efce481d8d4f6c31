import {
  FontHinting,
  Skia,
  type SkCanvas,
  type SkPoint,
} from '@shopify/react-native-skia';
import type {Own} from '../../glitchEngine/disposal';
import type {Box} from '../printPlan';
import type {Typefaces} from '../typefaces';

export interface Lettering {
  face: keyof Typefaces;
  size: number;
  colour: string;
  /** Space added between letters, as a share of the size. */
  tracking: number;
}

/** What the layouts draw with. */
export interface Pen {
  widthOf(text: string, lettering: Lettering): number;
  write(text: string, x: number, baseline: number, lettering: Lettering): void;
  /** Ends the text at `right`. */
  writeUpTo(
    text: string,
    right: number,
    baseline: number,
    lettering: Lettering,
  ): void;
  fill(box: Box, colour: string, cornerRadius?: number): void;
}

// Glyphs are set one by one, since Skia's paragraph builder cannot be disposed
// on a phone. That skips kerning, which only this pair of a title misses.
const KERNING: Record<string, number | undefined> = {Ta: -0.07};

// The phone's binding of `setSubpixel` throws on a boolean, despite its type.
const ON = 1 as unknown as boolean;

export function createPen(canvas: SkCanvas, faces: Typefaces, own: Own): Pen {
  'worklet';
  const paint = own(Skia.Paint());
  const font = own(Skia.Font(faces.label, 1));
  // Unhinted text takes the same room at any scale, so preview and file agree.
  font.setHinting(FontHinting.None);
  font.setLinearMetrics(true);
  font.setSubpixel(ON);

  const typeset = (text: string, {face, size, tracking}: Lettering) => {
    font.setTypeface(faces[face]);
    font.setSize(size);
    const glyphs = font.getGlyphIDs(text);
    const places: SkPoint[] = [];
    let x = 0;
    font.getGlyphWidths(glyphs).forEach((advance, at) => {
      places.push({x, y: 0});
      x += advance + size * (tracking + (KERNING[text.slice(at, at + 2)] ?? 0));
    });
    return {glyphs, places, width: x - size * tracking};
  };
  const widthOf: Pen['widthOf'] = (text, lettering) =>
    typeset(text, lettering).width;
  const write: Pen['write'] = (text, x, baseline, lettering) => {
    const {glyphs, places} = typeset(text, lettering);
    paint.setColor(Skia.Color(lettering.colour));
    canvas.drawGlyphs(glyphs, places, x, baseline, font, paint);
  };

  return {
    widthOf,
    write,
    writeUpTo: (text, right, baseline, lettering) =>
      write(text, right - widthOf(text, lettering), baseline, lettering),
    fill(rect, colour, cornerRadius = 0) {
      paint.setColor(Skia.Color(colour));
      canvas.drawRRect({rect, rx: cornerRadius, ry: cornerRadius}, paint);
    },
  };
}
