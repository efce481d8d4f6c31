import {MIC_FRAME_MS, type MicListener} from '../../src/device/microphone';
import {openUserMedia} from '../device/userMedia';
import {onAbort} from '../world/onAbort';

type OnFrame = MicListener['onFrame'];

/** A shorter file is led in by silence, so that a clap is not a drum roll. */
const SHORTEST_LOOP_SECONDS = 3;

// The audio thread loads its code from a URL, and its only clock is Date.
const FRAMER = `
registerProcessor('framer', class extends AudioWorkletProcessor {
  samples = new Float32Array(Math.round(sampleRate * ${MIC_FRAME_MS / 1000}));
  filled = 0;
  process([[channel = []]]) {
    for (const sample of channel) {
      this.samples[this.filled++] = sample;
      if (this.filled === this.samples.length) {
        this.port.postMessage({samples: this.samples, date: Date.now()});
        this.filled = 0;
      }
    }
    return true;
  }
});`;

const FRAMER_URL = URL.createObjectURL(
  new Blob([FRAMER], {type: 'text/javascript'}),
);

async function openFramer(
  sampleRate: number | undefined,
  onFrame: OnFrame,
  signal: AbortSignal,
) {
  const audio = new AudioContext({sampleRate});
  onAbort(signal, () => audio.close());
  await audio.audioWorklet.addModule(FRAMER_URL);
  signal.throwIfAborted();
  const framer = new AudioWorkletNode(audio, 'framer', {
    numberOfOutputs: 0,
    channelCount: 1,
    channelCountMode: 'explicit',
  });
  framer.port.addEventListener(
    'message',
    ({data}: MessageEvent<{samples: Float32Array; date: number}>) =>
      onFrame({
        samples: data.samples,
        sampleRate: audio.sampleRate,
        heardAt: performance.now() - (Date.now() - data.date),
      }),
    {signal},
  );
  framer.port.start();
  return {audio, framer};
}

export async function hearMicrophone(
  onFrame: OnFrame,
  signal: AbortSignal,
): Promise<void> {
  const stream = await openUserMedia('microphone', signal);
  const {sampleRate} = stream.getAudioTracks()[0].getSettings();
  const {audio, framer} = await openFramer(sampleRate, onFrame, signal);
  audio.createMediaStreamSource(stream).connect(framer);
}

/** Plays it aloud too, in a loop. */
export async function hearSoundFile(
  buffer: AudioBuffer,
  onFrame: OnFrame,
  signal: AbortSignal,
): Promise<void> {
  const {audio, framer} = await openFramer(buffer.sampleRate, onFrame, signal);
  const player = new AudioBufferSourceNode(audio, {buffer, loop: true});
  player.connect(framer);
  player.connect(audio.destination);
  player.start();
}

export async function decodeSound(file: File): Promise<AudioBuffer> {
  const sampleRate = 48000;
  const loop = new OfflineAudioContext(
    1,
    SHORTEST_LOOP_SECONDS * sampleRate,
    sampleRate,
  );
  const buffer = await loop.decodeAudioData(await file.arrayBuffer());
  if (buffer.duration >= SHORTEST_LOOP_SECONDS) {
    return buffer;
  }
  const player = new AudioBufferSourceNode(loop, {buffer});
  player.connect(loop.destination);
  player.start(SHORTEST_LOOP_SECONDS - buffer.duration);
  return loop.startRendering();
}
