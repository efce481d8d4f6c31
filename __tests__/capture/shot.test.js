import {photoId} from '../../src/glitchEngine/signature';
import {makeImage, readRgba} from '../support/pixels';
import {tone} from '../support/signals';
import {openSession, pass, wall} from './openSession';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

const walker = at =>
  makeImage(48, 64, x => Array(3).fill(Math.abs(x - at) < 5 ? 240 : 30));

async function stir(rig) {
  await rig.hear(tone(-60), 500);
  await rig.hear(tone(-30), 300);
  await rig.see(wall(51), wall(51));
}

test('a shot takes what the viewfinder shows, and then a new seed is drawn', async () => {
  const rig = await openSession({look: {styleId: 'tape', strength: 'strong'}});
  await stir(rig);
  const shown = rig.order().recipe;
  expect(shown).toMatchObject({styleId: 'tape', strength: 'strong'});
  expect(shown.clock).toBeGreaterThan(0);

  rig.slowStills(1000);
  const triggeredAt = new Date();
  await rig.shoot();
  await rig.see(wall(255), wall(255));
  await pass(1000);

  const [shot] = rig.shots;
  expect(shot.recipe).toEqual(shown);
  expect(shot.id).toBe(photoId(shown.seed, triggeredAt));
  expect(rig.device.tempFiles.list()).toEqual([shot.originalUri]);
  expect(rig.order().recipe.seed).not.toBe(shown.seed);
});

test("a shot's trail is its own, and outlives the viewfinder's", async () => {
  const rig = await openSession();
  await rig.see(walker(8), walker(18), walker(28));
  const {trail} = await rig.shoot();
  const atTrigger = readRgba(trail);
  expect(atTrigger.some(value => value > 0)).toBe(true);

  await rig.see(walker(38));
  rig.leave();
  expect(readRgba(trail)).toEqual(atTrigger);
});

test('viewfinder and still both follow how the phone is held', async () => {
  const rig = await openSession();
  rig.device.sensors.emit('onAcceleration', {x: 9.81, y: 0, z: 0});
  await rig.see(wall(90));
  await rig.shoot();
  expect(rig.order().hold).toBe(3);
  expect(rig.device.camera.takeStill).toHaveBeenCalledWith(3);
});

test('reduce-motion stills the clock, and the picture still answers the room', async () => {
  const rig = await openSession({reduceMotion: true});
  await stir(rig);
  expect(rig.order().recipe.clock).toBe(0);
  expect(rig.order().recipe.controls.noise).toBeGreaterThan(0.4);
});

test('two triggers at once make one shot', async () => {
  const rig = await openSession();
  rig.shutter.fire('volume');
  await rig.shoot('tap');
  await rig.shoot('tap');
  expect(rig.shots.map(shot => shot.trigger)).toEqual(['volume']);
  expect(rig.device.tempFiles.list()).toHaveLength(1);
});

test('a press while the camera restarts fires when it is ready, in its light', async () => {
  const rig = await openSession();
  await rig.see(wall(255));
  rig.slowStills(300);
  rig.startLens({facing: 'front', largestStills: true});
  rig.shutter.fire('tap');
  expect(rig.status()).toBe('starting');

  await rig.see(wall(51));
  await pass(300);
  expect(rig.shots).toMatchObject([{largestStill: true}]);
  expect(rig.shots[0].recipe.controls.light).toBeCloseTo(0.2, 2);
});

test('a phone that gives no frames reads the light from the still', async () => {
  const rig = await openSession();
  rig.device.camera.emitStatus('stillsOnly');
  rig.device.camera.scene = wall(26);
  expect((await rig.shoot()).recipe.controls.light).toBeCloseTo(0.1, 2);
});

test.each([
  ['back', 0],
  ['front', 180],
])('heading follows the %s lens', async (facing, headingDeg) => {
  const rig = await openSession();
  rig.device.sensors.emit('onAcceleration', {x: 0, y: 9.81, z: 0});
  rig.device.sensors.emit('onMagneticField', {x: 0, y: -44, z: -20});
  rig.startLens({facing});
  expect((await rig.shoot()).cues.headingDeg).toBe(headingDeg);
});

describe('a burst', () => {
  async function askedAt(rig) {
    const start = performance.now();
    const times = [];
    rig.shutter.store.subscribe(
      ({still}) => still && times.push(performance.now() - start),
    );
    await rig.shoot('burst');
    rig.preferences.look = {styleId: 'bleed', strength: 'subtle'};
    await pass(2000);
    return times;
  }

  test('is four stills 150 ms apart, each with its own seed, in one look', async () => {
    const rig = await openSession();
    expect(await askedAt(rig)).toEqual([0, 150, 300, 450]);
    const [captures] = rig.bursts;
    const distinct = pick => [...new Set(captures.map(pick))];
    expect(distinct(({id}) => id)).toHaveLength(4);
    expect(distinct(({recipe}) => recipe.seed)).toHaveLength(4);
    expect(distinct(({recipe}) => recipe.styleId)).toEqual(['static']);
    expect(distinct(({recipe}) => recipe.strength)).toEqual(['normal']);
    expect(distinct(({originalUri}) => originalUri)).toEqual(
      rig.device.tempFiles.list(),
    );
  });

  test('is delayed by a slow camera, which drops none', async () => {
    const rig = await openSession();
    rig.slowStills(400);
    expect(await askedAt(rig)).toEqual([0, 400, 800, 1200]);
    expect(rig.bursts[0]).toHaveLength(4);
  });
});

test('the zoom outlasts a visit to Review, but not a switch of camera', async () => {
  const rig = await openSession();
  const {zoomTo} = rig.device.camera;
  expect([20, 0.25].map(rig.lens.zoomBy)).toEqual([8, 2]);
  rig.leave();
  zoomTo.mockClear();
  await rig.enter();
  expect(zoomTo).toHaveBeenLastCalledWith(2);

  rig.startLens({facing: 'front'});
  await pass();
  expect(zoomTo).toHaveBeenLastCalledWith(1);
});

test('a press straight after Review waits for the first sound and hold', async () => {
  const rig = await openSession();
  rig.leave();
  await rig.enter(0);
  rig.shutter.fire('tap');
  await rig.hear(tone(-50));
  rig.device.sensors.emit('onAcceleration', {x: -9.81, y: 0, z: 0});
  await pass(300);
  expect(rig.device.camera.takeStill.mock.calls).toEqual([[1]]);
  expect(rig.shots[0].recipe.controls.micAvailable).toBe(true);
});
