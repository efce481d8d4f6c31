import {DeviceEventEmitter, NativeModules} from 'react-native';
import {eventSource} from './eventSource';

const later = work =>
  new Promise(resolve => setTimeout(() => resolve(work()), 10));

/** After audio-api's AudioSessionManager and recorders. */
export function createAudioDouble(os) {
  let recorder;
  const audio = {
    options: {iosCategory: 'playback'},
    isActive: false,
    isRecording: false,
    isMusicPlaying: true,
    isInCall: false,
    refusesToStart: false,
    hear(samples = new Float32Array(recorder.format.bufferLength)) {
      const when = recorder.emitted / recorder.format.sampleRate;
      recorder.emitted += samples.length;
      const buffer = {getChannelData: () => samples};
      recorder.onAudio?.({buffer, numFrames: samples.length, when});
    },
    fail: () => recorder.onFailure?.({message: 'Stream disconnected'}),
  };

  function applyOptions() {
    const {iosCategory, iosOptions = []} = audio.options;
    const mixes =
      iosCategory === 'ambient' || iosOptions.includes('mixWithOthers');
    if (os === 'ios') {
      audio.isMusicPlaying &&= mixes || !audio.isActive;
      audio.isRecording &&= audio.isActive && iosCategory === 'playAndRecord';
    }
  }

  function AudioRecorder() {
    recorder = {
      onAudioReady: (format, onAudio) =>
        Object.assign(recorder, {format, onAudio, emitted: 0}),
      onError: onFailure => (recorder.onFailure = onFailure),
      clearOnAudioReady: () => (recorder.onAudio = null),
      clearOnError: () => (recorder.onFailure = null),
      start: () =>
        later(() => {
          if (audio.isRecording || audio.refusesToStart) {
            return {status: 'error', message: 'Failed to start'};
          }
          audio.isRecording = audio.isActive = true;
          applyOptions();
          return {status: audio.isRecording ? 'success' : 'error'};
        }),
      stop: () =>
        later(() => {
          const status = audio.isRecording ? 'success' : 'error';
          audio.isRecording = false;
          return {status};
        }),
    };
    return recorder;
  }

  const AudioManager = {
    setAudioSessionOptions(options) {
      audio.options = options;
      applyOptions();
    },
    async setAudioSessionActivity(isActive) {
      if (os === 'ios' && isActive && audio.isInCall) {
        throw new Error('Failed to set audio session active state');
      }
      await later(() => (audio.isActive = isActive));
      applyOptions();
    },
  };
  jest.doMock('react-native-audio-api', () => ({AudioRecorder, AudioManager}));
  return audio;
}

/** After volume-manager's native modules, as patched. Its own JS runs on this. */
export function createVolumeDouble(os, audio) {
  const reported = () => Math.round(volume.level * 20) / 20;
  const volume = {
    level: 0.5,
    showsIndicator: true,
    change(level) {
      const before = volume.level;
      volume.level = Math.min(Math.max(level, 0), 1);
      if (os === 'ios' && audio.isActive && volume.level !== before) {
        DeviceEventEmitter.emit('RNVMEventVolume', {volume: reported()});
      }
    },
    /** A key going down or repeating: +1 is louder, -1 quieter. */
    key(direction) {
      if (os === 'android' && !volume.showsIndicator) {
        DeviceEventEmitter.emit('RNVMEventKey');
      } else {
        volume.change(volume.level + direction / 16);
      }
    },
  };
  NativeModules.VolumeManagerSilentListener = eventSource();
  NativeModules.VolumeManager = {
    ...eventSource(),
    getVolume: async () => ({volume: reported()}),
    showNativeVolumeUI: ({enabled}) => (volume.showsIndicator = enabled),
    setVolume(level, {showUI}) {
      volume.showsIndicator = showUI;
      later(() => volume.change(level));
    },
  };
  return volume;
}
