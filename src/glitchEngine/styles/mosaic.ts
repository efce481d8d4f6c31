import type {GlitchStyle} from '../style';
import {broadcastStatic} from './static';

export const mosaic: GlitchStyle = {...broadcastStatic, name: 'Mosaic'};
