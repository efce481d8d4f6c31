import type {GlitchStyle} from '../style';
import {broadcastStatic} from './static';

export const thermal: GlitchStyle = {...broadcastStatic, name: 'Thermal'};
