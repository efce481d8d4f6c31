import {openUserMedia} from '../device/userMedia';
import {onAbort} from '../world/onAbort';
import {paintZoomed, type Feed} from './feed';

async function playing(
  source: {src: string} | {srcObject: MediaStream},
  signal: AbortSignal,
): Promise<Feed> {
  const video = document.createElement('video');
  Object.assign(video, {muted: true, loop: true, playsInline: true}, source);
  onAbort(signal, () => Object.assign(video, {src: '', srcObject: null}));
  await video.play();
  if (video.videoWidth === 0) {
    throw new Error('The video has no picture');
  }
  let fresh = true;
  return {
    stillSize: () => ({width: video.videoWidth, height: video.videoHeight}),
    advance() {
      if (!fresh) {
        return false;
      }
      fresh = false;
      video.requestVideoFrameCallback(() => (fresh = true));
      return true;
    },
    paint: (pen, size, zoom) => paintZoomed(pen, video, size, zoom),
  };
}

export function videoFeed(file: File, signal: AbortSignal): Promise<Feed> {
  const src = URL.createObjectURL(file);
  onAbort(signal, () => URL.revokeObjectURL(src));
  return playing({src}, signal);
}

export async function checkVideo(file: File): Promise<void> {
  const trial = new AbortController();
  await videoFeed(file, trial.signal).finally(() => trial.abort());
}

export async function webcamFeed(
  signal: AbortSignal,
  onUnplugged: () => void,
): Promise<Feed> {
  const stream = await openUserMedia('camera', signal);
  stream.getVideoTracks()[0].addEventListener('ended', onUnplugged, {signal});
  return playing({srcObject: stream}, signal);
}
