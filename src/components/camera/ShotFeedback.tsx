import {useEffect, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {useStore} from 'zustand';
import {BURST_LENGTH} from '../../capture/burst';
import {burstProgress} from '../../capture/shotFlow';
import type {Shutter} from '../../capture/shutter';
import {onInk, radius, scrim} from '../../theme/tokens';
import {AppText} from '../common/AppText';
import {MAX_TEXT_SCALE, overPicture} from './chrome';
import {Passing} from './Passing';

interface ShotFeedbackProps {
  shutter: Shutter;
}

/** One blink a shot. A burst counts instead of blinking on, which would strobe. */
export function ShotFeedback({shutter}: ShotFeedbackProps) {
  const still = useStore(shutter.store, burstProgress);
  const [blinks, setBlinks] = useState(0);

  useEffect(
    () =>
      shutter.store.subscribe(flow => {
        if (flow.phase === 'shooting' && flow.still === 1) {
          setBlinks(count => count + 1);
        }
      }),
    [shutter],
  );

  return (
    <>
      <Passing count={blinks} stayMs={0} style={styles.blink} />
      {still > 0 && (
        <View
          accessible
          role="progressbar"
          aria-label="Burst"
          aria-valuemin={0}
          aria-valuemax={BURST_LENGTH}
          aria-valuenow={still}
          style={overPicture.pill}
        >
          {Array.from({length: BURST_LENGTH}, (_, index) => (
            <View
              key={index}
              style={[styles.pip, index < still && styles.lit]}
            />
          ))}
          <AppText variant="number" maxFontSizeMultiplier={MAX_TEXT_SCALE}>
            {still} of {BURST_LENGTH}
          </AppText>
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  blink: {
    position: 'absolute',
    inset: 0,
    backgroundColor: scrim,
    pointerEvents: 'none',
  },
  pip: {
    width: 8,
    height: 8,
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: onInk.accentText,
  },
  lit: {backgroundColor: onInk.accentText},
});
