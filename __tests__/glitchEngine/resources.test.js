import {Skia} from '@shopify/react-native-skia';
import {seeded} from '../../src/glitchEngine/drive';
import {STYLE_IDS} from '../../src/glitchEngine/styleIds';
import {makePhoto, makeRecipe, testGpu} from '../support/pixels';
import {openViewfinder} from './rig';

const frame = makePhoto(6, 8);
const surface = testGpu.makeSurface(1, 1);
const effect = Skia.RuntimeEffect.Make(
  'half4 main(float2 p) { return half4(1); }',
);
const classOf = Object.getPrototypeOf;

// Shading on the CPU would take an hour, and allocates nothing.
classOf(surface.getCanvas()).drawPaint = () => {};

test('a slow phone gets a smaller viewfinder, and a recovered one gets it back', async () => {
  let [costMs, width] = [0, 0];
  const large = makePhoto(768, 1024);
  const slowly = Object.assign(Object.create(large), {
    width() {
      jest.advanceTimersByTime(costMs);
      costMs = 0;
      return large.width();
    },
  });
  const rig = openViewfinder({
    onPicture(picture) {
      width = picture.width();
      picture.dispose();
    },
  });
  const widthAfter = async (frames, eachMs) => {
    for (let shown = 0; shown < frames; shown++) {
      costMs = eachMs;
      await rig.show(slowly, {afterMs: 1});
    }
    return width;
  };
  await widthAfter(1, 900);
  expect(await widthAfter(30, 25)).toBe(720);
  expect(await widthAfter(60, 45)).toBe(480);
  expect(await widthAfter(30, 20)).toBe(480);
  expect(await widthAfter(45, 8)).toBe(720);
});

test('10,000 frames, failures among them, leave nothing alive and build each shader once', async () => {
  const liveObjects = new Set();
  let allocationCount = 0;
  let failureProbability = 0.003;
  const trackAllocations = (owner, methodName) => {
    const allocateObject = owner[methodName];
    owner[methodName] = function (...args) {
      if (seeded(1, allocationCount++) < failureProbability) {
        throw new Error('Out of memory');
      }
      const object = allocateObject.apply(this, args);
      const disposeObject = object.dispose.bind(object);
      object.dispose = () => {
        liveObjects.delete(object);
        disposeObject();
      };
      liveObjects.add(object);
      return object;
    };
  };
  const gpu = {...testGpu};
  trackAllocations(gpu, 'makeSurface');
  trackAllocations(Skia, 'Paint');
  trackAllocations(Skia, 'Matrix');
  trackAllocations(Skia.Shader, 'MakeColor');
  trackAllocations(classOf(frame), 'makeShaderOptions');
  trackAllocations(classOf(frame), 'makeNonTextureImage');
  trackAllocations(classOf(surface), 'makeImageSnapshot');
  trackAllocations(classOf(effect), 'makeShaderWithChildren');
  const compile = jest.spyOn(Skia.RuntimeEffect, 'Make');

  const rig = openViewfinder({
    gpu,
    onPicture: picture => picture.dispose(),
    onScene() {},
  });
  let peakObjectCount = 0;
  for (let shown = 0; shown < 10000; shown++) {
    const styleId = STYLE_IDS[Math.floor(shown / 200) % STYLE_IDS.length];
    rig.view = {
      recipe: makeRecipe({styleId}),
      hold: Math.floor(shown / 450) % 4,
    };
    await rig.show(frame, {
      afterMs: 33,
      orientation: {turns: 2, mirrored: false},
    });
    peakObjectCount = Math.max(peakObjectCount, liveObjects.size);
  }
  // The frame thread drops its history on the first frame after a restart.
  failureProbability = 1;
  rig.viewfinder.restart();
  await rig.show(frame);

  expect(rig.faults.length).toBeGreaterThan(100);
  expect(peakObjectCount).toBeLessThan(40);
  const liveTypeNames = [...liveObjects].map(object => object.__typename__);
  expect(new Set(liveTypeNames)).toEqual(new Set(['Surface']));
  const sources = compile.mock.calls.flat();
  expect(new Set(sources).size).toBe(sources.length);
});
