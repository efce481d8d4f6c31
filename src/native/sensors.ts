import {Platform} from 'react-native';
import streams, {setUpdateIntervalForType} from 'react-native-sensors';
import type {SensorSource, Vector} from '../device/sensors';
import {screenTurns} from './screenTurns';

// Android drops a sample that comes early, so a gap can be twice as long.
const INTERVALS_MS = {gyroscope: 40, accelerometer: 80, magnetometer: 80};

/** iOS gives the pull of gravity in g, Android the push against it in m/s². */
const ACCELERATION_SCALE = Platform.OS === 'ios' ? -9.81 : 1;

function follow(
  type: keyof typeof INTERVALS_MS,
  onSample: (sample: Vector) => void,
  scale = 1,
) {
  const turns = screenTurns();
  // Android's default interval is 0, which needs a permission of its own.
  setUpdateIntervalForType(type, INTERVALS_MS[type]);
  return streams[type].subscribe({
    next({x, y, z}) {
      for (let turn = 0; turn < turns; turn++) {
        [x, y] = [y, -x];
      }
      onSample({x: x * scale, y: y * scale, z: z * scale});
    },
    // The phone has no such sensor.
    error() {},
  });
}

export const sensors: SensorSource = {
  listen(listener) {
    const subscriptions = [
      follow('gyroscope', rate => listener.onRotation(rate)),
      follow('magnetometer', field => listener.onMagneticField(field)),
      follow(
        'accelerometer',
        push => listener.onAcceleration(push),
        ACCELERATION_SCALE,
      ),
    ];
    return () => subscriptions.forEach(each => each.unsubscribe());
  },
};
