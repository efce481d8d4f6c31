import {AudioRecorder} from 'react-native-audio-api';
import {
  MIC_FRAME_MS,
  type MicListener,
  type MicSource,
} from '../device/microphone';
import {joinAudioSession, leaveAudioSession} from './audioSession';
import {createHearingClock} from './hearingClock';
import {createQueue} from './queue';

const sampleRate = 48000;
const bufferLength = (sampleRate * MIC_FRAME_MS) / 1000;

// It writes no file unless it is told to.
const recorder = new AudioRecorder();
const inTurn = createQueue();

async function open(listener: MicListener): Promise<void> {
  await joinAudioSession('microphone');
  const heardAt = createHearingClock();
  recorder.onError(listener.onUnavailable);
  recorder.onAudioReady(
    {sampleRate, bufferLength, channelCount: 1},
    ({buffer, numFrames, when}) => {
      // What is left over comes as a short frame whenever the stream closes.
      if (numFrames === bufferLength) {
        listener.onFrame({
          samples: buffer.getChannelData(0),
          sampleRate,
          heardAt: heardAt(when * 1000 + MIC_FRAME_MS, performance.now()),
        });
      }
    },
  );
  const started = await recorder.start();
  if (started.status === 'error') {
    throw new Error(started.message);
  }
}

async function close(): Promise<void> {
  await recorder.stop();
  recorder.clearOnAudioReady();
  recorder.clearOnError();
  leaveAudioSession('microphone');
}

export const microphone: MicSource = {
  listen(listener) {
    let isListening = true;
    const stop = () => {
      if (isListening) {
        isListening = false;
        inTurn(close);
      }
    };
    const guarded: MicListener = {
      onFrame: frame => isListening && listener.onFrame(frame),
      onUnavailable: () => {
        if (isListening) {
          stop();
          listener.onUnavailable();
        }
      },
    };
    inTurn(() => open(guarded)).catch(guarded.onUnavailable);
    return stop;
  },
};
