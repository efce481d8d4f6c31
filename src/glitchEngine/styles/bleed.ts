import type {GlitchStyle} from '../style';
import {broadcastStatic} from './static';

export const bleed: GlitchStyle = {...broadcastStatic, name: 'Bleed'};
