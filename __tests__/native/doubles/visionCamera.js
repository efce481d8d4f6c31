import {Skia} from '@shopify/react-native-skia';
import {View} from 'react-native';
import {streetColour} from '../../support/pixels';
import {asHostObject} from '../../support/workletRuntime';
import {createSession} from './cameraSession';
import {expose, taggedJpeg, turnsFor, turnsOnSensor, wrapTurns} from './optics';

const SENSOR = [96, 72];

const SIZES = {
  android: [
    [16320, 12240],
    [8192, 4608],
    [4000, 3000],
    [8160, 6120],
  ],
  ios: [
    [4032, 3024],
    [5712, 4284],
    [8064, 6048],
  ],
};

function createLens(os, position, mounted) {
  return {
    id: position,
    position,
    mounted,
    supportsSpeedQualityPrioritization: os === 'ios' || position === 'back',
    getSupportedResolutions: () =>
      SIZES[os].map(([width, height]) => ({width, height})),
  };
}

/** After VisionCamera's Kotlin and Swift. `camera` is the hardware, for a test to drive. */
export function createCameraDouble(os, disk) {
  const buffers = new Map();
  const session = () => camera.sessions.at(-1);
  const lens = () => session().connection.input;
  const attached = kind =>
    session()?.connection?.outputs.find(({output}) => output.kind === kind);
  const onSensor = () => turnsOnSensor(lens(), camera.held);

  function borrow(kind) {
    let isReturned = false;
    camera.borrowed[kind]++;
    return () => {
      if (isReturned) {
        camera.crashes.push(`${kind} released twice`);
      }
      isReturned = true;
      camera.borrowed[kind]--;
    };
  }

  function createFrame({output, mirrorMode}, fault) {
    const turns = wrapTurns(turnsFor(os, lens(), output));
    const mirrored = mirrorMode === 'on';
    const isTurned = output.options.enablePhysicalBufferRotation;
    const pixels = () =>
      isTurned
        ? expose(camera.scene, [72, 96], onSensor() + turns, mirrored)
        : expose(camera.scene, SENSOR, onSensor());
    // Unturned, iOS names the front sensor's mounting, whatever the mirroring.
    const named = os === 'ios' && lens().position === 'front' ? 3 : turns;
    return {
      orientation: isTurned ? 'up' : ['up', 'left', 'down', 'right'][named],
      isMirrored: mirrored && !isTurned,
      dispose: borrow('frames'),
      getNativeBuffer() {
        if (fault === 'buffer') {
          throw new Error('Frame does not have a HardwareBuffer!');
        }
        buffers.set(1n, fault === 'import' ? null : pixels);
        return {pointer: 1n, release: borrow('buffers')};
      },
    };
  }

  Skia.Image.MakeImageFromNativeBuffer = pointer => {
    if (!buffers.get(pointer)) {
      throw new Error('Failed to convert NativeBuffer to SkImage!');
    }
    const image = camera.isBlank ? {dispose() {}} : buffers.get(pointer)();
    const [free, giveBack] = [image.dispose.bind(image), borrow('images')];
    image.dispose = () => [free(), giveBack()];
    return image;
  };

  async function capturePhotoToFile(settings) {
    const isAndroid = os === 'android';
    const name = camera.shots.push(settings);
    const filePath = isAndroid
      ? `${disk.temporary}/VisionCamera_${name}.jpg`
      : `${disk.temporary}${name}.jpeg`;
    if (isAndroid) {
      disk.files.set(filePath, Buffer.alloc(0));
    } else if (!camera.isOn()) {
      camera.crashes.push('No active and enabled video connection');
    }
    if (camera.refuses.capture) {
      throw new Error('Camera is closed');
    }
    const {output, mirrorMode} = attached('stills');
    const image = expose(camera.scene, SENSOR, onSensor());
    const turns = turnsFor(os, lens(), output);
    disk.files.set(filePath, taggedJpeg(image, turns, mirrorMode === 'on'));
    return {filePath};
  }

  const createOutput = (kind, members) => options => {
    const output = {kind, options, outputOrientation: 'up', ...members};
    camera.outputs.push(output);
    return asHostObject(output);
  };

  const camera = {
    os,
    lenses: {
      back: createLens(os, 'back', 1),
      front: createLens(os, 'front', os === 'android' ? 3 : 1),
    },
    scene: streetColour,
    /** Clockwise quarter turns of the hardware. */
    held: 0,
    display: 'up',
    isBlank: false,
    refuses: {},
    fault: null,
    zoom: 1,
    focus: null,
    sessions: [],
    outputs: [],
    configurations: [],
    shots: [],
    crashes: [],
    borrowed: {frames: 0, buffers: 0, images: 0},
    attached,
    isOn: () => Boolean(session()?.isStarted && !camera.fault),
    /** `fault` is 'buffer' or 'import'. */
    emitFrame(fault) {
      const frames = attached('frames');
      if (camera.isOn() && frames?.output.onFrame) {
        frames.output.onFrame(createFrame(frames, fault));
      }
    },
    /** 'error', 'interrupted' or 'resumed'. */
    emit(event) {
      camera.fault = event === 'resumed' ? null : event;
      session().emit(event);
    },
  };

  const library = {
    ...jest.requireActual(
      'react-native-vision-camera/src/utils/CommonResolutions',
    ),
    ...jest.requireActual(
      'react-native-vision-camera/src/utils/CommonDynamicRanges',
    ),
    NativePreviewView: View,
    getDefaultCameraDevice: async position => camera.lenses[position],
    VisionCamera: {
      async createCameraSession() {
        camera.sessions.push(createSession(camera));
        return session();
      },
      createPreviewOutput: createOutput('preview'),
      createPhotoOutput: createOutput('stills', {capturePhotoToFile}),
      createFrameOutput: createOutput('frames', {
        setOnFrameCallback(onFrame) {
          this.onFrame = onFrame;
        },
      }),
      createNormalizedMeteringPoint: (x, y) => ({x, y}),
      createOrientationManager: () => ({currentOrientation: camera.display}),
    },
  };
  jest.doMock('react-native-vision-camera', () => library);
  return camera;
}
