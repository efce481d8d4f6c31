import {StyleSheet, View} from 'react-native';
import {ActivityIndicator} from 'react-native-paper';
import type {Pictures} from '../../export/previewer';
import type {Size} from '../../glitchEngine/geometry';
import {onInk, space} from '../../theme/tokens';
import {ActionButton} from '../common/ActionButton';
import {AppText} from '../common/AppText';
import {Icon} from '../common/Icon';
import {ComparablePhoto} from './ComparablePhoto';
import {MAX_FIXED_TEXT_SCALE} from './layout';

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
      {fault && (
        <>
          <Icon name="image-broken-variant" size={40} color={onInk.mutedText} />
          <AppText
            role="alert"
            maxFontSizeMultiplier={MAX_FIXED_TEXT_SCALE}
            style={styles.fault}
          >
            {fault}
          </AppText>
          <ActionButton
            kind="outlined"
            icon="refresh"
            label="Try again"
            onPress={onRetry}
          />
        </>
      )}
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
    gap: space.m,
  },
  fault: {maxWidth: 280, textAlign: 'center'},
});
