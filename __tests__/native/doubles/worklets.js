/** Each runtime is a fresh context that has only what Babel emitted. */
export function createWorkletsDouble() {
  const runtimes = [];

  function createWorkletRuntime() {
    runtimes.push(require('../../support/workletRuntime').createRuntime());
    return runtimes.at(-1);
  }

  function runOnRuntimeAsync(runtime, worklet, ...args) {
    const [job, ...copies] = runtime.adopt([worklet, ...args]);
    return Promise.resolve().then(() => job(...copies));
  }

  jest.doMock('react-native-worklets', () => ({
    ...jest.requireActual('react-native-worklets'),
    createWorkletRuntime,
    runOnRuntimeAsync,
    scheduleOnRuntime: runOnRuntimeAsync,
    createSynchronizable(initial) {
      const {adopt} = require('../../support/workletRuntime').createRuntime();
      let value = adopt(initial);
      return {
        getBlocking: () => adopt(value),
        setBlocking: next => (value = adopt(next)),
      };
    },
  }));
  jest.doMock('react-native-vision-camera-worklets', () => ({
    createWorkletRuntimeForThread: createWorkletRuntime,
  }));
  return runtimes;
}
