import {Skia} from '@shopify/react-native-skia';
import {toByteArray} from 'base64-js';
import type {Gallery, ShareSheet, TempFiles} from '../../src/device/files';
import {activity} from '../world/activity';
import {conditions} from '../world/conditions';

const FREE_BYTES = 32e9;

const files = new Map<string, File>();

const diskIsFull = () => conditions.getState().disk === 'full';

function needRoom(): void {
  if (diskIsFull()) {
    throw new Error('ENOSPC: No space left on device');
  }
}

function open(uri: string): File {
  const file = files.get(uri);
  if (!file) {
    throw new Error(`ENOENT: No such file: ${uri}`);
  }
  return file;
}

function download(uri: string, list: 'saved' | 'shared'): void {
  const {name} = open(uri);
  Object.assign(document.createElement('a'), {
    href: uri,
    download: name,
  }).click();
  activity.setState(now => ({[list]: [...now[list], name]}));
}

export function keepTempFile(name: string, content: BlobPart): string {
  const file = new File([content], name);
  const uri = URL.createObjectURL(file);
  files.set(uri, file);
  return uri;
}

export const listTempFiles = () => [...files.values()].map(file => file.name);

export const tempFiles: TempFiles = {
  async read(uri) {
    return Skia.Data.fromBytes(new Uint8Array(await open(uri).arrayBuffer()));
  },
  async write(name, base64) {
    needRoom();
    return keepTempFile(name, toByteArray(base64) as Uint8Array<ArrayBuffer>);
  },
  async remove(uri) {
    files.delete(uri);
    URL.revokeObjectURL(uri);
  },
  async clear() {
    await Promise.all([...files.keys()].map(tempFiles.remove));
  },
  freeBytes: async () => (diskIsFull() ? 0 : FREE_BYTES),
};

export const gallery: Gallery = {
  async add(uri) {
    if (conditions.getState().galleryAccess === 'refused') {
      throw new Error('Access to the photo library was denied');
    }
    needRoom();
    download(uri, 'saved');
  },
};

export const shareSheet: ShareSheet = {
  async share(uri) {
    const {share} = conditions.getState();
    if (share === 'shared') {
      download(uri, 'shared');
    }
    return share;
  },
};
