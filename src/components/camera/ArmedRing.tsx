import {useEffect} from 'react';
import {StyleSheet, View} from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import {onInk, radius, space} from '../../theme/tokens';
import {AppText} from '../common/AppText';
import {MAX_TEXT_SCALE} from './chrome';

const ONE_TURN = {duration: 12_000, easing: Easing.linear};

interface ArmedRingProps {
  waitsForQuiet: boolean;
}

/** Broken and turning while it waits for quiet; whole and still once it is ready. */
export function ArmedRing({waitsForQuiet}: ArmedRingProps) {
  const turn = useSharedValue(0);
  useEffect(
    () => turn.set(waitsForQuiet ? withRepeat(withTiming(1, ONE_TURN), -1) : 0),
    [turn, waitsForQuiet],
  );
  const turning = useAnimatedStyle(() => ({
    transform: [{rotate: `${360 * turn.get()}deg`}],
  }));
  return (
    <View style={styles.around}>
      <Animated.View
        style={[styles.ring, waitsForQuiet && styles.broken, turning]}
      />
      <View style={styles.tag}>
        <AppText
          variant="small"
          maxFontSizeMultiplier={MAX_TEXT_SCALE}
          style={styles.word}
        >
          Armed
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  around: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'flex-end',
    pointerEvents: 'none',
  },
  ring: {
    position: 'absolute',
    inset: 0,
    borderRadius: radius.pill,
    borderWidth: 3,
    borderColor: onInk.accentText,
  },
  broken: {borderStyle: 'dashed'},
  tag: {
    marginBottom: -space.xs,
    paddingHorizontal: space.s,
    borderRadius: radius.pill,
    borderWidth: 2,
    borderColor: onInk.ground,
    backgroundColor: onInk.accentText,
  },
  word: {color: onInk.ground},
});
