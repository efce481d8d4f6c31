import {onAbort} from '../world/onAbort';

export type Hardware = 'camera' | 'microphone';

const CONSTRAINTS: Record<Hardware, MediaStreamConstraints> = {
  camera: {video: {width: {ideal: 1920}}},
  // Voice processing would flatten the very changes that the app listens for.
  microphone: {
    audio: {
      autoGainControl: false,
      echoCancellation: false,
      noiseSuppression: false,
    },
  },
};

/** The computer's real camera or microphone, until `signal` aborts. */
export async function openUserMedia(
  hardware: Hardware,
  signal: AbortSignal,
): Promise<MediaStream> {
  const stream = await navigator.mediaDevices.getUserMedia(
    CONSTRAINTS[hardware],
  );
  onAbort(signal, () => stream.getTracks().forEach(track => track.stop()));
  return stream;
}
