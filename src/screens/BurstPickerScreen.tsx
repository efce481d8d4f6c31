import {View} from 'react-native';

export function BurstPickerScreen() {
  return <View />;
}
