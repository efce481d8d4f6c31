import {Image, StyleSheet, View} from 'react-native';
import type {StyleId} from '../../glitchEngine/styleIds';
import {STYLES} from '../../glitchEngine/styles';
import {onInk, radius, space} from '../../theme/tokens';
import {AppText} from '../common/AppText';
import {Icon} from '../common/Icon';
import {Touchable, type TouchableProps} from '../common/Touchable';

const THUMBNAIL = 56;

interface StyleRowProps extends Pick<TouchableProps, 'onPress' | 'onLayout'> {
  styleId: StyleId;
  thumbnailUri: string | undefined;
  chosen: boolean;
}

export function StyleRow({
  styleId,
  thumbnailUri,
  chosen,
  ...props
}: StyleRowProps) {
  const {name, hint} = STYLES[styleId];
  return (
    <Touchable
      aria-pressed={chosen}
      accessibilityState={{selected: chosen}}
      style={[styles.row, chosen && styles.chosen]}
      {...props}
    >
      <View aria-hidden style={styles.thumbnail}>
        <Icon name="image-outline" size={20} color={onInk.outline} />
        {thumbnailUri && (
          <Image source={{uri: thumbnailUri}} style={StyleSheet.absoluteFill} />
        )}
      </View>
      <View style={styles.words}>
        <AppText variant="heading" tone={chosen ? 'accent' : 'text'}>
          {name}
        </AppText>
        <AppText variant="caption" tone="muted">
          {hint}
        </AppText>
      </View>
      {chosen && <Icon name="check" size={20} color={onInk.accentText} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.m,
    padding: space.xs,
    paddingRight: space.s,
    borderRadius: radius.control,
  },
  chosen: {backgroundColor: onInk.accentTint},
  thumbnail: {
    width: THUMBNAIL,
    height: THUMBNAIL,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radius.badge,
    backgroundColor: onInk.ground,
  },
  words: {flex: 1},
});
