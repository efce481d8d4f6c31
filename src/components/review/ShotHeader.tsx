import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import type {Trigger} from '../../capture/capture';
import {STYLES} from '../../glitchEngine/styles';
import type {Restyling} from '../../hooks/review/useRestyling';
import {space, touchTarget} from '../../theme/tokens';
import {ActionButton} from '../common/ActionButton';
import {AppText} from '../common/AppText';
import {layout, MAX_FIXED_TEXT_SCALE} from './layout';

const TRIGGER_NAMES: Record<Trigger, string> = {
  tap: 'Shutter tap',
  volume: 'Volume key',
  auto: 'Auto shot',
  burst: 'Burst',
};

interface ShotHeaderProps {
  restyling: Restyling;
}

export function ShotHeader({restyling}: ShotHeaderProps) {
  const {shown, isAsTaken, revert} = restyling;
  const {top} = useSafeAreaInsets();
  return (
    <View
      style={[layout.column, layout.spread, styles.header, {marginTop: top}]}
    >
      <AppText
        role="heading"
        variant="title"
        maxFontSizeMultiplier={MAX_FIXED_TEXT_SCALE}
      >
        {STYLES[shown.recipe.styleId].name}
      </AppText>
      {!isAsTaken && (
        <ActionButton
          kind="text"
          icon="undo-variant"
          label="As taken"
          onPress={revert}
        />
      )}
      <View style={styles.facts}>
        <AppText
          variant="number"
          tone="accent"
          maxFontSizeMultiplier={MAX_FIXED_TEXT_SCALE}
        >
          {shown.id}
        </AppText>
        <AppText
          variant="small"
          tone="muted"
          maxFontSizeMultiplier={MAX_FIXED_TEXT_SCALE}
        >
          {TRIGGER_NAMES[shown.trigger]}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {minHeight: touchTarget + space.s},
  facts: {flexGrow: 1, alignItems: 'flex-end'},
});
