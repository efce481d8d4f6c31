import {bootPhone, pass} from './doubles/phone';

/** Android's usual mountings, a sensor fitted upside down, and a landscape tablet. */
const HARDWARE = {
  'an Android phone': {os: 'android'},
  'an iPhone': {os: 'ios'},
  'a phone with reversed sensors': {os: 'android', mounted: [3, 1]},
  'a landscape tablet': {os: 'android', mounted: [0, 0], turned: 1},
};

const CASES = Object.keys(HARDWARE).flatMap(name =>
  ['back', 'front'].flatMap(facing =>
    (HARDWARE[name].mounted ? [1] : [0, 1, 2, 3]).map(hold => [
      name,
      facing,
      hold,
    ]),
  ),
);

const BALL = {u: 0.25, v: 0.3};

/** Red grows to the lens's right and green downwards, so a colour tells its place. */
const sceneWithBallAt = ballU => (u, v) =>
  Math.hypot(u - ballU, v - BALL.v) < 0.08
    ? [255, 255, 255]
    : [255 * u, 255 * v, 40];

/** The back lens looks east. Gives a vector of the world along the hardware's axes. */
function felt({north, up}, held) {
  let [x, y] = [-north, up];
  for (let turn = 0; turn < held; turn++) {
    [x, y] = [-y, x];
  }
  return [x, y, 0];
}

function middleOfTrail(trail, rgba) {
  const sums = {u: 0, v: 0, weight: 0};
  for (let at = 0; at < rgba.length / 4; at++) {
    const weight = rgba[at * 4 + 3];
    sums.u += (weight * (at % trail.width())) / trail.width();
    sums.v += (weight * Math.floor(at / trail.width())) / trail.height();
    sums.weight += weight;
  }
  return {u: sums.u / sums.weight, v: sums.v / sums.weight};
}

async function shoot(name, facing, hold) {
  const {os, mounted, turned = 0} = HARDWARE[name];
  const {device, camera, motion} = bootPhone(os);
  const {createCameraSession} = require('../../src/capture/cameraSession');
  if (mounted) {
    [camera.lenses.back.mounted, camera.lenses.front.mounted] = mounted;
  }
  camera.display = turned ? 'left' : 'up';
  camera.held = hold + turned;

  const seen = {device, camera};
  const look = {styleId: 'ripple', strength: 'normal'};
  const preferences = () => ({look, sensorResponse: 'normal'});
  const session = createCameraSession(device, preferences, {
    onPicture: picture => (seen.picture = picture),
    onShot: capture => (seen.capture = capture),
  });
  session.visit();
  session.lens.run({facing, largestStills: false});
  await pass();
  motion.feel('Accelerometer', felt({north: 0, up: 9.81}, camera.held));
  motion.feel('Magnetometer', felt({north: 20, up: -40}, camera.held));
  for (const ballU of [-0.1, -0.1, 0.1]) {
    camera.scene = sceneWithBallAt(BALL.u + ballU);
    camera.emitFrame();
    await pass(100);
  }
  session.shutter.fire('tap');
  await pass();
  return seen;
}

test.each(CASES)(
  'picture, trail, heading and focus agree on %s, %s lens, hold %i',
  async (name, facing, hold) => {
    const {device, camera, picture, capture} = await shoot(name, facing, hold);
    const {Skia} = require('@shopify/react-native-skia');
    const {drawGlitch} = require('../../src/glitchEngine/drawGlitch');
    const {turnCanvas} = require('../../src/glitchEngine/geometry');
    const {renderImage} = require('../../src/glitchEngine/surfaces');
    const {meanDifference, readRgba} = require('../support/pixels');
    const {expose, turnsOnSensor} = require('./doubles/optics');
    const differ = (a, b) => meanDifference(readRgba(a), readRgba(b));
    const colourAt = (image, {x, y}) => {
      const row = Math.floor(y * image.height()) * image.width();
      const at = 4 * (row + Math.floor(x * image.width()));
      return readRgba(image).slice(at, at + 4);
    };
    const mirrored = facing === 'front';
    const {trail, recipe, cues} = capture;

    const data = await device.tempFiles.read(capture.originalUri);
    const photo = Skia.Image.MakeImageFromEncoded(data);
    const size = hold % 2 ? [96, 72] : [72, 96];
    expect([photo.width(), photo.height()]).toEqual(size);
    const upright = expose(camera.scene, size, 0, mirrored);
    expect(differ(photo, upright)).toBeLessThan(2);

    const screen = {width: 72, height: 96};
    const photoOnScreen = renderImage(device.gpu, screen, canvas => {
      turnCanvas(canvas, screen, -hold);
      drawGlitch(canvas, device.gpu, {photo, trail}, recipe);
    });
    expect(differ(picture, photoOnScreen)).toBeLessThan(4);

    const middle = middleOfTrail(trail, readRgba(trail));
    expect(middle.u).toBeCloseTo(mirrored ? 1 - BALL.u : BALL.u, 1);
    expect(middle.v).toBeCloseTo(BALL.v, 1);

    expect(cues.headingDeg).toBeCloseTo(mirrored ? 270 : 90);

    const tap = {x: 0.83, y: 0.61};
    device.camera.focusAt(tap);
    const turnsOnScreen = mirrored ? hold : -hold;
    const shown = expose(camera.scene, [72, 96], turnsOnScreen, mirrored);
    const turns = turnsOnSensor(camera.lenses[facing], camera.held);
    const onSensor = expose(camera.scene, [96, 72], turns);
    expect(colourAt(onSensor, camera.focus)).toEqual(colourAt(shown, tap));
  },
);
