import {useCallback, useEffect, useState} from 'react';
import type {Shutter} from '../../capture/shutter';

/** Auto shot stays armed under the sheet, so a shot may have to close it. */
export function useSheet(shutter: Shutter) {
  const [isOpen, setOpen] = useState(false);
  const close = useCallback(() => setOpen(false), []);
  useEffect(() => shutter.store.subscribe(close), [shutter, close]);
  return {
    isOpen,
    close,
    open: () => setOpen(shutter.store.getState().phase === 'idle'),
  };
}
