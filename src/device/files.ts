import type {SkData} from '@shopify/react-native-skia';

export interface TempFiles {
  /** The caller disposes the data. */
  read(uri: string): Promise<SkData>;
  /**
   * Gives the URI of a new file called `name`. Equal names never collide, and
   * a failed write leaves nothing behind.
   */
  write(name: string, base64: string): Promise<string>;
  /** Never rejects, even when the file is gone already. */
  remove(uri: string): Promise<void>;
  /** Removes every temp file, the camera's included. */
  clear(): Promise<void>;
  freeBytes(): Promise<number>;
}

export interface Gallery {
  /** Resolves once the gallery has its own copy. */
  add(uri: string): Promise<void>;
}

export interface ShareSheet {
  /** The caller may remove the file as soon as this settles. */
  share(uri: string, mimeType: string): Promise<'shared' | 'cancelled'>;
}

export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}
