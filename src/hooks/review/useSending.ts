import {useEffect, useRef, useState} from 'react';
import type {Destination, Outcome} from '../../export/delivery';
import type {PrintOrder} from '../../export/exportPhoto';
import type {ReviewSession} from '../../export/reviewSession';
import {useStores} from '../../providers/StoresProvider';

const NO_SPACE = 'Not enough space';

const NOTICES: Record<Destination, Partial<Record<Outcome, string>>> = {
  gallery: {
    delivered: 'Saved',
    refused: "Can't save — allow photo access",
    noSpace: NO_SPACE,
    failed: "Couldn't save. Try again, or choose a lower quality.",
  },
  shareSheet: {
    noSpace: NO_SPACE,
    failed: "Couldn't share. Try again, or choose a lower quality.",
  },
};

/** `send` saves or shares what is on screen, and says how it went. */
export function useSending(session: ReviewSession, order: PrintOrder) {
  const {notices} = useStores();
  const [refused, setRefused] = useState(false);
  // A notice's button outlives the render that made it.
  const onScreen = useRef(order);
  useEffect(() => {
    onScreen.current = order;
  }, [order]);

  async function send(to: Destination): Promise<void> {
    const outcome = await session.send(onScreen.current, to);
    if (!outcome) {
      return;
    }
    if (to === 'gallery') {
      setRefused(outcome === 'refused');
    }
    const {show, dismiss} = notices.getState();
    const text = NOTICES[to][outcome];
    const share = {label: 'Share instead', onPress: () => send('shareSheet')};
    if (text) {
      show(text, outcome === 'refused' ? share : undefined);
    } else {
      dismiss();
    }
  }

  return {send, refused};
}
