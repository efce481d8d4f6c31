import {Platform} from 'react-native';
import Share from 'react-native-share';
import type {ShareSheet} from '../device/files';
import {copyTempFile} from './tempFiles';

export const shareSheet: ShareSheet = {
  async share(uri, type) {
    // Android never says when the other app has read the file, so that app
    // gets a copy, which stays until the next start.
    const url = Platform.OS === 'android' ? await copyTempFile(uri) : uri;
    const {success} = await Share.open({url, type, failOnCancel: false});
    return success ? 'shared' : 'cancelled';
  },
};
