import type {Threads} from '../../src/device/threads';
import {enterGpu} from './gpu';

/** A page has one thread, so a job runs on it in a later task. */
export const threads: Threads = {
  createCell(initial) {
    let value = initial;
    return {
      getBlocking: () => value,
      setBlocking(next) {
        value = next;
      },
    };
  },
  async run(_lane, job, ...args) {
    await new Promise(resolve => setTimeout(resolve));
    enterGpu();
    return job(...args);
  },
};
