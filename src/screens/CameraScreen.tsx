import {View} from 'react-native';

export function CameraScreen() {
  return <View />;
}
