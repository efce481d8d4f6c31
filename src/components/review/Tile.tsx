import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {onInk, radius, space} from '../../theme/tokens';
import {AppText} from '../common/AppText';
import {Touchable, type TouchableProps} from '../common/Touchable';
import {MAX_FIXED_TEXT_SCALE} from './layout';

const FACE_SIDE = 54;
const RING = 2;

interface TileProps extends Pick<TouchableProps, 'onPress' | 'onLayout'> {
  name: string;
  chosen?: boolean;
  children: ReactNode;
}

export function Tile({name, chosen, children, ...props}: TileProps) {
  return (
    <Touchable
      accessibilityState={{selected: chosen}}
      aria-current={chosen}
      style={styles.tile}
      {...props}
    >
      <View style={[styles.ring, chosen && styles.chosen]}>
        <View style={styles.face}>{children}</View>
      </View>
      <AppText
        variant="small"
        tone={chosen ? 'accent' : 'muted'}
        maxFontSizeMultiplier={MAX_FIXED_TEXT_SCALE}
      >
        {name}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: {alignItems: 'center', gap: space.xs / 2},
  ring: {
    padding: RING,
    borderWidth: RING,
    borderRadius: radius.badge + 2 * RING,
    borderColor: 'transparent',
  },
  chosen: {borderColor: onInk.accentText},
  face: {
    width: FACE_SIDE,
    height: FACE_SIDE,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radius.badge,
    backgroundColor: onInk.raised,
  },
});
