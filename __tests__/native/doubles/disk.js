import {Skia} from '@shopify/react-native-skia';
import {readFileSync} from 'node:fs';
import path from 'node:path/posix';
import {NativeModules} from 'react-native';
import {eventSource} from './eventSource';

/** After RNFSManager and Skia's stream loaders. The library's own JS runs on it. */
export function createDiskDouble(os) {
  const files = new Map();
  const folders = new Set();
  const disk = {
    files,
    folders,
    cache: '/app/cache',
    temporary: os === 'ios' ? '/app/tmp/' : '/app/cache',
    freeSpace: 1e10,
  };

  async function put(file, bytes) {
    if (!folders.has(path.dirname(file))) {
      throw new Error(`ENOENT: ${file}`);
    }
    files.set(file, bytes.subarray(0, disk.freeSpace));
    if (bytes.length > disk.freeSpace) {
      throw new Error(os === 'ios' ? 'ENOENT' : 'write failed: ENOSPC');
    }
  }

  NativeModules.RNFSManager = {
    ...eventSource(),
    RNFSCachesDirectoryPath: disk.cache,
    RNFSTemporaryDirectoryPath: disk.temporary,
    mkdir: async folder => folders.add(folder),
    exists: async file => files.has(file),
    writeFile: (file, base64) => put(file, Buffer.from(base64, 'base64')),
    copyFile: (from, to) => put(to, files.get(from)),
    getFSInfo: async () => ({freeSpace: disk.freeSpace}),
    readDir: async folder =>
      [...files]
        .filter(([file]) => path.dirname(file) === path.resolve(folder))
        .map(([file, {length}]) => ({
          name: path.basename(file),
          path: file,
          size: length,
        })),
    async unlink(target) {
      const doomed = [...files.keys(), ...folders].filter(entry =>
        `${entry}/`.startsWith(`${target}/`),
      );
      if (doomed.length === 0) {
        throw new Error('File does not exist');
      }
      doomed.forEach(entry => files.delete(entry) || folders.delete(entry));
    },
  };

  Skia.Data.fromURI = async uri => {
    const isAsset = !uri.startsWith('file://');
    const bytes = isAsset ? readFileSync(uri) : files.get(uri.slice(7));
    return !bytes && os === 'android'
      ? new Promise(() => {})
      : Skia.Data.fromBytes(new Uint8Array(bytes ?? 0));
  };
  return disk;
}
