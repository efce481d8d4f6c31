import {CameraRoll} from '@react-native-camera-roll/camera-roll';
import type {Gallery} from '../device/files';

export const gallery: Gallery = {
  async add(uri) {
    // No album: on iOS that needs leave to read the user's photos.
    await CameraRoll.saveAsset(uri, {type: 'photo'});
  },
};
