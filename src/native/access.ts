import {Platform} from 'react-native';
import {
  check,
  openSettings,
  PERMISSIONS,
  request,
  type Permission,
} from 'react-native-permissions';
import type {PermissionKind, Permissions} from '../device/access';

const {ANDROID, IOS} = PERMISSIONS;

/** Android 10. From it on, any app may add to the gallery. */
const SCOPED_STORAGE = 29;

const NEEDED: Record<PermissionKind, Permission | null> =
  Platform.OS === 'android'
    ? {
        camera: ANDROID.CAMERA,
        microphone: ANDROID.RECORD_AUDIO,
        gallery:
          Platform.Version < SCOPED_STORAGE
            ? ANDROID.WRITE_EXTERNAL_STORAGE
            : null,
      }
    : {
        camera: IOS.CAMERA,
        microphone: IOS.MICROPHONE,
        gallery: IOS.PHOTO_LIBRARY_ADD_ONLY,
      };

export const permissions: Permissions = {
  check: async kind => (NEEDED[kind] ? check(NEEDED[kind]) : 'granted'),
  request: async kind => (NEEDED[kind] ? request(NEEDED[kind]) : 'granted'),
  openSystemSettings: () => openSettings(),
};
