import type {GlitchStyle} from '../style';
import {broadcastStatic} from './static';

export const chladni: GlitchStyle = {...broadcastStatic, name: 'Chladni'};
