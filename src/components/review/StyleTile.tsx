import {StyleSheet, View} from 'react-native';
import {onInk, radius, space} from '../../theme/tokens';
import {AppText} from '../common/AppText';
import {Touchable, type TouchableProps} from '../common/Touchable';
import {SteadyImage} from './SteadyImage';

const PICTURE_SIDE = 56;
const RING = 2;

interface StyleTileProps extends Pick<TouchableProps, 'onPress' | 'onLayout'> {
  name: string;
  uri: string | undefined;
  chosen: boolean;
}

export function StyleTile({name, uri, chosen, ...props}: StyleTileProps) {
  return (
    <Touchable
      accessibilityState={{selected: chosen}}
      aria-current={chosen}
      style={styles.tile}
      {...props}
    >
      <View style={[styles.ring, chosen && styles.chosen]}>
        <View style={styles.picture}>{uri && <SteadyImage uri={uri} />}</View>
      </View>
      <AppText variant="small" tone={chosen ? 'accent' : 'muted'}>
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
  picture: {
    width: PICTURE_SIDE,
    height: PICTURE_SIDE,
    overflow: 'hidden',
    borderRadius: radius.badge,
    backgroundColor: onInk.raised,
  },
});
