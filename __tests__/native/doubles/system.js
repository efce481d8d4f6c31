import {AppState, DeviceEventEmitter} from 'react-native';

/** Permissions, the gallery, the share sheet and the rest that needs little. */
export function createSystemDouble(os, version, disk) {
  const system = {
    /** By the platform's name for it. What isn't here hasn't been asked for. */
    permissions: {},
    refusesPermissions: false,
    gallery: [],
    shared: [],
    cancelsShare: false,
    stored: new Map(),
    isKeptAwake: false,
    openSettings: jest.fn(async () => {}),
    vibrate: jest.fn(),
    setAppState(state) {
      AppState.currentState = state;
      DeviceEventEmitter.emit('appState', state);
    },
  };
  AppState.currentState = 'active';
  AppState.addEventListener = (_, listener) =>
    DeviceEventEmitter.addListener('appState', listener);

  const named = prefix => new Proxy({}, {get: (_, name) => prefix + name});
  const bytesOf = uri => disk.files.get(uri.replace(/^file:\/\//, ''));

  jest.doMock('react-native-permissions', () => ({
    PERMISSIONS: {ANDROID: named('android.'), IOS: named('ios.')},
    openSettings: system.openSettings,
    async check(permission) {
      const answer = system.permissions[permission] ?? 'denied';
      return os === 'android' && answer === 'blocked' ? 'denied' : answer;
    },
    request: async permission =>
      (system.permissions[permission] ??= system.refusesPermissions
        ? 'blocked'
        : 'granted'),
  }));

  jest.doMock('@react-native-camera-roll/camera-roll', () => ({
    CameraRoll: {
      async saveAsset(uri, options) {
        const needed =
          os === 'ios'
            ? `ios.PHOTO_LIBRARY${options.album ? '' : '_ADD_ONLY'}`
            : version < 29 && 'android.WRITE_EXTERNAL_STORAGE';
        if (needed && system.permissions[needed] !== 'granted') {
          throw new Error('Access to photo library was denied');
        }
        system.gallery.push({name: uri.split('/').pop(), bytes: bytesOf(uri)});
      },
    },
  }));

  jest.doMock('react-native-share', () => ({
    async open({failOnCancel = true, ...file}) {
      system.shared.push({...file, read: () => bytesOf(file.url)});
      if (system.cancelsShare && failOnCancel) {
        throw new Error('User did not share');
      }
      return {success: !system.cancelsShare};
    },
  }));

  jest.doMock('@react-native-async-storage/async-storage', () => ({
    createAsyncStorage: () => ({
      getItem: async key => system.stored.get(key) ?? null,
      setItem: async (key, value) => system.stored.set(key, value),
      removeItem: async key => system.stored.delete(key),
    }),
  }));
  jest.doMock('@sayem314/react-native-keep-awake', () => ({
    activateKeepAwake: () => (system.isKeptAwake = true),
    deactivateKeepAwake: () => (system.isKeptAwake = false),
  }));
  jest.doMock('react-native-haptic-feedback', () => ({
    trigger: system.vibrate,
  }));
  return system;
}
