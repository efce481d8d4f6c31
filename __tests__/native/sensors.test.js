import {bootPhone, pass, PLATFORMS} from './doubles/phone';

describe.each(PLATFORMS)('the sensors on %s', os => {
  let device, motion, listener;

  function feelAll() {
    motion.feel('Gyroscope', [0.1, 0.2, 0.3]);
    motion.feel('Accelerometer', [0, 0, 9.81]);
    motion.feel('Magnetometer', [5, 20, -40]);
  }

  beforeEach(() => {
    ({device, motion} = bootPhone(os));
    listener = {
      onRotation: jest.fn(),
      onAcceleration: jest.fn(),
      onMagneticField: jest.fn(),
    };
  });

  test('report in the same units on both platforms', async () => {
    device.sensors.listen(listener);
    await pass();
    feelAll();
    expect(listener.onRotation).toHaveBeenCalledWith({x: 0.1, y: 0.2, z: 0.3});
    expect(listener.onAcceleration).toHaveBeenCalledWith({x: 0, y: 0, z: 9.81});
    expect(listener.onMagneticField).toHaveBeenCalledWith({
      x: 5,
      y: 20,
      z: -40,
    });
  });

  test('start at rates that need no permission', async () => {
    device.sensors.listen(listener);
    await pass();
    expect(Object.keys(motion.running)).toHaveLength(3);
    expect(Math.min(...Object.values(motion.running))).toBeGreaterThan(5);
  });

  test('an absent one never reports, and the others do', async () => {
    motion.absent = ['Gyroscope', 'Magnetometer'];
    device.sensors.listen(listener);
    await pass();
    feelAll();
    expect(listener.onRotation).not.toHaveBeenCalled();
    expect(listener.onAcceleration).toHaveBeenCalledTimes(1);
  });

  test('stop, even before they have started', async () => {
    device.sensors.listen(listener)();
    await pass();
    expect(motion.running).toEqual({});

    device.sensors.listen(listener)();
    const stop = device.sensors.listen(listener);
    await pass();
    feelAll();
    stop();
    feelAll();
    expect(listener.onRotation).toHaveBeenCalledTimes(1);
    expect(motion.running).toEqual({});
  });
});
