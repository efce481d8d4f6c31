import type {GlitchStyle} from '../style';
import {broadcastStatic} from './static';

export const prism: GlitchStyle = {...broadcastStatic, name: 'Prism'};
