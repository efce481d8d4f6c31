import {StyleSheet, View} from 'react-native';
import {STYLE_IDS} from '../../glitchEngine/styleIds';
import {STYLES} from '../../glitchEngine/styles';
import {useSettings} from '../../hooks/useStores';
import {onInk, radius, space} from '../../theme/tokens';
import {AppText} from '../common/AppText';
import {RoundButton} from '../common/RoundButton';
import {Touchable} from '../common/Touchable';
import {MAX_TEXT_SCALE} from './chrome';

interface StyleChipProps {
  onStep(steps: number): void;
  onOpen(): void;
}

export function StyleChip({onStep, onOpen}: StyleChipProps) {
  const styleId = useSettings(settings => settings.lastStyleId);
  const {name} = STYLES[styleId];
  return (
    <View style={styles.row}>
      <RoundButton
        icon="chevron-left"
        label="Previous style"
        onPress={() => onStep(-1)}
        style={styles.arrow}
      />
      <Touchable
        aria-label={`Style: ${name}`}
        onPress={onOpen}
        style={styles.chip}
      >
        <AppText variant="heading" maxFontSizeMultiplier={MAX_TEXT_SCALE}>
          {name}
        </AppText>
        <View style={styles.dots}>
          {STYLE_IDS.map(id => (
            <View
              key={id}
              style={[styles.dot, id === styleId && styles.here]}
            />
          ))}
        </View>
      </Touchable>
      <RoundButton
        icon="chevron-right"
        label="Next style"
        onPress={() => onStep(1)}
        style={styles.arrow}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
  },
  arrow: {borderWidth: 0, backgroundColor: 'transparent'},
  chip: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: 3,
    minWidth: 152,
    paddingHorizontal: space.l,
    paddingTop: space.xs,
    paddingBottom: 7,
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: onInk.hairline,
    backgroundColor: onInk.raised,
  },
  dots: {flexDirection: 'row', gap: 3},
  dot: {
    width: 3,
    height: 3,
    borderRadius: radius.pill,
    backgroundColor: onInk.outline,
  },
  here: {width: 10, backgroundColor: onInk.accentText},
});
