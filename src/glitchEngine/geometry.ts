import type {SkCanvas, SkImage} from '@shopify/react-native-skia';
import type {Orientation, QuarterTurns} from '../device/camera';

export interface Size {
  width: number;
  height: number;
}

export function sizeOf(image: SkImage): Size {
  'worklet';
  return {width: image.width(), height: image.height()};
}

export function shortSideOf(size: Size): number {
  'worklet';
  return Math.min(size.width, size.height);
}

export function withShortSide(size: Size, pixels: number): Size {
  'worklet';
  const scale = pixels / shortSideOf(size);
  return {
    width: Math.round(size.width * scale),
    height: Math.round(size.height * scale),
  };
}

export function turnedSize(size: Size, turns: number): Size {
  'worklet';
  return turns % 2 === 0 ? size : {width: size.height, height: size.width};
}

/** `orientation` and then more turns. A mirror reverses their direction. */
export function thenTurned(
  orientation: Orientation,
  turns: QuarterTurns,
): Orientation {
  'worklet';
  const {mirrored} = orientation;
  const total = orientation.turns + (mirrored ? 4 - turns : turns);
  return {turns: (total % 4) as QuarterTurns, mirrored};
}

/** What is drawn next turns clockwise, and then fills `size`. */
export function turnCanvas(canvas: SkCanvas, size: Size, turns: number): void {
  'worklet';
  const unturned = turnedSize(size, turns);
  canvas.translate(size.width / 2, size.height / 2);
  canvas.rotate(90 * turns, 0, 0);
  canvas.translate(-unturned.width / 2, -unturned.height / 2);
}
