import {useEffect, useState} from 'react';
import {Easing, useSharedValue, withTiming} from 'react-native-reanimated';
import {controlsOf} from '../../ambient/ambient';
import type {Senses} from '../../capture/senses';

export type MeterControl = 'noise' | 'light' | 'motion';

/** Bridges the time between two readings. */
const GLIDE = {duration: 80, easing: Easing.linear};

/** Digits that change faster can't be read, and each change is a render. */
const NUMBER_RESTS_MS = 200;

/** From 0 to 100: `bar` follows every reading, and `number` a few a second. */
export function useMeter({store}: Senses, control: MeterControl) {
  const bar = useSharedValue(0);
  const [number, setNumber] = useState(0);

  useEffect(() => {
    let latest = 0;
    let peak = 0;
    let rest: ReturnType<typeof setTimeout> | undefined;

    function showNumber(value: number): void {
      setNumber(value);
      peak = value;
      rest = setTimeout(() => {
        rest = undefined;
        // A clap is over within one rest, and should still show its height.
        const next = peak > value ? peak : latest;
        if (next !== value) {
          showNumber(next);
        }
      }, NUMBER_RESTS_MS);
    }

    const unsubscribe = store.subscribe(ambient => {
      const value = Math.round(100 * controlsOf(ambient)[control]);
      if (value !== latest) {
        latest = value;
        peak = Math.max(peak, value);
        bar.set(withTiming(value, GLIDE));
        if (rest === undefined) {
          showNumber(value);
        }
      }
    });
    return () => {
      unsubscribe();
      clearTimeout(rest);
    };
  }, [store, control, bar]);

  return {bar, number};
}
