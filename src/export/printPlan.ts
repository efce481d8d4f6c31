import {MAX_TEXTURE_SIDE} from '../device/threads';
import type {Size} from '../glitchEngine/geometry';
import {
  QUALITY_LEVELS,
  type Crop,
  type ExportPrefs,
  type Layout,
} from './options';

export interface Box extends Size {
  x: number;
  y: number;
}

/** Where the parts of a print lie, in whole pixels. */
export interface PrintPlan {
  layout: Layout;
  /** The whole file. */
  sheet: Size;
  /** The cropped picture, on the sheet. */
  picture: Box;
  /** The uncropped photo at the same scale, centred behind the picture. */
  photo: Box;
}

export interface SheetLimit extends Size {
  pixels: number;
}

export type Framing = Pick<ExportPrefs, 'crop' | 'layout'>;

const CROP_RATIOS = {'1:1': 1, '4:5': 4 / 5, '9:16': 9 / 16};

const STRIP_SHARE = 0.12;
const POSTER_MARGIN_SHARE = 0.07;
const POSTER_FOOT_SHARE = 0.33;

function cropOf({width, height}: Size, crop: Crop): Size {
  if (crop === 'original') {
    return {width, height};
  }
  const ratio = CROP_RATIOS[crop];
  return {
    width: Math.min(width, height * ratio),
    height: Math.min(height, width / ratio),
  };
}

function scaled(size: Size, scale: number): Size {
  return {
    width: Math.max(1, Math.round(size.width * scale)),
    height: Math.max(1, Math.round(size.height * scale)),
  };
}

function bordersOf({width, height}: Size, layout: Layout) {
  // The poster's type must fit a narrow picture, and not tower under a wide one.
  const measure = Math.min(width, Math.sqrt(width * height));
  switch (layout) {
    case 'picture':
      return {margin: 0, foot: 0};
    case 'strip':
      return {margin: 0, foot: Math.max(1, Math.round(height * STRIP_SHARE))};
    case 'poster':
      return {
        margin: Math.ceil(measure * POSTER_MARGIN_SHARE),
        foot: Math.ceil(measure * POSTER_FOOT_SHARE),
      };
  }
}

function planAtScale(
  source: Size,
  {crop, layout}: Framing,
  scale: number,
): PrintPlan {
  const photo = scaled(source, scale);
  const picture = scaled(cropOf(source, crop), scale);
  const {margin, foot} = bordersOf(picture, layout);
  return {
    layout,
    sheet: {
      width: picture.width + 2 * margin,
      height: margin + picture.height + foot,
    },
    picture: {x: margin, y: margin, ...picture},
    photo: {
      x: margin - Math.floor((photo.width - picture.width) / 2),
      y: margin - Math.floor((photo.height - picture.height) / 2),
      ...photo,
    },
  };
}

/** The largest print within the limit. The picture is never enlarged. */
export function planPrint(
  source: Size,
  framing: Framing,
  limit: SheetLimit,
): PrintPlan {
  const slackOf = ({sheet: {width, height}}: PrintPlan) =>
    Math.min(
      limit.width / width,
      limit.height / height,
      Math.sqrt(limit.pixels / (width * height)),
    );
  const onePixel = 1 / Math.max(source.width, source.height);
  let scale = Math.min(1, slackOf(planAtScale(source, framing, 1)));
  // Rounding to whole pixels can leave the estimate just over the limit.
  while (scale > onePixel && slackOf(planAtScale(source, framing, scale)) < 1) {
    scale -= onePixel;
  }
  return planAtScale(source, framing, scale);
}

export function planFile(
  source: Size,
  prefs: Framing & Pick<ExportPrefs, 'quality'>,
): PrintPlan {
  return planPrint(source, prefs, {
    width: MAX_TEXTURE_SIDE,
    height: MAX_TEXTURE_SIDE,
    pixels: QUALITY_LEVELS[prefs.quality].megapixels * 1e6,
  });
}
