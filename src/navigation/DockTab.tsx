import {StyleSheet} from 'react-native';
import {AppText} from '../components/common/AppText';
import {Icon, type IconName} from '../components/common/Icon';
import {Touchable} from '../components/common/Touchable';
import {onInk, radius, space} from '../theme/tokens';
import type {TabRoutes} from './routes';

const ICONS: Record<keyof TabRoutes, IconName> = {
  Camera: 'camera-iris',
  Guide: 'book-open-page-variant',
  Settings: 'tune-variant',
};

interface DockTabProps {
  name: keyof TabRoutes;
  selected: boolean;
  onPress(): void;
}

export function DockTab({name, selected, onPress}: DockTabProps) {
  const color = selected ? onInk.onAccentFill : onInk.mutedText;
  return (
    <Touchable
      role="tab"
      aria-label={name}
      aria-selected={selected}
      onPress={onPress}
      style={[styles.tab, selected && styles.selected]}
    >
      <Icon name={ICONS[name]} size={20} color={color} />
      <AppText variant="small" maxFontSizeMultiplier={1.4} style={{color}}>
        {name}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tab: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    paddingVertical: space.xs,
    borderRadius: radius.card,
  },
  selected: {backgroundColor: onInk.accentFill},
});
