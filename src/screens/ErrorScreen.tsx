import {getErrorMessage, type FallbackProps} from 'react-error-boundary';
import {StyleSheet, View} from 'react-native';
import {ActionButton} from '../components/common/ActionButton';
import {AppText} from '../components/common/AppText';
import {Card} from '../components/common/Card';
import {Page} from '../components/common/Page';

/** Has no banner: the engine that draws them may be what failed. */
export function ErrorScreen({error, resetErrorBoundary}: FallbackProps) {
  return (
    <Page
      footer={
        <ActionButton label="Back to camera" onPress={resetErrorBoundary} />
      }
    >
      <View style={styles.centred}>
        <Card icon="image-broken-variant" title="Something went wrong">
          <AppText role="alert">
            That glitch wasn't meant to happen. Your settings and the photos in
            your gallery are safe.
          </AppText>
          <AppText selectable variant="caption" tone="muted">
            {getErrorMessage(error)}
          </AppText>
        </Card>
      </View>
    </Page>
  );
}

const styles = StyleSheet.create({
  centred: {flexGrow: 1, justifyContent: 'center'},
});
