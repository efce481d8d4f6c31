import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import type {Capture, Trigger} from '../../capture/capture';
import {STYLES} from '../../glitchEngine/styles';
import {space} from '../../theme/tokens';
import {AppText} from '../common/AppText';
import {layout, MAX_FIXED_TEXT_SCALE} from './layout';

const TRIGGER_NAMES: Record<Trigger, string> = {
  tap: 'Shutter tap',
  volume: 'Volume key',
  auto: 'Auto shot',
  burst: 'Burst',
};

interface ShotHeaderProps {
  capture: Capture;
}

export function ShotHeader({capture}: ShotHeaderProps) {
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
        {STYLES[capture.recipe.styleId].name}
      </AppText>
      <View style={styles.facts}>
        <AppText
          variant="number"
          tone="accent"
          maxFontSizeMultiplier={MAX_FIXED_TEXT_SCALE}
        >
          {capture.id}
        </AppText>
        <AppText
          variant="small"
          tone="muted"
          maxFontSizeMultiplier={MAX_FIXED_TEXT_SCALE}
        >
          {TRIGGER_NAMES[capture.trigger]}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {paddingVertical: space.s},
  facts: {alignItems: 'flex-end'},
});
