import {DeviceEventEmitter, NativeModules} from 'react-native';
import {eventSource} from './eventSource';

const SENSORS = ['Gyroscope', 'Accelerometer', 'Magnetometer'];

/** After react-native-sensors' native modules. Its own JS, as patched, runs on this. */
export function createMotionDouble(os) {
  const motion = {
    absent: [],
    /** The interval that each running sensor was started with. */
    running: {},
    /** Takes Android's units, which are the app's. */
    feel(sensor, [x, y, z]) {
      const unit = os === 'ios' && sensor === 'Accelerometer' ? -9.81 : 1;
      if (sensor in motion.running) {
        const sample = {x: x / unit, y: y / unit, z: z / unit, timestamp: 0};
        DeviceEventEmitter.emit(`RNSensors${sensor}`, sample);
      }
    },
  };
  for (const sensor of SENSORS) {
    let interval = 0;
    NativeModules[`RNSensors${sensor}`] = {
      ...eventSource(),
      async isAvailable() {
        if (motion.absent.includes(sensor)) {
          throw new Error(`No ${sensor} found`);
        }
      },
      setUpdateInterval: milliseconds => (interval = milliseconds),
      startUpdates: () => (motion.running[sensor] = interval),
      stopUpdates: () => delete motion.running[sensor],
    };
  }
  return motion;
}
