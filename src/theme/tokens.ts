import type {TextStyle} from 'react-native';

const terracotta = '#A34A3C';

/** For pages that are read: the gate, Guide, Settings and Licences. */
export const onPaper = {
  ground: '#F5F1EE',
  raised: '#FFFFFF',
  hairline: '#E4DAD3',
  outline: '#8C7E76',
  text: '#2B2623',
  mutedText: '#6A5D56',
  accentText: '#963F32',
  accentTint: '#F6E6DF',
  accentFill: terracotta,
  onAccentFill: '#FFFFFF',
};

export type Palette = typeof onPaper;

/** For screens with a picture, which should be the brightest thing on them. */
export const onInk: Palette = {
  ground: '#1C1816',
  raised: '#2B2623',
  hairline: '#453C37',
  outline: '#8C7E76',
  text: '#F5F1EE',
  mutedText: '#BDB0A8',
  accentText: '#F2B99F',
  accentTint: '#4A2C25',
  accentFill: terracotta,
  onAccentFill: '#FFFFFF',
};

export const palettes = {paper: onPaper, ink: onInk};

export type Tone = keyof typeof palettes;

export const scrim = 'rgba(20, 16, 14, 0.72)';

/** PostScript names, which are also the file names. */
export const fonts = {
  body: 'Inter-Regular',
  label: 'Inter-SemiBold',
  number: 'SpaceGrotesk-Medium',
  title: 'SpaceGrotesk-Bold',
};

export const textStyles = {
  display: {fontFamily: fonts.title, fontSize: 32, lineHeight: 38},
  title: {fontFamily: fonts.title, fontSize: 20, lineHeight: 26},
  heading: {fontFamily: fonts.title, fontSize: 17, lineHeight: 22},
  number: {fontFamily: fonts.number, fontSize: 14, lineHeight: 18},
  body: {fontFamily: fonts.body, fontSize: 15, lineHeight: 22},
  strong: {fontFamily: fonts.label, fontSize: 15, lineHeight: 22},
  label: {fontFamily: fonts.label, fontSize: 14, lineHeight: 20},
  caption: {fontFamily: fonts.body, fontSize: 13, lineHeight: 18},
  small: {fontFamily: fonts.label, fontSize: 12, lineHeight: 16},
} satisfies Record<string, TextStyle>;

export const space = {xs: 4, s: 8, m: 12, l: 16, xl: 24};

export const radius = {badge: 10, control: 14, card: 20, banner: 26, pill: 999};

export const touchTarget = 44;

/** Keeps lines readable and controls within reach on a tablet. */
export const maxContentWidth = 640;

export const motion = {
  pressScale: 0.97,
  quickMs: 150,
  settleMs: 280,
  doubleTapMs: 400,
};
