import {createAsyncStorage} from '@react-native-async-storage/async-storage';
import type {Device} from '../device/device';
import {permissions} from './access';
import {camera, forgetCameraSession} from './camera/camera';
import {gallery} from './gallery';
import {gpu} from './gpu';
import {haptics} from './haptics';
import {microphone} from './microphone';
import {randomBits} from './randomBits';
import {screen} from './screen';
import {sensors} from './sensors';
import {shareSheet} from './shareSheet';
import {tempFiles} from './tempFiles';
import {threads} from './threads';
import {volumeKeys} from './volumeKeys';

/** Call it for each launch. Android may launch again in the same process. */
export function openPhone(): Device {
  forgetCameraSession();
  return {
    camera,
    microphone,
    sensors,
    permissions,
    tempFiles,
    gallery,
    shareSheet,
    storage: createAsyncStorage('glitch-camera'),
    volumeKeys,
    haptics,
    screen,
    threads,
    gpu,
    randomBits,
  };
}
