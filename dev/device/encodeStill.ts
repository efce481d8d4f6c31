const JPEG_QUALITY = 0.95;

// A page encodes only while it is idle, which a live viewfinder may never let
// it be. Metro bundles no workers, so this one's source is a string.
const ENCODER = `
onmessage = ({data: bitmap, ports: [reply]}) => {
  const canvas = new OffscreenCanvas(bitmap.width, bitmap.height);
  const holder = canvas.getContext('bitmaprenderer');
  holder.transferFromImageBitmap(bitmap);
  const answer = result => {
    holder.transferFromImageBitmap(null);
    reply.postMessage(result);
  };
  canvas
    .convertToBlob({type: 'image/jpeg', quality: ${JPEG_QUALITY}})
    .then(answer, answer);
};`;

const encoder = new Worker(
  URL.createObjectURL(new Blob([ENCODER], {type: 'text/javascript'})),
);

/** Gives a JPEG, and frees the canvas's pixels without waiting for the collector. */
export function encodeStill(still: OffscreenCanvas): Promise<Blob> {
  const bitmap = still.transferToImageBitmap();
  const {port1, port2} = new MessageChannel();
  encoder.postMessage(bitmap, [bitmap, port2]);
  still.width = 0;
  return new Promise((resolve, reject) => {
    port1.onmessage = ({data}: MessageEvent<Blob | Error>) => {
      port1.close();
      return data instanceof Blob ? resolve(data) : reject(data);
    };
  });
}
