import {withDisposal} from '../../src/glitchEngine/disposal';
import {createViewfinder} from '../../src/glitchEngine/viewfinder';
import {makeRecipe, readRgba, testGpu} from '../support/pixels';

export const UPRIGHT = {turns: 0, mirrored: false};

export const takePixels = image => withDisposal(own => readRgba(own(image)));

const threads = {
  createCell(initial) {
    let value = initial;
    return {getBlocking: () => value, setBlocking: next => (value = next)};
  },
};

/** A running viewfinder. With a `runtime`, its frames are drawn as on a phone. */
export function openViewfinder({runtime, gpu = testGpu, ...listener} = {}) {
  const rig = {
    view: {recipe: makeRecipe(), hold: 0},
    pictures: [],
    scenes: [],
    faults: [],
  };
  const viewfinder = createViewfinder(
    {threads, gpu},
    {
      nextView: () => rig.view,
      onPicture: picture => rig.pictures.push(takePixels(picture)),
      onScene: rgba => rig.scenes.push(rgba),
      onFault: message => rig.faults.push(message),
      ...listener,
    },
  );
  const onFrame = runtime?.adopt(viewfinder.onFrame) ?? viewfinder.onFrame;
  viewfinder.restart();
  return Object.assign(rig, {
    viewfinder,
    onFrame,
    async show(image, {afterMs = 100, orientation = UPRIGHT} = {}) {
      jest.advanceTimersByTime(afterMs);
      onFrame({image, orientation});
      await Promise.resolve();
    },
  });
}

beforeEach(() => jest.useFakeTimers({doNotFake: ['queueMicrotask']}));
