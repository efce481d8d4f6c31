import {Skia} from '@shopify/react-native-skia';

const nameOf = uri => uri.split('/').pop();

export function createFakeTempFiles() {
  const files = new Map();
  let written = 0;
  const tempFiles = {
    diskFull: false,
    list: () => [...files.keys()],
    bytesOf(uri) {
      if (!files.has(uri)) {
        throw new Error(`ENOENT: ${uri}`);
      }
      return files.get(uri);
    },

    read: async uri => Skia.Data.fromBytes(tempFiles.bytesOf(uri)),
    async write(name, base64) {
      if (tempFiles.diskFull) {
        throw new Error('ENOSPC: no space left on device');
      }
      const uri = `file:///temp/${++written}/${name}`;
      files.set(uri, new Uint8Array(Buffer.from(base64, 'base64')));
      return uri;
    },
    async remove(uri) {
      files.delete(uri);
    },
    clear: async () => files.clear(),
    freeBytes: async () => (tempFiles.diskFull ? 0 : 2 ** 33),
  };
  return tempFiles;
}

/** `photos` holds a `{name, bytes}` for each save. */
export function createFakeGallery(tempFiles) {
  const photos = [];
  return {
    photos,
    async add(uri) {
      if (tempFiles.diskFull) {
        throw new Error('Unable to save');
      }
      photos.push({name: nameOf(uri), bytes: tempFiles.bytesOf(uri)});
    },
  };
}

export function createFakeShareSheet(tempFiles) {
  const shareSheet = {
    outcome: 'shared',
    offered: [],
    async share(uri, mimeType) {
      const bytes = tempFiles.bytesOf(uri);
      shareSheet.offered.push({name: nameOf(uri), mimeType, bytes});
      return shareSheet.outcome;
    },
  };
  return shareSheet;
}

/** `texts` holds the stored text of each key. */
export function createFakeStorage(texts = {}) {
  return {
    texts,
    parsed: key => JSON.parse(texts[key]),
    getItem: jest.fn(async key => texts[key] ?? null),
    setItem: jest.fn(async (key, text) => {
      texts[key] = text;
    }),
    async removeItem(key) {
      delete texts[key];
    },
  };
}
