export const PLATFORMS = ['android', 'ios'];

export const pass = (milliseconds = 200) =>
  jest.advanceTimersByTimeAsync(milliseconds);

/**
 * A fresh process on a phone, with doubles that behave as each library's native
 * source does. They show that our side fits that reading, and no more.
 */
export function bootPhone(os, version = 36) {
  jest.resetModules();
  jest.useFakeTimers({doNotFake: ['nextTick', 'queueMicrotask']});
  const {Platform} = require('react-native');
  Object.defineProperties(Platform, {
    OS: {value: os},
    Version: {value: os === 'ios' ? '26.0' : version},
    select: {value: by => (os in by ? by[os] : (by.native ?? by.default))},
  });
  const runtimes = require('./worklets').createWorkletsDouble();
  const disk = require('./disk').createDiskDouble(os);
  const audio = require('./audio').createAudioDouble(os);
  return {
    runtimes,
    disk,
    audio,
    volume: require('./audio').createVolumeDouble(os, audio),
    motion: require('./motion').createMotionDouble(os),
    camera: require('./visionCamera').createCameraDouble(os, disk),
    system: require('./system').createSystemDouble(os, version, disk),
    device: require('../../../src/native/phone').openPhone(),
  };
}
