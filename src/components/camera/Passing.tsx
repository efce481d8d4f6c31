import {useEffect, useState, type ReactNode} from 'react';
import type {StyleProp, ViewStyle} from 'react-native';
import Animated, {
  ReduceMotion,
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withTiming,
} from 'react-native-reanimated';
import {motion} from '../../theme/tokens';

interface PassingProps {
  /** Starts at 0. It shows each time this rises. */
  count: number;
  stayMs: number;
  /** It lands from this size. */
  fromScale?: number;
  style: StyleProp<ViewStyle>;
  children?: ReactNode;
}

/** Shows, stays a moment and fades away. */
export function Passing({
  count,
  stayMs,
  fromScale = 1,
  style,
  children,
}: PassingProps) {
  const [passed, setPassed] = useState(0);
  const opacity = useSharedValue(0);
  const scale = useSharedValue(1);

  useEffect(() => {
    if (count === 0) {
      return undefined;
    }
    const fade = withTiming(0, {duration: motion.settleMs});
    opacity.set(1);
    opacity.set(withDelay(stayMs, fade, ReduceMotion.Never));
    scale.set(fromScale);
    scale.set(withTiming(1, {duration: motion.quickMs}));
    const timer = setTimeout(() => setPassed(count), stayMs + motion.settleMs);
    return () => clearTimeout(timer);
  }, [count, stayMs, fromScale, opacity, scale]);

  const fading = useAnimatedStyle(() => ({
    opacity: opacity.get(),
    transform: [{scale: scale.get()}],
  }));
  return count === passed ? null : (
    <Animated.View style={[style, fading]}>{children}</Animated.View>
  );
}
