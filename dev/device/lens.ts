import type {
  Hold,
  Orientation,
  QuarterTurns,
  ViewfinderPoint,
} from '../../src/device/camera';
import {turnedSize, type Size} from '../../src/glitchEngine/geometry';
import {frameSize, type Feed, type Pen} from '../feeds/feed';
import {activity} from '../world/activity';
import {conditions, currentHold} from '../world/conditions';
import {encodeStill} from './encodeStill';

const LIGHTS_OFF_GAIN = 0.12;
const SHAKE_MS = 1500;
/** How far a shake swings the picture, as a share of its width. */
const SHAKE_REACH = 0.05;

export type Lens = ReturnType<typeof createLens>;

/** Turns a feed into frames and stills that agree with each other. */
export function createLens(feed: Feed, mirrored: boolean) {
  const frame = document.createElement('canvas');
  const framePen = frame.getContext('2d', {alpha: false})!;
  let exposure = 1;
  let shakenAt = -Infinity;
  let swing = 0;

  const gain = () =>
    exposure * (conditions.getState().lights === 'on' ? 1 : LIGHTS_OFF_GAIN);

  /** On the screen the world turns against the phone. A flip reverses a turn. */
  function orientation(): Orientation {
    const hold = currentHold();
    return {
      turns: mirrored ? hold : (((4 - hold) % 4) as QuarterTurns),
      mirrored,
    };
  }

  function paintWorld(pen: Pen, size: Size): void {
    const {width, height} = size;
    const margin = Math.abs(swing);
    pen.save();
    pen.translate((swing - margin) * width, -margin * height);
    pen.scale(1 + 2 * margin, 1 + 2 * margin);
    feed.paint(pen, size, activity.getState().zoom);
    applyGain(pen, size, gain());
    pen.restore();
  }

  /** Draws what the screen shows, turned by `hold`, about the canvas's centre. */
  function orient(pen: Pen, size: Size, hold: Hold): void {
    pen.translate(pen.canvas.width / 2, pen.canvas.height / 2);
    pen.rotate((hold * Math.PI) / 2);
    pen.scale(mirrored ? -1 : 1, 1);
    pen.rotate((orientation().turns * Math.PI) / 2);
    pen.translate(-size.width / 2, -size.height / 2);
  }

  /** Gives `canvas` the last frame, as the portrait screen shows it. */
  function showOn(canvas: HTMLCanvasElement): Pen {
    const {width, height} = turnedSize(frame, currentHold());
    const pen = Object.assign(canvas, {width, height}).getContext('2d')!;
    orient(pen, frame, 0);
    pen.drawImage(frame, 0, 0);
    return pen;
  }

  return {
    orientation,
    showOn,
    shake() {
      shakenAt = performance.now();
    },
    nextFrame(): HTMLCanvasElement | null {
      if (!feed.advance()) {
        return null;
      }
      const sinceShake = performance.now() - shakenAt;
      swing =
        sinceShake < SHAKE_MS
          ? SHAKE_REACH *
            (1 - sinceShake / SHAKE_MS) *
            Math.sin(sinceShake / 55)
          : 0;
      const size = frameSize(feed.stillSize());
      if (frame.width !== size.width || frame.height !== size.height) {
        Object.assign(frame, size);
      }
      framePen.clearRect(0, 0, size.width, size.height);
      paintWorld(framePen, size);
      return frame;
    },
    /** Brings the spot part of the way to mid grey, as a phone's metering does. */
    exposeFor({x, y}: ViewfinderPoint): void {
      const pen = showOn(document.createElement('canvas'));
      const {width, height} = pen.canvas;
      const [, green] = pen.getImageData(
        x * (width - 1),
        y * (height - 1),
        1,
        1,
      ).data;
      exposure = Math.min(
        1.3,
        Math.max(0.8, Math.sqrt((128 * exposure) / green)),
      );
    },
    async takeStill(hold: Hold): Promise<Blob> {
      const untouched =
        hold === currentHold() &&
        activity.getState().zoom === 1 &&
        gain() === 1 &&
        swing === 0 &&
        !mirrored;
      if (feed.original && untouched) {
        return feed.original;
      }
      const size = feed.stillSize();
      const {width, height} = turnedSize(turnedSize(size, currentHold()), hold);
      const still = new OffscreenCanvas(width, height);
      const pen = still.getContext('2d', {alpha: false})!;
      orient(pen, size, hold);
      paintWorld(pen, size);
      return encodeStill(still);
    },
  };
}

/** Multiplying by a grey darkens, and dodging by one divides by its inverse. */
function applyGain(pen: Pen, {width, height}: Size, gain: number): void {
  if (gain !== 1) {
    pen.globalCompositeOperation = gain < 1 ? 'multiply' : 'color-dodge';
    pen.fillStyle = `hsl(0 0% ${100 * (gain < 1 ? gain : 1 - 1 / gain)}%)`;
    pen.fillRect(0, 0, width, height);
  }
}
