import {MIC_FRAME_MS, type MicListener} from '../../src/device/microphone';
import {conditions} from '../world/conditions';
import {onAbort} from '../world/onAbort';
import {MURMURS, play} from './voices';

const SAMPLE_RATE = 24000;

/**
 * The script moves on a frame at a time, so a busy page slows it down and never
 * misses a clap.
 */
export function hearScriptedRoom(
  onFrame: MicListener['onFrame'],
  signal: AbortSignal,
): void {
  const samples = new Float32Array((SAMPLE_RATE * MIC_FRAME_MS) / 1000);
  const addMurmurs = play(MURMURS);
  const timer = setInterval(() => {
    const frame = {
      samples: samples.fill(0),
      sampleRate: SAMPLE_RATE,
      heardAt: performance.now(),
    };
    if (conditions.getState().room === 'lively') {
      addMurmurs(frame);
    }
    onFrame(frame);
  }, MIC_FRAME_MS);
  onAbort(signal, () => clearInterval(timer));
}
