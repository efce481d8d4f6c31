import type {GlitchStyle} from '../style';
import type {StyleId} from '../styleIds';
import {bleed} from './bleed';
import {chladni} from './chladni';
import {mosaic} from './mosaic';
import {phosphor} from './phosphor';
import {prism} from './prism';
import {ripple} from './ripple';
import {broadcastStatic} from './static';
import {tape} from './tape';
import {thermal} from './thermal';

export const STYLES: Record<StyleId, GlitchStyle> = {
  static: broadcastStatic,
  tape,
  phosphor,
  ripple,
  thermal,
  prism,
  mosaic,
  chladni,
  bleed,
};
