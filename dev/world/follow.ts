import {shallow} from 'zustand/vanilla/shallow';
import type {Stop} from '../../src/device/subscription';
import {conditions} from './conditions';
import {ownFiles} from './ownFiles';

const readWorld = () => ({...conditions.getState(), ...ownFiles.getState()});

/**
 * Runs `begin` on a part of the world, and afresh whenever that part changes.
 * Its signal aborts as each run ends.
 */
export function follow<Part>(
  select: (world: ReturnType<typeof readWorld>) => Part,
  begin: (part: Part, signal: AbortSignal) => void,
): Stop {
  let part = select(readWorld());
  let run = new AbortController();
  const onChange = () => {
    const next = select(readWorld());
    if (!shallow(part, next)) {
      part = next;
      run.abort();
      run = new AbortController();
      begin(part, run.signal);
    }
  };
  const stops = [conditions.subscribe(onChange), ownFiles.subscribe(onChange)];
  begin(part, run.signal);
  return () => {
    stops.forEach(stop => stop());
    run.abort();
  };
}
