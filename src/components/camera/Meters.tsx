import {StyleSheet, View} from 'react-native';
import Animated, {useAnimatedStyle} from 'react-native-reanimated';
import type {Senses} from '../../capture/senses';
import {useMeter, type MeterControl} from '../../hooks/camera/useMeter';
import {maxContentWidth, onInk, radius, space} from '../../theme/tokens';
import {AppText} from '../common/AppText';
import {MAX_TEXT_SCALE} from './chrome';

interface MetersProps {
  senses: Senses;
}

interface MeterProps extends MetersProps {
  control: MeterControl;
  name: string;
}

function Meter({senses, control, name}: MeterProps) {
  const {bar, number} = useMeter(senses, control);
  // A transform, since a changing width would lay the row out on every frame.
  const filled = useAnimatedStyle(() => ({
    transform: [{translateX: `${bar.get() - 100}%`}],
  }));
  return (
    <View
      accessible
      role="progressbar"
      aria-label={name}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={number}
      style={styles.meter}
    >
      <AppText
        variant="number"
        tone="accent"
        maxFontSizeMultiplier={MAX_TEXT_SCALE}
      >
        {name[0]}
      </AppText>
      <View style={styles.track}>
        <Animated.View style={[styles.fill, filled]} />
      </View>
      <AppText
        variant="number"
        maxFontSizeMultiplier={MAX_TEXT_SCALE}
        style={styles.number}
      >
        {number}
      </AppText>
    </View>
  );
}

export function Meters({senses}: MetersProps) {
  return (
    <View style={styles.row}>
      <Meter senses={senses} control="noise" name="Noise" />
      <Meter senses={senses} control="light" name="Light" />
      <Meter senses={senses} control="motion" name="Motion" />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignSelf: 'center',
    gap: 6,
    width: '100%',
    maxWidth: maxContentWidth,
  },
  meter: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 7,
    minHeight: 32,
    paddingHorizontal: space.m,
    borderRadius: radius.pill,
    backgroundColor: onInk.raised,
  },
  track: {
    flex: 1,
    height: 4,
    overflow: 'hidden',
    borderRadius: radius.pill,
    backgroundColor: onInk.hairline,
  },
  fill: {flex: 1, borderRadius: radius.pill, backgroundColor: onInk.accentText},
  number: {minWidth: 18, textAlign: 'right', fontVariant: ['tabular-nums']},
});
