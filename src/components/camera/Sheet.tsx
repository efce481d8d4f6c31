import {useCallback, useEffect, useState, type ReactNode} from 'react';
import {Modal, Pressable, StyleSheet, View} from 'react-native';
import {
  GestureDetector,
  GestureHandlerRootView,
  usePanGesture,
} from 'react-native-gesture-handler';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {pullDownGesture} from '../../hooks/camera/gestures';
import {
  maxContentWidth,
  motion,
  onInk,
  radius,
  scrim,
  space,
} from '../../theme/tokens';
import {AppText} from '../common/AppText';
import {RoundButton} from '../common/RoundButton';
import {MAX_TEXT_SCALE} from './chrome';

const RISE = {duration: motion.settleMs, easing: Easing.out(Easing.cubic)};
const SINK = {duration: motion.quickMs};

interface SheetProps {
  title: string;
  /** Called when it has slid away. */
  onClosed(): void;
  children(closeAfter: (choose: () => void) => void): ReactNode;
}

/**
 * The window itself isn't animated. That way it can go at once when auto shot
 * fires under it, and iOS shows no modal while another is still leaving.
 */
export function Sheet({title, onClosed, children}: SheetProps) {
  const insets = useSafeAreaInsets();
  const [closing, setClosing] = useState(false);
  const close = useCallback(() => setClosing(true), []);
  const risen = useSharedValue(0);
  const pull = useSharedValue(0);
  const pullDown = usePanGesture(pullDownGesture(pull, close));

  useEffect(() => {
    risen.set(closing ? withTiming(0, SINK) : withTiming(1, RISE));
    // The empty window stays a moment, or a double tap would reach the dock.
    const timer = closing
      ? setTimeout(onClosed, motion.doubleTapMs)
      : undefined;
    return () => clearTimeout(timer);
  }, [closing, risen, onClosed]);

  function closeAfter(choose: () => void): void {
    if (!closing) {
      choose();
      close();
    }
  }

  const dimming = useAnimatedStyle(() => ({opacity: risen.get()}));
  const sliding = useAnimatedStyle(() => ({
    transform: [
      {translateY: `${100 * (1 - risen.get())}%` as const},
      {translateY: pull.get() || withTiming(0, SINK)},
    ],
  }));

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={close}
    >
      <GestureHandlerRootView
        style={[styles.window, {paddingTop: insets.top + space.l}]}
      >
        <Animated.View style={[styles.scrim, dimming]}>
          <Pressable
            accessible={false}
            tabIndex={-1}
            onPress={close}
            style={StyleSheet.absoluteFill}
          />
        </Animated.View>
        <Animated.View
          onAccessibilityEscape={close}
          style={[styles.sheet, {paddingBottom: insets.bottom}, sliding]}
        >
          <GestureDetector gesture={pullDown}>
            <View collapsable={false}>
              <View style={styles.grip} />
              <View style={styles.head}>
                <AppText
                  role="heading"
                  variant="title"
                  maxFontSizeMultiplier={MAX_TEXT_SCALE}
                >
                  {title}
                </AppText>
                <RoundButton
                  icon="close"
                  label="Close"
                  onPress={close}
                  style={styles.close}
                />
              </View>
            </View>
          </GestureDetector>
          {children(closeAfter)}
        </Animated.View>
      </GestureHandlerRootView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  window: {flex: 1, justifyContent: 'flex-end', overflow: 'hidden'},
  scrim: {position: 'absolute', inset: 0, backgroundColor: scrim},
  sheet: {
    flexShrink: 1,
    alignSelf: 'center',
    width: '100%',
    maxWidth: maxContentWidth,
    borderTopLeftRadius: radius.banner,
    borderTopRightRadius: radius.banner,
    backgroundColor: onInk.raised,
  },
  grip: {
    alignSelf: 'center',
    width: 36,
    height: 4,
    marginTop: space.s,
    borderRadius: radius.pill,
    backgroundColor: onInk.outline,
  },
  head: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingLeft: space.l,
    paddingRight: space.s,
  },
  close: {borderWidth: 0},
});
