import {
  activateKeepAwake,
  deactivateKeepAwake,
} from '@sayem314/react-native-keep-awake';
import type {Screen} from '../device/handset';

export const screen: Screen = {
  keepAwake() {
    activateKeepAwake();
    return deactivateKeepAwake;
  },
};
