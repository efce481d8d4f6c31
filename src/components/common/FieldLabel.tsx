import {StyleSheet, View} from 'react-native';
import {AppText} from './AppText';

export interface FieldLabelProps {
  label: string;
  description?: string;
}

export function FieldLabel({label, description}: FieldLabelProps) {
  return (
    <View style={styles.lines}>
      <AppText variant="strong">{label}</AppText>
      {description ? (
        <AppText variant="caption" tone="muted">
          {description}
        </AppText>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  lines: {flexGrow: 1, flexShrink: 1},
});
