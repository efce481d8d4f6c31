import type {GlitchStyle} from '../style';
import {broadcastStatic} from './static';

export const phosphor: GlitchStyle = {...broadcastStatic, name: 'Phosphor'};
