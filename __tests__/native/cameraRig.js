import {bootPhone, pass} from './doubles/phone';

const BACK = {facing: 'back', largestStills: false};

/** The real camera adapter, with a frame worklet that only counts. */
export function createCameraRig(os) {
  const phone = bootPhone(os);
  const {camera} = phone;
  const seen = phone.device.threads.createCell({count: 0});
  const statuses = [];
  camera.isBlank = true;

  function start(setup) {
    const onFrame = () => {
      'worklet';
      const {count, fails} = seen.getBlocking();
      seen.setBlocking({count: count + 1});
      if (fails) {
        throw new Error('The drawing failed');
      }
    };
    const onStatus = status => statuses.push(status);
    return phone.device.camera.start({...BACK, ...setup}, {onFrame, onStatus});
  }

  async function stream(frames = 1, fault = undefined) {
    await pass();
    for (let frame = 0; frame < frames; frame++) {
      camera.emitFrame(fault);
    }
    await pass();
  }

  async function run(setup) {
    const stop = start(setup);
    await stream();
    return stop;
  }

  return {
    phone,
    camera,
    source: phone.device.camera,
    seen,
    statuses,
    start,
    stream,
    run,
  };
}
