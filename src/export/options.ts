export const FORMATS = ['jpeg', 'png'] as const;
export const QUALITIES = ['standard', 'high', 'maximum'] as const;
export const CROPS = ['original', '1:1', '4:5', '9:16'] as const;
export const LAYOUTS = ['picture', 'strip', 'poster'] as const;

export type Format = (typeof FORMATS)[number];
export type Quality = (typeof QUALITIES)[number];
export type Crop = (typeof CROPS)[number];
export type Layout = (typeof LAYOUTS)[number];

export interface ExportPrefs {
  format: Format;
  quality: Quality;
  crop: Crop;
  layout: Layout;
  contextLine: boolean;
}

/** `megapixels` caps the whole file, strip and margin included. */
export const QUALITY_LEVELS: Record<
  Quality,
  {megapixels: number; jpegQuality: number}
> = {
  standard: {megapixels: 4, jpegQuality: 85},
  high: {megapixels: 12, jpegQuality: 92},
  maximum: {megapixels: 24, jpegQuality: 97},
};
