import {ImageFormat, type SkImage} from '@shopify/react-native-skia';
import type {Capture} from '../capture/capture';
import type {Device} from '../device/device';
import {sizeOf, type Size} from '../glitchEngine/geometry';
import {captionFor} from './caption';
import type {Print} from './drawPrint';
import {encodePrint} from './encodePrint';
import {QUALITY_LEVELS, type ExportPrefs} from './options';
import {planFile, type PrintPlan} from './printPlan';
import {loadTypefaces} from './typefaces';

export type Renderer = Pick<Device, 'threads' | 'gpu'>;

/** With the original, this decides every byte of a file. */
export interface PrintOrder {
  capture: Pick<Capture, 'id' | 'recipe' | 'cues' | 'trail'>;
  prefs: ExportPrefs;
  watermark: boolean;
}

export interface ExportedPhoto extends Size {
  name: string;
  mimeType: string;
  base64: string;
}

const FILE_TYPES = {
  jpeg: {codec: ImageFormat.JPEG, extension: 'jpg', mimeType: 'image/jpeg'},
  png: {codec: ImageFormat.PNG, extension: 'png', mimeType: 'image/png'},
};

export async function composePrint(
  source: SkImage,
  {capture, prefs, watermark}: PrintOrder,
  plan: PrintPlan,
): Promise<Print> {
  return {
    source,
    trail: capture.trail,
    recipe: capture.recipe,
    plan,
    caption: captionFor(capture, prefs.contextLine),
    watermark,
    typefaces: await loadTypefaces(),
  };
}

/** Renders and encodes the full-size file on the export thread. */
export async function exportPhoto(
  {threads, gpu}: Renderer,
  original: SkImage,
  order: PrintOrder,
): Promise<ExportedPhoto> {
  const {codec, extension, mimeType} = FILE_TYPES[order.prefs.format];
  const {jpegQuality} = QUALITY_LEVELS[order.prefs.quality];
  const plan = planFile(sizeOf(original), order.prefs);
  const print = await composePrint(original, order, plan);
  return {
    name: `glitch-camera-${order.capture.id}.${extension}`,
    mimeType,
    base64: await threads.run(
      'export',
      encodePrint,
      gpu,
      print,
      codec,
      jpegQuality,
    ),
    ...plan.sheet,
  };
}
