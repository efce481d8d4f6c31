import {StyleSheet, View} from 'react-native';
import type {Destination} from '../../export/delivery';
import type {ExportPrefs} from '../../export/options';
import {planFile} from '../../export/printPlan';
import type {Size} from '../../glitchEngine/geometry';
import {space} from '../../theme/tokens';
import {AppText} from '../common/AppText';
import {layout, MAX_FIXED_TEXT_SCALE} from './layout';

const WORK: Record<Destination, string> = {
  gallery: 'Saving…',
  shareSheet: 'Sharing…',
};

interface FileLineProps {
  source: Size | null;
  prefs: ExportPrefs;
  sendingTo: Destination | null;
}

/** Between photo and options: what is going on, and the size that they give. */
export function FileLine({source, prefs, sendingTo}: FileLineProps) {
  const sheet = source && planFile(source, prefs).sheet;
  return (
    <View
      style={[
        layout.column,
        layout.spread,
        styles.line,
        !sheet && styles.unseen,
      ]}
    >
      <AppText
        aria-live="polite"
        variant="caption"
        tone="muted"
        maxFontSizeMultiplier={MAX_FIXED_TEXT_SCALE}
      >
        {sendingTo ? WORK[sendingTo] : 'Hold to compare'}
      </AppText>
      {sheet && (
        <AppText variant="number" maxFontSizeMultiplier={MAX_FIXED_TEXT_SCALE}>
          {`${sheet.width} × ${sheet.height} px`}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  line: {flexWrap: 'wrap', paddingVertical: space.s},
  unseen: {opacity: 0},
});
