import type {Device} from '../device/device';
import {createAccessStore} from './access';
import {DEFAULT_EXPORT_PREFS, openExportPrefs} from './exportPrefs';
import {createNoticesStore} from './notices';
import {DEFAULT_SETTINGS, openSettings} from './settings';
import {createShotsStore} from './shots';

export async function openStores({storage, permissions, tempFiles}: Device) {
  const access = createAccessStore(permissions);
  const [settings, exportPrefs] = await Promise.all([
    openSettings(storage),
    openExportPrefs(storage),
    access.getState().refresh(),
    // Ends before a shot can be taken. What it fails to remove goes next time.
    tempFiles.clear().catch(() => {}),
  ]);
  return {
    settings,
    exportPrefs,
    access,
    notices: createNoticesStore(),
    shots: createShotsStore(tempFiles),
  };
}

export type Stores = Awaited<ReturnType<typeof openStores>>;

export function resetToDefaults({settings, exportPrefs}: Stores): void {
  const {onboardingDone, update} = settings.getState();
  update({...DEFAULT_SETTINGS, onboardingDone});
  exportPrefs.getState().update(DEFAULT_EXPORT_PREFS);
}
