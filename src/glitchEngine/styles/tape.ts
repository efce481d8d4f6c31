import type {GlitchStyle} from '../style';
import {broadcastStatic} from './static';

export const tape: GlitchStyle = {...broadcastStatic, name: 'Tape'};
