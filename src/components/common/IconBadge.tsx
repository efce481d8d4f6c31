import {StyleSheet, View} from 'react-native';
import {radius} from '../../theme/tokens';
import {usePalette} from './Ground';
import {Icon, type IconName} from './Icon';

interface IconBadgeProps {
  name: IconName;
}

export function IconBadge({name}: IconBadgeProps) {
  const {accentTint, accentText} = usePalette();
  return (
    <View style={[styles.badge, {backgroundColor: accentTint}]}>
      <Icon name={name} size={19} color={accentText} />
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    width: 32,
    height: 32,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.badge,
  },
});
