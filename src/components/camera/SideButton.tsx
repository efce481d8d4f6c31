import {StyleSheet, View} from 'react-native';
import {onInk, radius, space} from '../../theme/tokens';
import {AppText} from '../common/AppText';
import {Icon, type IconName} from '../common/Icon';
import {Touchable, type TouchableProps} from '../common/Touchable';
import {MAX_TEXT_SCALE} from './chrome';

const DISC = 48;

interface SideButtonProps extends Omit<TouchableProps, 'children' | 'style'> {
  icon: IconName;
  caption: string;
  lit?: boolean;
}

/** A disc level with the shutter, and its caption underneath. */
export function SideButton({icon, caption, lit, ...props}: SideButtonProps) {
  return (
    <Touchable style={styles.button} {...props}>
      <View style={[styles.disc, lit && styles.lit]}>
        <Icon name={icon} color={lit ? onInk.ground : onInk.text} />
      </View>
      <AppText
        variant="small"
        tone={lit ? 'accent' : 'muted'}
        maxFontSizeMultiplier={MAX_TEXT_SCALE}
        style={styles.caption}
      >
        {caption}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {alignItems: 'center', gap: space.xs, marginTop: 22},
  disc: {
    width: DISC,
    height: DISC,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: onInk.hairline,
    backgroundColor: onInk.raised,
  },
  lit: {borderColor: onInk.accentText, backgroundColor: onInk.accentText},
  caption: {textAlign: 'center'},
});
