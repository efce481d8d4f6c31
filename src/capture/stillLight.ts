import {measureScene} from '../ambient/sceneFrame';
import type {Device} from '../device/device';
import {loadOriginal} from '../export/loadOriginal';
import {readSample} from '../glitchEngine/sceneMemory';

/** For a phone that gives no frames to read the light from. */
export async function readStillLight(
  device: Device,
  uri: string,
): Promise<{light: number}> {
  const photo = await loadOriginal(device, uri);
  const rgba = await device.threads
    .run('preview', readSample, device.gpu, photo)
    .finally(() => photo.dispose());
  return {light: measureScene(rgba, null).light};
}
