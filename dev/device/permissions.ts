import type {
  PermissionAnswer,
  PermissionKind,
  Permissions,
} from '../../src/device/access';
import {activity} from '../world/activity';
import {conditions} from '../world/conditions';
import {visitSystemSettings} from '../world/foreground';
import {openUserMedia, type Hardware} from './userMedia';

type AskBrowser = (hardware: Hardware) => Promise<PermissionAnswer>;

const checkBrowser: AskBrowser = async hardware => {
  const kind = hardware === 'camera' ? 'videoinput' : 'audioinput';
  const devices = await navigator.mediaDevices.enumerateDevices();
  const device = devices.find(each => each.kind === kind);
  if (!device) {
    return 'unavailable';
  }
  // A browser names a device only to a page that may use it.
  return device.label ? 'granted' : 'denied';
};

const requestFromBrowser: AskBrowser = async hardware => {
  const trial = new AbortController();
  try {
    await openUserMedia(hardware, trial.signal);
    trial.abort();
    return 'granted';
  } catch (error) {
    return (error as Error).name === 'NotAllowedError'
      ? 'blocked'
      : checkBrowser(hardware);
  }
};

/** Asks for both, and gives the camera's answer. */
export async function requestWebcam(): Promise<PermissionAnswer> {
  const [camera] = await Promise.all([
    requestFromBrowser('camera'),
    requestFromBrowser('microphone'),
  ]);
  return camera;
}

async function answer(
  kind: PermissionKind,
  refusal: PermissionAnswer,
  askBrowser: AskBrowser,
): Promise<PermissionAnswer> {
  const now = conditions.getState();
  if (now[`${kind}Access`] === 'refused') {
    return refusal;
  }
  return now.source === 'webcam' && kind !== 'gallery'
    ? askBrowser(kind)
    : 'granted';
}

export const permissions: Permissions = {
  check: kind => answer(kind, 'denied', checkBrowser),
  request: kind => answer(kind, 'blocked', requestFromBrowser),
  async openSystemSettings() {
    activity.setState(now => ({settingsOpened: now.settingsOpened + 1}));
    if (conditions.getState().source === 'webcam') {
      await requestWebcam();
    }
    visitSystemSettings();
  },
};
