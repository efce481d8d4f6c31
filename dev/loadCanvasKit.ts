import type {CanvasKit as CanvasKitApi} from 'canvaskit-wasm';

declare global {
  var CanvasKit: CanvasKitApi;
}

/** From the page's `/canvaskit.js` script tag: Metro cannot bundle that file. */
declare function CanvasKitInit(): Promise<CanvasKitApi>;

export async function loadCanvasKit(): Promise<void> {
  globalThis.CanvasKit = await CanvasKitInit();
}
