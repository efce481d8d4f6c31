import {trigger} from 'react-native-haptic-feedback';
import type {Haptics} from '../device/handset';

const FEELS = {
  shutter: 'impactMedium',
  styleChange: 'selection',
  arming: 'impactLight',
} as const;

export const haptics: Haptics = {
  // The app's own setting decides, also on a phone that is set to silent.
  play: cue => trigger(FEELS[cue], {ignoreAndroidSystemSettings: true}),
};
