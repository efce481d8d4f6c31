import pTimeout, {TimeoutError} from 'p-timeout';
import {createStore} from 'zustand';
import type {
  CameraSetup,
  CameraStatus,
  FrameWorklet,
  Hold,
  ViewfinderPoint,
} from '../device/camera';
import type {Device} from '../device/device';
import type {Stop} from '../device/subscription';

/** How long a camera may take to start, or to give a still. */
const PATIENCE_MS = 10_000;
const RETRY_MS = 2000;

export type LensStatus = 'off' | 'starting' | CameraStatus;

export interface LensState extends CameraSetup {
  status: LensStatus;
}

export type Lens = ReturnType<typeof createLens>;

export function canShoot(status: LensStatus): boolean {
  return status === 'running' || status === 'stillsOnly';
}

/** The camera, made dependable: it reopens when lost, and every call settles. */
export function createLens(
  {camera, tempFiles}: Pick<Device, 'camera' | 'tempFiles'>,
  onFrame: FrameWorklet,
) {
  const store = createStore<LensState>()(() => ({
    status: 'off',
    facing: 'back',
    largestStills: false,
  }));
  const status = () => store.getState().status;
  let close: Stop | undefined;
  let timer: ReturnType<typeof setTimeout> | undefined;
  let zoom = 1;

  function onStatus(next: CameraStatus): void {
    clearTimeout(timer);
    if (next === 'lost') {
      timer = setTimeout(reopen, RETRY_MS);
    } else if (canShoot(next)) {
      zoom = camera.zoomTo(zoom);
    }
    store.setState({status: next});
  }

  function shut(): void {
    clearTimeout(timer);
    close?.();
    close = undefined;
  }

  function reopen(): void {
    const {facing, largestStills} = store.getState();
    shut();
    timer = setTimeout(() => onStatus('lost'), PATIENCE_MS);
    close = camera.start({facing, largestStills}, {onFrame, onStatus});
  }

  function start(): void {
    store.setState({status: 'starting'});
    reopen();
  }

  async function takeStill(hold: Hold): Promise<string> {
    if (!canShoot(status())) {
      throw new Error(`The camera is ${status()}`);
    }
    const still = camera.takeStill(hold);
    const loss = new AbortController();
    // Not when it is merely turned off: a still on its way may yet arrive.
    const unsubscribe = store.subscribe(() => {
      if (status() === 'lost' || status() === 'interrupted') {
        loss.abort();
      }
    });
    try {
      const {signal} = loss;
      return await pTimeout(still, {milliseconds: PATIENCE_MS, signal});
    } catch (error) {
      still.then(
        uri => tempFiles.remove(uri),
        () => {},
      );
      if (error instanceof TimeoutError && canShoot(status())) {
        start();
      }
      throw error;
    } finally {
      unsubscribe();
    }
  }

  return {
    store,
    takeStill,

    /** The zoom is kept for as long as the lens is the same one. */
    run(setup: CameraSetup): Stop {
      zoom = setup.facing === store.getState().facing ? zoom : 1;
      store.setState(setup);
      start();
      return () => {
        shut();
        store.setState({status: 'off'});
      };
    },

    /** Resolves once a start has ended, for better or worse. */
    settled(): Promise<void> {
      return new Promise(resolve => {
        const unsubscribe = store.subscribe(check);
        function check() {
          if (status() !== 'starting') {
            unsubscribe();
            resolve();
          }
        }
        check();
      });
    },

    /** Returns the factor in force. */
    zoomBy(scale: number): number {
      zoom = canShoot(status()) ? camera.zoomTo(zoom * scale) : zoom;
      return zoom;
    },

    /** Returns whether there was a camera to focus. */
    focusAt(point: ViewfinderPoint): boolean {
      const ready = canShoot(status());
      if (ready) {
        camera.focusAt(point);
      }
      return ready;
    },
  };
}
