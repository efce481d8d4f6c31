import {getDefaultCameraDevice} from 'react-native-vision-camera';
import type {CameraSource, Facing} from '../../device/camera';
import {createQueue} from '../queue';
import {PlainPreview} from './PlainPreview';
import {CameraRun, type WithSession} from './run';
import {openSession, type Session} from './session';

const FACINGS: Facing[] = ['back', 'front'];

const inTurn = createQueue();
let session: Session | null = null;
let run: CameraRun | null = null;

const withSession: WithSession = step =>
  inTurn(async () => {
    session ??= await openSession({
      onInterruption: isInterrupted => run?.onInterruption(isInterrupted),
      onError: () => run?.onError(),
    });
    await step(session);
  });

/** Android ends a session for good with its activity, which this code outlives. */
export function forgetCameraSession(): void {
  inTurn(async () => {
    session?.dispose();
    session = null;
  });
}

export const camera: CameraSource = {
  async listFacings() {
    const lenses = await Promise.all(FACINGS.map(getDefaultCameraDevice));
    return FACINGS.filter((_, index) => lenses[index]);
  },
  start(setup, listener) {
    run?.end();
    const started = new CameraRun(withSession, setup, listener);
    run = started;
    started.begin();
    return () => started.end();
  },
  takeStill: hold =>
    run?.takeStill(hold) ??
    Promise.reject(new Error("The camera hasn't started")),
  zoomTo: factor => run?.zoomTo(factor) ?? 1,
  focusAt: point => run?.focusAt(point),
  PlainPreview,
};
