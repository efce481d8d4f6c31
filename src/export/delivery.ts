import type {SkImage} from '@shopify/react-native-skia';
import type {Device} from '../device/device';
import {ensureAccess} from '../permissions/ensureAccess';
import {exportPhoto, type PrintOrder} from './exportPhoto';
import {takeTurns} from './turns';

export type Destination = 'gallery' | 'shareSheet';

export type Outcome =
  'delivered' | 'cancelled' | 'refused' | 'noSpace' | 'failed';

interface PreparedFile {
  key: string;
  uri: string;
  mimeType: string;
  bytes: number;
}

/** A system refuses writes while it still reports a little room. */
const RESERVED_BYTES = 20e6;

class NoSpace extends Error {}

/** Equal for two orders of one shot exactly when they give the same file. */
export function fileKey({capture, prefs, watermark}: PrintOrder): string {
  const {format, quality, crop, layout, contextLine} = prefs;
  const {styleId, seed} = capture.recipe;
  return [
    styleId,
    seed,
    format,
    quality,
    crop,
    layout,
    contextLine,
    watermark,
  ].join();
}

/**
 * Makes the full-size file and hands it over. It holds one file at most, and
 * does one thing at a time, so no file is removed while it is being read.
 */
export function createDelivery(
  device: Device,
  original: () => Promise<SkImage>,
) {
  const {tempFiles, gallery, shareSheet, permissions} = device;
  const inTurn = takeTurns();
  let prepared: PreparedFile | null = null;

  // Neither platform has an error code for a full disk.
  async function needingRoom<Result>(bytes: number, write: Promise<Result>) {
    try {
      return await write;
    } catch (error) {
      const full =
        String(error).includes('ENOSPC') ||
        (await tempFiles.freeBytes()) < bytes + RESERVED_BYTES;
      throw full ? new NoSpace() : error;
    }
  }

  async function removeFile(): Promise<void> {
    if (prepared) {
      await tempFiles.remove(prepared.uri);
      prepared = null;
    }
  }

  async function fileFor(order: PrintOrder): Promise<PreparedFile> {
    const key = fileKey(order);
    if (prepared?.key !== key) {
      await removeFile();
      const {name, mimeType, base64} = await exportPhoto(
        device,
        await original(),
        order,
      );
      const bytes = base64.length * 0.75;
      const uri = await needingRoom(bytes, tempFiles.write(name, base64));
      prepared = {key, uri, mimeType, bytes};
    }
    return prepared;
  }

  async function handOver(
    order: PrintOrder,
    to: Destination,
  ): Promise<Outcome> {
    const {uri, mimeType, bytes} = await fileFor(order);
    if (to === 'gallery') {
      await needingRoom(bytes, gallery.add(uri));
      return 'delivered';
    }
    const answer = await shareSheet.share(uri, mimeType);
    return answer === 'shared' ? 'delivered' : 'cancelled';
  }

  return {
    /** Makes the file ahead of need. A failure waits to be met, and told, by `send`. */
    prepare: (order: PrintOrder, stillWanted: () => boolean): Promise<void> =>
      inTurn(async () => {
        if (stillWanted()) {
          await fileFor(order).catch(() => {});
        }
      }),

    async send(order: PrintOrder, to: Destination): Promise<Outcome> {
      if (to === 'gallery' && !(await ensureAccess(permissions, 'gallery'))) {
        return 'refused';
      }
      return inTurn(async () => {
        const outcome = await handOver(order, to).catch((error): Outcome =>
          error instanceof NoSpace ? 'noSpace' : 'failed',
        );
        // After a failure too: a system short of room may empty the cache.
        if (outcome !== 'cancelled') {
          await removeFile();
        }
        return outcome;
      });
    },

    /** Resolves when nothing is being made any more, and no file is left. */
    stop: (): Promise<void> => inTurn(removeFile),
  };
}
