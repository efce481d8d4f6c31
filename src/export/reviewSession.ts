import {createStore} from 'zustand/vanilla';
import {releaseCapture, type Capture} from '../capture/capture';
import type {Device} from '../device/device';
import type {Size} from '../glitchEngine/geometry';
import {
  createDelivery,
  fileKey,
  type Destination,
  type Outcome,
} from './delivery';
import type {PrintOrder} from './exportPhoto';
import {openNegative} from './negative';
import {createPreviewer} from './previewer';

/** How long the choices rest before their file is prepared. */
export const REST_MS = 700;

/** A prepared file is saved before the second tap of a double tap lands. */
export const DOUBLE_TAP_MS = 800;

export interface Progress {
  sendingTo: Destination | null;
  /** Whether the shot has been saved or shared, in any form. */
  kept: boolean;
}

export type ReviewSession = ReturnType<typeof openReview>;

/** One visit to Review. It owns the capture, and releases it when closed. */
export function openReview(device: Device, capture: Capture) {
  const negative = openNegative(device, capture.originalUri);
  const previewer = createPreviewer(device, negative);
  const delivery = createDelivery(device, negative.full);
  const progress = createStore<Progress>(() => ({
    sendingTo: null,
    kept: false,
  }));
  let toPrepare: PrintOrder | null = null;
  let resting: ReturnType<typeof setTimeout> | undefined;
  let sending: Promise<Outcome> | null = null;
  let lastSent = {key: '', savedAt: -Infinity};
  let closed = false;

  function expectToSend(order: PrintOrder | null): void {
    clearTimeout(resting);
    toPrepare = order;
  }

  async function deliver(order: PrintOrder, to: Destination): Promise<Outcome> {
    lastSent = {key: fileKey(order), savedAt: -Infinity};
    progress.setState({sendingTo: to});
    const outcome = await delivery.send(order, to);
    if (outcome === 'delivered') {
      // From here on, the original lives in memory only.
      await device.tempFiles.remove(capture.originalUri);
      progress.setState({kept: true});
      if (to === 'gallery') {
        lastSent.savedAt = performance.now();
      }
    }
    sending = null;
    progress.setState({sendingTo: null});
    return outcome;
  }

  const repeatsSave = (order: PrintOrder, to: Destination) =>
    to === 'gallery' &&
    fileKey(order) === lastSent.key &&
    performance.now() - lastSent.savedAt < DOUBLE_TAP_MS;

  return {
    pictures: previewer.pictures,
    progress,

    /** Previews the order within `stage` pixels, then prepares its file. */
    async show(order: PrintOrder, stage: Size): Promise<void> {
      expectToSend(fileKey(order) === lastSent.key ? null : order);
      const isWanted = () => toPrepare === order;
      if ((await previewer.show(order, stage)) && isWanted()) {
        resting = setTimeout(() => delivery.prepare(order, isWanted), REST_MS);
      }
    },

    /** Gives null for a press that is ignored, such as a double tap's second. */
    async send(order: PrintOrder, to: Destination): Promise<Outcome | null> {
      if (closed || sending || repeatsSave(order, to)) {
        return null;
      }
      expectToSend(null);
      sending = deliver(order, to);
      return sending;
    },

    /** Waits for a save or share under way. False means that it did not arrive. */
    finishSending: async (): Promise<boolean> =>
      !sending || (await sending) === 'delivered',

    /** A save under way still completes. */
    async close(): Promise<void> {
      closed = true;
      expectToSend(null);
      await Promise.all([previewer.stop(), sending]);
      await delivery.stop();
      negative.dispose();
      await releaseCapture(capture, device.tempFiles);
    },
  };
}
