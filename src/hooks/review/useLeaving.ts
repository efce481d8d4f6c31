import {useState} from 'react';
import type {ReviewSession} from '../../export/reviewSession';
import {useGuardedExit} from '../useGuardedExit';

/** Every way out of Review. None of them can lose a shot unasked. */
export function useLeaving(session: ReviewSession) {
  const [asking, setAsking] = useState(false);
  const exit = useGuardedExit(goBack);

  // If a save under way fails, Review stays open with the shot and the reason.
  async function leave(): Promise<void> {
    setAsking(false);
    if (await session.finishSending()) {
      exit();
    }
  }

  function goBack(): void {
    const {kept, sendingTo} = session.progress.getState();
    if (kept || sendingTo) {
      leave();
    } else {
      setAsking(true);
    }
  }

  return {asking, goBack, leave, stay: () => setAsking(false)};
}
