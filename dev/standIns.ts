import {listTempFiles} from './device/files';
import {clap, pressVolumeKey, shake} from './world/acts';
import {activity} from './world/activity';
import {setConditions} from './world/conditions';
import {loadOwnFile} from './world/ownFiles';

/** `window.standIns`: the panel's powers, for tests and the browser's console. */
export const standIns = {
  set: setConditions,
  clap,
  shake,
  pressVolumeKey,
  loadFile: loadOwnFile,
  tempFiles: listTempFiles,
  activity: activity.getState,
};
