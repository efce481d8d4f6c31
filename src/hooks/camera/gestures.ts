import type {
  PanGestureConfig,
  PinchGestureConfig,
  TapGestureConfig,
} from 'react-native-gesture-handler';
import type {SharedValue} from 'react-native-reanimated';
import {scheduleOnRN} from 'react-native-worklets';

/** A finger that moves less is tapping, so the two gestures never both apply. */
const TAP_SLOP = 12;

const SWIPE_DISTANCE = 48;

/** A flick counts for as far as it would coast in this time. */
const COAST_SECONDS = 0.1;

export function swipeGesture(
  pull: SharedValue<number>,
  onSwipe: (steps: number) => void,
): PanGestureConfig {
  return {
    maxPointers: 1,
    activeOffsetX: [-TAP_SLOP, TAP_SLOP],
    failOffsetY: [-2 * TAP_SLOP, 2 * TAP_SLOP],
    onUpdate: ({translationX}) => {
      'worklet';
      pull.set(translationX);
    },
    onDeactivate: ({translationX, velocityX, canceled}) => {
      'worklet';
      const reach = translationX + velocityX * COAST_SECONDS;
      const side = Math.sign(translationX);
      pull.set(0);
      if (!canceled && reach * side >= SWIPE_DISTANCE) {
        scheduleOnRN(onSwipe, -side);
      }
    },
  };
}

export function zoomGesture(
  onZoom: (scale: number) => void,
): PinchGestureConfig {
  return {
    onUpdate: ({scaleChange}) => {
      'worklet';
      scheduleOnRN(onZoom, scaleChange);
    },
  };
}

export function focusGesture(
  onTap: (x: number, y: number) => void,
): TapGestureConfig {
  return {
    maxDistance: TAP_SLOP,
    onActivate: ({x, y}) => {
      'worklet';
      scheduleOnRN(onTap, x, y);
    },
  };
}

export function pullDownGesture(
  pull: SharedValue<number>,
  onPulledAway: () => void,
): PanGestureConfig {
  return {
    activeOffsetY: TAP_SLOP,
    onUpdate: ({translationY}) => {
      'worklet';
      pull.set(Math.max(0, translationY));
    },
    onDeactivate: ({translationY, velocityY, canceled}) => {
      'worklet';
      const reach = translationY + velocityY * COAST_SECONDS;
      if (!canceled && reach >= 2 * SWIPE_DISTANCE) {
        scheduleOnRN(onPulledAway);
      } else {
        pull.set(0);
      }
    },
  };
}
