import AsyncStorage from '@react-native-async-storage/async-storage';
import type {Device} from '../../src/device/device';
import {activity, whileRunning} from '../world/activity';
import {onAct} from '../world/acts';
import {camera} from './camera';
import {gallery, shareSheet, tempFiles} from './files';
import {gpu} from './gpu';
import {microphone} from './microphone';
import {permissions} from './permissions';
import {sensors} from './sensors';
import {threads} from './threads';

export const browserDevice: Device = {
  camera,
  microphone,
  sensors,
  permissions,
  tempFiles,
  gallery,
  shareSheet,
  storage: AsyncStorage,
  volumeKeys: {
    listen: onPress => whileRunning('volumeKeys', onAct('volumeKey', onPress)),
  },
  haptics: {
    play: cue => activity.setState(now => ({haptics: [...now.haptics, cue]})),
  },
  screen: {keepAwake: () => whileRunning('keepAwake')},
  threads,
  gpu,
  randomBits: () => crypto.getRandomValues(new Uint32Array(1))[0],
};
