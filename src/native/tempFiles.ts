import {Skia} from '@shopify/react-native-skia';
import pTimeout from 'p-timeout';
import fs, {type ReadDirItem} from 'react-native-fs';
import type {TempFiles} from '../device/files';

// Android's share sheet can hand over files from the cache only.
const ROOT = `${fs.CachesDirectoryPath}/photos`;

const READ_TIMEOUT_MS = 10_000;

let foldersMade = 0;

const unlinkQuietly = (path: string) => fs.unlink(path).catch(() => {});

/** Each file has a folder of its own, so that it can keep its name. */
async function create(
  name: string,
  fill: (path: string) => Promise<void>,
): Promise<string> {
  const folder = `${ROOT}/${Date.now()}-${++foldersMade}`;
  try {
    await fs.mkdir(folder);
    await fill(`${folder}/${name}`);
    return `file://${folder}/${name}`;
  } catch (error) {
    await unlinkQuietly(folder);
    throw error;
  }
}

/** The camera chooses this folder, which it shares with the system. */
async function removeStills(isUnwanted: (still: ReadDirItem) => boolean) {
  const files = await fs.readDir(fs.TemporaryDirectoryPath);
  const stills = files.filter(file => /\.jpe?g$/.test(file.name));
  await Promise.all(
    stills.filter(isUnwanted).map(still => unlinkQuietly(still.path)),
  );
}

export function removeEmptyStills(): Promise<void> {
  return removeStills(still => still.size === 0);
}

export function copyTempFile(uri: string): Promise<string> {
  const name = uri.slice(uri.lastIndexOf('/') + 1);
  return create(name, path => fs.copyFile(uri, path));
}

export const tempFiles: TempFiles = {
  async read(uri) {
    // A read that fails gives empty data on iOS, and never ends on Android.
    if (!(await fs.exists(uri))) {
      throw new Error("The photo's file is gone");
    }
    const reading = Skia.Data.fromURI(uri);
    return pTimeout(reading, {
      milliseconds: READ_TIMEOUT_MS,
      fallback() {
        reading.then(late => late.dispose());
        throw new Error("The photo's file couldn't be read");
      },
    });
  },
  write: (name, base64) =>
    create(name, path => fs.writeFile(path, base64, 'base64')),
  remove(uri) {
    const hasOwnFolder = uri.startsWith(`file://${ROOT}/`);
    return unlinkQuietly(
      hasOwnFolder ? uri.slice(0, uri.lastIndexOf('/')) : uri,
    );
  },
  async clear() {
    await unlinkQuietly(ROOT);
    await removeStills(() => true);
  },
  freeBytes: async () => (await fs.getFSInfo()).freeSpace,
};
