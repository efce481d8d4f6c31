import {useCallback, useMemo, useState} from 'react';
import {AccessibilityInfo, StyleSheet, View} from 'react-native';
import {
  GestureDetector,
  useCompetingGestures,
  usePanGesture,
  usePinchGesture,
  useTapGesture,
} from 'react-native-gesture-handler';
import type {SharedValue} from 'react-native-reanimated';
import type {Lens} from '../../capture/lens';
import type {Size} from '../../glitchEngine/geometry';
import {
  focusGesture,
  swipeGesture,
  zoomGesture,
} from '../../hooks/camera/gestures';
import {onInk, radius, scrim} from '../../theme/tokens';
import {AppText} from '../common/AppText';
import {overPicture} from './chrome';
import {Passing} from './Passing';

const RING = 60;
const STAY_MS = 1000;

/** A screen reader takes the pinch for itself, so it is offered these. */
const ZOOM_ACTIONS = [
  {name: 'zoomIn', label: 'Zoom in'},
  {name: 'zoomOut', label: 'Zoom out'},
];
const ZOOM_STEP = 1.5;

interface TouchLayerProps {
  lens: Lens;
  size: Size;
  /** How far a swipe has pulled sideways. */
  pull: SharedValue<number>;
  onSwipe(steps: number): void;
}

/** Lies over the picture: swipe for a style, pinch to zoom, tap to focus. */
export function TouchLayer({lens, size, pull, onSwipe}: TouchLayerProps) {
  const [zoom, setZoom] = useState({count: 0, text: ''});
  const [focus, setFocus] = useState({count: 0, left: 0, top: 0});

  const zoomBy = useCallback(
    (scale: number) => {
      const text = `${lens.zoomBy(scale).toFixed(1)}×`;
      setZoom(({count}) => ({count: count + 1, text}));
      return text;
    },
    [lens],
  );

  function focusAt(left: number, top: number): void {
    if (lens.focusAt({x: left / size.width, y: top / size.height})) {
      setFocus(({count}) => ({count: count + 1, left, top}));
    }
  }

  // The read-out renders during a pinch, which must not set the pinch up anew.
  const gesture = useCompetingGestures(
    usePinchGesture(useMemo(() => zoomGesture(zoomBy), [zoomBy])),
    usePanGesture(swipeGesture(pull, onSwipe)),
    useTapGesture(focusGesture(focusAt)),
  );

  return (
    <View style={StyleSheet.absoluteFill}>
      <GestureDetector gesture={gesture}>
        <View
          accessible
          role="img"
          aria-label="Viewfinder"
          accessibilityActions={ZOOM_ACTIONS}
          onAccessibilityAction={({nativeEvent: {actionName}}) =>
            AccessibilityInfo.announceForAccessibility(
              zoomBy(actionName === 'zoomIn' ? ZOOM_STEP : 1 / ZOOM_STEP),
            )
          }
          style={size}
        />
      </GestureDetector>
      <Passing
        count={focus.count}
        stayMs={STAY_MS}
        fromScale={1.4}
        style={[styles.ring, {left: focus.left, top: focus.top}]}
      />
      <Passing count={zoom.count} stayMs={STAY_MS} style={overPicture.pill}>
        <AppText variant="number">{zoom.text}</AppText>
      </Passing>
    </View>
  );
}

const styles = StyleSheet.create({
  ring: {
    position: 'absolute',
    width: RING,
    height: RING,
    margin: -RING / 2,
    borderRadius: radius.pill,
    borderWidth: 2,
    borderColor: onInk.accentText,
    boxShadow: `0 0 0 1px ${scrim}`,
    pointerEvents: 'none',
  },
});
