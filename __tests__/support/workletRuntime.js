import {Skia} from '@shopify/react-native-skia';
import vm from 'node:vm';
import {scheduleOnRN} from 'react-native-worklets';

const hosts = new WeakSet([Skia, scheduleOnRN]);

/** Marks a double of something native, which crosses runtimes by reference. */
export function asHostObject(value) {
  hosts.add(value);
  return value;
}

const isHost = value =>
  hosts.has(value) || '__typename__' in value || 'getBlocking' in value;

const isPlain = value =>
  Object.getPrototypeOf(Object.getPrototypeOf(value) ?? Object.prototype) ===
  null;

/**
 * A worklet runtime as a phone has it: its own globals, and of each worklet
 * only the code that Babel emitted and a copy of its closure.
 */
export function createRuntime(globals = {}) {
  const context = vm.createContext({
    performance: {now: () => performance.now()},
    Float32Array,
    Uint8Array,
    ...globals,
  });
  vm.runInContext('globalThis.global = globalThis', context);

  function adoptFunction(fn) {
    if (!fn.__workletHash) {
      return Object.assign(
        () => {
          throw new Error(`${fn.name} is not a worklet`);
        },
        {onJsThread: fn},
      );
    }
    const code = vm.runInContext(`(${fn.__initData.code})`, context);
    const self = {__closure: adopt(fn.__closure)};
    self._recur = code;
    return code.bind(self);
  }

  function adopt(value) {
    if (value === scheduleOnRN) {
      return (remote, ...args) => scheduleOnRN(remote.onJsThread, ...args);
    }
    if (Object(value) !== value || isHost(value)) {
      return value;
    }
    if (typeof value === 'function') {
      return adoptFunction(value);
    }
    if (ArrayBuffer.isView(value)) {
      return value.slice();
    }
    if (Array.isArray(value)) {
      return value.map(adopt);
    }
    if (!isPlain(value)) {
      throw new Error(`A ${value.constructor.name} can't cross to a worklet`);
    }
    return Object.fromEntries(
      Object.entries(value).map(([key, member]) => [key, adopt(member)]),
    );
  }

  return {
    adopt,
    /** Calls a worklet there, with copies of its arguments. */
    run: (worklet, ...args) => adopt(worklet)(...adopt(args)),
  };
}
