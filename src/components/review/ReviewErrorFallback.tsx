import type {FallbackProps} from 'react-error-boundary';
import {StyleSheet, View} from 'react-native';
import {NoticeBar} from '../common/NoticeBar';
import {RetryPrompt} from './RetryPrompt';

export function ReviewErrorFallback({resetErrorBoundary}: FallbackProps) {
  return (
    <View style={styles.container}>
      <RetryPrompt
        message="Your photo couldn't be shown. You can still save or share it."
        onRetry={resetErrorBoundary}
      />
      <NoticeBar />
    </View>
  );
}

const styles = StyleSheet.create({
  container: {flex: 1, justifyContent: 'center'},
});
