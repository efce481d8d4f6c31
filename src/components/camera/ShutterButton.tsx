import {StyleSheet, View} from 'react-native';
import {useStore} from 'zustand';
import {BURST_HOLD_MS} from '../../capture/burst';
import type {Shutter} from '../../capture/shutter';
import {onInk, radius} from '../../theme/tokens';
import {Touchable} from '../common/Touchable';

const SIZE = 76;

const ACTIONS = [{name: 'burst', label: 'Take a burst of four'}];

interface ShutterButtonProps {
  shutter: Shutter;
}

export function ShutterButton({shutter}: ShutterButtonProps) {
  const busy = useStore(shutter.store, ({phase}) => phase === 'shooting');
  return (
    <Touchable
      aria-label="Shutter"
      aria-busy={busy}
      accessibilityActions={ACTIONS}
      onAccessibilityAction={() => shutter.fire('burst')}
      delayLongPress={BURST_HOLD_MS}
      onLongPress={() => shutter.fire('burst')}
      onPress={() => shutter.fire('tap')}
      style={styles.rim}
    >
      <View style={[styles.core, busy && styles.closed]} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  rim: {
    width: SIZE,
    height: SIZE,
    padding: 4,
    borderRadius: radius.pill,
    borderWidth: 3,
    borderColor: onInk.text,
  },
  core: {flex: 1, borderRadius: radius.pill, backgroundColor: onInk.accentFill},
  closed: {transform: [{scale: 0.8}]},
});
