import {Platform} from 'react-native';
import {
  createSynchronizable,
  createWorkletRuntime,
  runOnRuntimeAsync,
  type WorkletRuntime,
} from 'react-native-worklets';
import type {Lane, Threads} from '../device/threads';
import {inForeground} from './foreground';

const runtimes: Partial<Record<Lane, WorkletRuntime>> = {};

export const threads: Threads = {
  createCell: createSynchronizable,
  run(lane, job, ...args) {
    const runtime = (runtimes[lane] ??= createWorkletRuntime({name: lane}));
    const work = () => runOnRuntimeAsync(runtime, job, ...args);
    // iOS drops a hidden app's GPU work, which would leave a blank picture.
    return Platform.OS === 'ios' ? inForeground(work) : work();
  },
};
