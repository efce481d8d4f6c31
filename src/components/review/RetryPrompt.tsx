import {StyleSheet, View} from 'react-native';
import {onInk, space} from '../../theme/tokens';
import {ActionButton} from '../common/ActionButton';
import {AppText} from '../common/AppText';
import {Icon} from '../common/Icon';
import {MAX_FIXED_TEXT_SCALE} from './layout';

interface RetryPromptProps {
  message: string;
  onRetry(): void;
}

export function RetryPrompt({message, onRetry}: RetryPromptProps) {
  return (
    <View style={styles.container}>
      <Icon name="image-broken-variant" size={40} color={onInk.mutedText} />
      <AppText
        role="alert"
        maxFontSizeMultiplier={MAX_FIXED_TEXT_SCALE}
        style={styles.message}
      >
        {message}
      </AppText>
      <ActionButton
        kind="outlined"
        icon="refresh"
        label="Try again"
        onPress={onRetry}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: {alignItems: 'center', gap: space.m},
  message: {maxWidth: 280, textAlign: 'center'},
});
