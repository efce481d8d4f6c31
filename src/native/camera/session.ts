import {
  CommonDynamicRanges,
  getDefaultCameraDevice,
  VisionCamera,
  type CameraController,
  type CameraOutput,
  type CameraPhotoOutput,
} from 'react-native-vision-camera';
import type {CameraSetup} from '../../device/camera';
import {nameOfTurns, screenTurns} from '../screenTurns';
import {stillOutput} from './stills';

export interface SessionListener {
  onInterruption(isInterrupted: boolean): void;
  onError(): void;
}

export interface Connection {
  controller: CameraController;
  stills: CameraPhotoOutput;
  live: CameraOutput;
}

/** Its calls must not overlap. */
export interface Session {
  /** `live` takes the moving picture. */
  start(setup: CameraSetup, live: CameraOutput): Promise<Connection>;
  stop(): Promise<void>;
  dispose(): void;
}

export async function openSession(listener: SessionListener): Promise<Session> {
  const session = await VisionCamera.createCameraSession(false);
  let connection: Connection | null = null;
  // Android tells of a lasting fault only once for each configuration.
  let isHealthy = false;

  const subscriptions = [
    session.addOnInterruptionStartedListener(() => {
      isHealthy = false;
      listener.onInterruption(true);
    }),
    session.addOnInterruptionEndedListener(() =>
      listener.onInterruption(false),
    ),
    session.addOnErrorListener(() => {
      // While it is being configured, Android repeats the last session's error.
      if (connection) {
        isHealthy = false;
        listener.onError();
      }
    }),
  ];

  async function connect(setup: CameraSetup, live: CameraOutput) {
    const lens = await getDefaultCameraDevice(setup.facing);
    if (!lens) {
      throw new Error(`This phone has no ${setup.facing} camera`);
    }
    const stills = stillOutput(lens, setup.largestStills);
    if (
      isHealthy &&
      connection?.stills === stills &&
      connection.live === live
    ) {
      return connection;
    }
    connection = null;
    isHealthy = true;
    const mirrorMode = setup.facing === 'front' ? 'on' : 'off';
    // iOS adds up these wishes, and small frames would outweigh 48 MP stills.
    const sized = setup.largestStills ? [stills] : [stills, live];
    const [controller] = await session.configure([
      {
        input: lens,
        outputs: [stills, live].map(output => ({output, mirrorMode})),
        constraints: [
          // sRGB. iOS would choose Display P3, which Skia doesn't convert.
          {videoDynamicRange: CommonDynamicRanges.ANY_SDR},
          ...sized.map(output => ({resolutionBias: output})),
        ],
      },
    ]);
    connection = {controller, stills, live};
    return connection;
  }

  return {
    async start(setup, live) {
      live.outputOrientation = nameOfTurns(screenTurns());
      const connected = await connect(setup, live);
      await session.start();
      return connected;
    },
    stop: () => session.stop(),
    dispose() {
      subscriptions.forEach(subscription => subscription.remove());
      session.dispose();
    },
  };
}
