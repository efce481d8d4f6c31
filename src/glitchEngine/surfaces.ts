import type {SkCanvas, SkImage, SkSurface} from '@shopify/react-native-skia';
import {MAX_TEXTURE_SIDE, type Gpu} from '../device/threads';
import {withDisposal} from './disposal';
import type {Size} from './geometry';
import {perRuntime} from './perRuntime';

type Draw = (canvas: SkCanvas) => void;

interface KeptSurface {
  surface: SkSurface;
  usedAt: number;
}

const KEEP_UNUSED_MS = 10_000;

function makeSurface(gpu: Gpu, {width, height}: Size): SkSurface {
  'worklet';
  const fits =
    Math.min(width, height) >= 1 && Math.max(width, height) <= MAX_TEXTURE_SIDE;
  const surface = fits ? gpu.makeSurface(width, height) : null;
  if (!surface) {
    throw new Error(`This device can't draw ${width} × ${height} pixels`);
  }
  return surface;
}

function drawOn(surface: SkSurface, draw: Draw): SkImage {
  'worklet';
  const canvas = surface.getCanvas();
  const saved = canvas.save();
  try {
    draw(canvas);
  } finally {
    canvas.restoreToCount(saved);
  }
  return surface.makeImageSnapshot();
}

/** Gives a texture of the calling thread, which the caller disposes. */
export function renderImage(gpu: Gpu, size: Size, draw: Draw): SkImage {
  'worklet';
  return withDisposal(own => drawOn(own(makeSurface(gpu, size)), draw));
}

/**
 * `renderImage` for work that repeats. The surface is kept for the next call
 * and still holds the last one's pixels, so `draw` must replace them all.
 */
export function renderScratch(
  gpu: Gpu,
  purpose: string,
  size: Size,
  draw: Draw,
): SkImage {
  'worklet';
  const kept = perRuntime('surfaces', () => new Map<string, KeptSurface>());
  const key = `${purpose} ${size.width} ${size.height}`;
  const surface = kept.get(key)?.surface ?? makeSurface(gpu, size);
  const now = performance.now();
  kept.set(key, {surface, usedAt: Infinity});
  try {
    return drawOn(surface, draw);
  } finally {
    kept.set(key, {surface, usedAt: now});
    kept.forEach((other, otherKey) => {
      if (now - other.usedAt > KEEP_UNUSED_MS) {
        other.surface.dispose();
        kept.delete(otherKey);
      }
    });
  }
}

/** Swaps a texture for a copy in main memory, which may cross threads. */
export function readBack(texture: SkImage): SkImage {
  'worklet';
  const copy = withDisposal(own => own(texture).makeNonTextureImage());
  if (!copy) {
    throw new Error("The picture couldn't be read from the GPU");
  }
  return copy;
}
