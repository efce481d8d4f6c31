import {StyleSheet, View} from 'react-native';
import {useStore} from 'zustand';
import {
  CROPS,
  FORMATS,
  LAYOUTS,
  QUALITIES,
  type Crop,
  type Format,
  type Layout,
  type Quality,
} from '../../export/options';
import {shortfallNote} from '../../export/sizeNote';
import type {Size} from '../../glitchEngine/geometry';
import {useStores} from '../../providers/StoresProvider';
import {space} from '../../theme/tokens';
import {AppText} from '../common/AppText';
import {RadioGroup} from '../common/RadioGroup';
import {SwitchRow} from '../common/SwitchRow';
import {layout as shared} from './layout';

const NAMES: Record<Layout | Crop | Quality | Format, string> = {
  picture: 'Picture',
  strip: 'Sound strip',
  poster: 'Poster',
  original: 'Original',
  '1:1': '1:1',
  '4:5': '4:5',
  '9:16': '9:16',
  standard: 'Standard',
  high: 'High',
  maximum: 'Maximum',
  jpeg: 'JPEG',
  png: 'PNG',
};

function named<Value extends keyof typeof NAMES>(values: readonly Value[]) {
  return values.map(value => ({value, label: NAMES[value]}));
}

interface ExportOptionsProps {
  source: Size | null;
  largestStill: boolean;
}

export function ExportOptions({source, largestStill}: ExportOptionsProps) {
  const {update, ...prefs} = useStore(useStores().exportPrefs);
  const hasCaption = prefs.layout !== 'picture';
  const shortfall =
    source && shortfallNote(source, prefs.quality, largestStill);
  return (
    <View style={[shared.column, styles.options]}>
      <View style={styles.option}>
        <RadioGroup
          label="Layout"
          options={named(LAYOUTS)}
          value={prefs.layout}
          onChange={layout => update({layout})}
        />
      </View>
      <View style={[styles.option, styles.lowered]}>
        <SwitchRow
          label="Context line"
          description={
            hasCaption
              ? 'Date, time, moon phase and heading'
              : 'Needs the sound strip or poster layout'
          }
          disabled={!hasCaption}
          value={hasCaption && prefs.contextLine}
          onChange={contextLine => update({contextLine})}
        />
      </View>
      <View style={styles.option}>
        <RadioGroup
          label="Crop"
          options={named(CROPS)}
          value={prefs.crop}
          onChange={crop => update({crop})}
        />
      </View>
      <View style={styles.option}>
        <RadioGroup
          label="Quality"
          options={named(QUALITIES)}
          value={prefs.quality}
          onChange={quality => update({quality})}
        />
        {shortfall ? (
          <AppText aria-live="polite" variant="caption" tone="muted">
            {shortfall}
          </AppText>
        ) : null}
      </View>
      <View style={styles.option}>
        <RadioGroup
          label="Format"
          options={named(FORMATS)}
          value={prefs.format}
          onChange={format => update({format})}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  options: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    rowGap: space.m,
    columnGap: space.xl,
  },
  // One to a row on a phone, and two on a tablet.
  option: {flexGrow: 1, flexBasis: 270, gap: space.s},
  lowered: {justifyContent: 'flex-end'},
});
