import {createRef} from 'react';
import type {
  CameraListener,
  CameraSetup,
  CameraSource,
} from '../../src/device/camera';
import type {Feed} from '../feeds/feed';
import {photoFeed} from '../feeds/photoFeed';
import {sceneFeed} from '../feeds/sceneFeed';
import {videoFeed, webcamFeed} from '../feeds/videoFeed';
import {activity, whileRunning} from '../world/activity';
import {onAct} from '../world/acts';
import {conditions} from '../world/conditions';
import {follow} from '../world/follow';
import {onAbort} from '../world/onAbort';
import {ownFiles} from '../world/ownFiles';
import {keepTempFile} from './files';
import {uploadTexture} from './gpu';
import {createLens, type Lens} from './lens';

const MAX_ZOOM = 8;
/** Just under a thirtieth of a second, so that every second refresh is taken. */
const FRAME_GAP_MS = 30;

const STATUSES = {
  working: 'running',
  hanging: 'running',
  stillsOnly: 'stillsOnly',
  interrupted: 'interrupted',
  lost: 'lost',
} as const;

const plainPreview = createRef<HTMLCanvasElement>();
let openLens: Lens | null = null;

async function openFeed(
  setup: CameraSetup,
  signal: AbortSignal,
  onLost: () => void,
): Promise<Feed> {
  const {picture} = ownFiles.getState();
  if (picture) {
    return picture.photo
      ? photoFeed(picture.file, picture.photo)
      : videoFeed(picture.file, signal);
  }
  return conditions.getState().source === 'webcam'
    ? webcamFeed(signal, onLost)
    : sceneFeed(setup);
}

function deliver(
  lens: Lens,
  frame: HTMLCanvasElement,
  listener: CameraListener,
): void {
  if (conditions.getState().camera !== 'stillsOnly') {
    const image = uploadTexture(frame);
    try {
      listener.onFrame({image, orientation: lens.orientation()});
    } finally {
      image.dispose();
    }
  } else if (plainPreview.current) {
    lens.showOn(plainPreview.current);
  }
}

function stream(
  lens: Lens,
  listener: CameraListener,
  signal: AbortSignal,
): void {
  let deliveredAt = -Infinity;
  let request = requestAnimationFrame(function onRefresh(now) {
    request = requestAnimationFrame(onRefresh);
    const frame = now - deliveredAt >= FRAME_GAP_MS && lens.nextFrame();
    if (frame) {
      deliveredAt = now;
      deliver(lens, frame, listener);
      activity.setState(({frames}) => ({frames: frames + 1}));
    }
  });
  onAbort(signal, () => cancelAnimationFrame(request));
  onAbort(signal, onAct('shake', lens.shake));
  openLens = lens;
  onAbort(signal, () => (openLens = null));
}

export const camera: CameraSource = {
  listFacings: async () => ['back', 'front'],
  start(setup, listener) {
    activity.setState({facing: setup.facing, zoom: 1, focus: null});
    const stop = follow(
      now => ({
        status: STATUSES[now.camera],
        source: now.source,
        picture: now.picture,
      }),
      async ({status}, signal) => {
        const onLost = () => signal.aborted || listener.onStatus('lost');
        try {
          const feed = await openFeed(setup, signal, onLost);
          signal.throwIfAborted();
          if (status === 'running' || status === 'stillsOnly') {
            stream(
              createLens(feed, setup.facing === 'front'),
              listener,
              signal,
            );
          }
          listener.onStatus(status);
        } catch {
          onLost();
        }
      },
    );
    return whileRunning('camera', stop);
  },
  async takeStill(hold) {
    if (conditions.getState().camera === 'hanging') {
      return new Promise(() => {});
    }
    if (!openLens) {
      throw new Error('The camera is not running');
    }
    return keepTempFile('still.jpg', await openLens.takeStill(hold));
  },
  zoomTo(factor) {
    const zoom = Math.min(MAX_ZOOM, Math.max(1, factor));
    activity.setState({zoom});
    return zoom;
  },
  focusAt(focus) {
    activity.setState({focus});
    openLens?.exposeFor(focus);
  },
  PlainPreview: () => <canvas ref={plainPreview} className="plainPreview" />,
};
