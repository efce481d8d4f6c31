import {StyleSheet} from 'react-native';
import {NativePreviewView, VisionCamera} from 'react-native-vision-camera';

export const previewOutput = VisionCamera.createPreviewOutput();

export function PlainPreview() {
  return (
    <NativePreviewView
      previewOutput={previewOutput}
      // Android's faster mode ignores the viewfinder's round corners.
      implementationMode="compatible"
      resizeMode="cover"
      style={StyleSheet.absoluteFill}
    />
  );
}
