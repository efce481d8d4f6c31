import {Skia, type SkImage} from '@shopify/react-native-skia';
import {toByteArray} from 'base64-js';
import {measureScene} from '../../src/ambient/sceneFrame';
import {loadOriginal} from '../../src/export/loadOriginal';
import {readSample} from '../../src/glitchEngine/sceneMemory';
import {gpu} from '../device/gpu';
import {threads} from '../device/threads';

export function decodePhoto(bytes: Uint8Array): Promise<SkImage> {
  const read = async () => Skia.Data.fromBytes(bytes);
  return loadOriginal({tempFiles: {read}, threads}, '');
}

export const lightOf = (photo: SkImage) =>
  measureScene(readSample(gpu, photo), null).light;

/** A file as the app would take it from its camera. */
export async function openSubject(base64: string) {
  const photo = await decodePhoto(toByteArray(base64));
  return {photo, light: lightOf(photo)};
}
