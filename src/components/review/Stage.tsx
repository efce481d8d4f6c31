import {StyleSheet, View} from 'react-native';
import {ActivityIndicator} from 'react-native-paper';
import type {Pictures} from '../../export/previewer';
import type {Size} from '../../glitchEngine/geometry';
import {onInk, space} from '../../theme/tokens';
import {ComparablePhoto} from './ComparablePhoto';
import {RetryPrompt} from './RetryPrompt';

interface StageProps {
  pictures: Pictures;
  size: Size | null;
  onSize(size: Size): void;
  onRetry(): void;
}

/** The half of the screen, or more, that belongs to the photo. */
export function Stage({pictures, size, onSize, onRetry}: StageProps) {
  const {preview, fault} = pictures;
  return (
    <View
      testID="review-stage"
      onLayout={({nativeEvent: {layout}}) => onSize(layout)}
      style={styles.stage}
    >
      {preview && size && <ComparablePhoto preview={preview} stage={size} />}
      {!preview && !fault && (
        <ActivityIndicator aria-label="Developing" color={onInk.accentText} />
      )}
      {fault && <RetryPrompt message={fault} onRetry={onRetry} />}
    </View>
  );
}

const styles = StyleSheet.create({
  stage: {
    flexGrow: 1,
    minHeight: '50%',
    marginHorizontal: space.s,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
