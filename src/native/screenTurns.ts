import {Platform} from 'react-native';
import {VisionCamera, type CameraOrientation} from 'react-native-vision-camera';

// By clockwise quarter turns. The library's left and right differ by platform.
const NAMES: CameraOrientation[] =
  Platform.OS === 'ios'
    ? ['up', 'right', 'down', 'left']
    : ['up', 'left', 'down', 'right'];

export function nameOfTurns(turns: number): CameraOrientation {
  return NAMES[turns % 4];
}

/**
 * How far clockwise the hardware is turned when the app stands upright: not at
 * all, except on Android tablets that are built as landscape devices.
 */
export function screenTurns(): number {
  if (Platform.OS === 'ios') {
    return 0;
  }
  const screen = VisionCamera.createOrientationManager('interface');
  return NAMES.indexOf(screen.currentOrientation ?? 'up');
}
