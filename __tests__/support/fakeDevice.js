import {ImageFormat} from '@shopify/react-native-skia';
import {View} from 'react-native';
import {
  createFakeGallery,
  createFakeShareSheet,
  createFakeStorage,
  createFakeTempFiles,
} from './fakeFiles';
import {makePhoto, testGpu} from './pixels';

function createSource() {
  const listeners = new Set();
  return {
    listen(listener) {
      listeners.add(listener);
      return () => {
        listeners.delete(listener);
      };
    },
    isOn: () => listeners.size > 0,
    /** Calls a method of every listener, as in `emit('onRotation', rate)`. */
    emit: (event, ...values) =>
      [...listeners].forEach(listener => listener[event](...values)),
  };
}

function createCamera(tempFiles) {
  const {listen, isOn, emit} = createSource();
  const camera = {
    isOn,
    setup: null,
    emitFrame: (image, orientation = {turns: 0, mirrored: false}) =>
      emit('onFrame', {image, orientation}),
    emitStatus: status => emit('onStatus', status),
    listFacings: jest.fn(async () => ['back', 'front']),
    start(setup, listener) {
      const stop = listen(listener);
      let started = true;
      camera.setup = setup;
      Promise.resolve().then(() => started && listener.onStatus('running'));
      return () => {
        started = false;
        stop();
      };
    },
    /** The image that stills show. */
    scene: makePhoto(),
    takeStill: jest.fn(() =>
      tempFiles.write(
        'still.jpg',
        camera.scene.encodeToBase64(ImageFormat.JPEG, 95),
      ),
    ),
    zoomTo: jest.fn(factor => Math.min(Math.max(factor, 1), 8)),
    focusAt: jest.fn(),
    PlainPreview: () => <View testID="plain-preview" />,
  };
  return camera;
}

function createMicrophone() {
  const source = createSource();
  return {
    ...source,
    emitSound: (samples, sampleRate = samples.length * 20) =>
      source.emit('onFrame', {samples, sampleRate, heardAt: performance.now()}),
  };
}

function createVolumeKeys() {
  const {listen, isOn, emit} = createSource();
  return {
    isOn,
    listen: onPress => listen({onPress}),
    press: () => emit('onPress'),
  };
}

function createScreen() {
  const {listen, isOn} = createSource();
  return {isAwake: isOn, keepAwake: () => listen({})};
}

/** `standing` is what a check finds, and `replies` what the user will answer. */
function createPermissions(standing, replies) {
  return {
    standing,
    replies,
    check: jest.fn(async kind => standing[kind]),
    request: jest.fn(async kind => {
      if (standing[kind] === 'denied') {
        standing[kind] = replies[kind];
      }
      return standing[kind];
    }),
    openSystemSettings: jest.fn(async () => {}),
  };
}

const all = answer => ({camera: answer, microphone: answer, gallery: answer});

/**
 * A scriptable `Device` over real Skia. Unless it is a `firstLaunch`, the gate
 * has been passed and all access granted.
 */
export function createFakeDevice({
  firstLaunch = false,
  settings,
  exportPrefs,
  permissions,
  replies,
} = {}) {
  const tempFiles = createFakeTempFiles();
  const played = [];
  const stored = {
    Settings: JSON.stringify({
      onboardingDone: true,
      ...settings,
      schemaVersion: 1,
    }),
    ExportPrefs: JSON.stringify({...exportPrefs, schemaVersion: 1}),
  };
  let draws = 0;
  return {
    camera: createCamera(tempFiles),
    microphone: createMicrophone(),
    sensors: createSource(),
    permissions: createPermissions(
      {...all(firstLaunch ? 'denied' : 'granted'), ...permissions},
      {...all('granted'), ...replies},
    ),
    tempFiles,
    gallery: createFakeGallery(tempFiles),
    shareSheet: createFakeShareSheet(tempFiles),
    storage: createFakeStorage(firstLaunch ? {} : stored),
    volumeKeys: createVolumeKeys(),
    haptics: {played, play: cue => played.push(cue)},
    screen: createScreen(),
    threads: {
      createCell: value => ({
        getBlocking: () => value,
        setBlocking(next) {
          value = next;
        },
      }),
      run: async (lane, job, ...args) => job(...args),
    },
    gpu: testGpu,
    randomBits: () => (++draws * 2654435761) % 2 ** 32,
  };
}
