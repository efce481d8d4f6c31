import {Platform} from 'react-native';
import {VisionCamera, type CameraController} from 'react-native-vision-camera';
import type {Facing, Orientation, ViewfinderPoint} from '../../device/camera';

/** iPhones offer over a hundred, all of it cropping. */
const MAX_ZOOM = 10;

// A newer request or a closing camera rejects the one before. Neither is news.
const ignore = () => {};

export function zoom(controller: CameraController, factor: number): number {
  const allowed = Math.max(
    controller.minZoom,
    Math.min(factor, controller.maxZoom, MAX_ZOOM),
  );
  controller.setZoom(allowed).catch(ignore);
  return allowed;
}

/** What stands the sensor's picture upright. iOS turns its frames for us. */
export function sensorOrientation(
  facing: Facing,
  ofFrames: Orientation | null,
): Orientation {
  const mirrored = facing === 'front';
  return Platform.OS === 'ios'
    ? {turns: 1, mirrored}
    : (ofFrames ?? {turns: mirrored ? 3 : 1, mirrored});
}

export function focus(
  controller: CameraController,
  point: ViewfinderPoint,
  sensor: Orientation,
): void {
  let [x, y] = [sensor.mirrored ? 1 - point.x : point.x, point.y];
  for (let turn = 0; turn < sensor.turns; turn++) {
    [x, y] = [y, 1 - x];
  }
  controller
    .focusTo(VisionCamera.createNormalizedMeteringPoint(x, y), {})
    .catch(ignore);
}
