export const STYLE_IDS = [
  'static',
  'tape',
  'phosphor',
  'ripple',
  'thermal',
  'prism',
  'mosaic',
  'chladni',
  'bleed',
] as const;

export type StyleId = (typeof STYLE_IDS)[number];
