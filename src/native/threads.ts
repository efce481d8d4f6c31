import {
  createSynchronizable,
  createWorkletRuntime,
  runOnRuntimeAsync,
  type WorkletRuntime,
} from 'react-native-worklets';
import type {Lane, Threads} from '../device/threads';

const runtimes: Partial<Record<Lane, WorkletRuntime>> = {};

export const threads: Threads = {
  createCell: createSynchronizable,
  run(lane, job, ...args) {
    runtimes[lane] ??= createWorkletRuntime({name: lane});
    return runOnRuntimeAsync(runtimes[lane], job, ...args);
  },
};
