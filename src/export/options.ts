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
