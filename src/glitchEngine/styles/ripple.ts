import type {GlitchStyle} from '../style';
import {broadcastStatic} from './static';

export const ripple: GlitchStyle = {...broadcastStatic, name: 'Ripple'};
