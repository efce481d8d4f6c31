import {
  MaterialDesignIcons,
  type MaterialDesignIconsIconName,
} from '@react-native-vector-icons/material-design-icons/static';
import {usePalette} from './Ground';

export type IconName = MaterialDesignIconsIconName;

interface IconProps {
  name: IconName;
  size?: number;
  color?: string;
}

/** Decoration: the control around it carries the name for screen readers. */
export function Icon({name, size = 24, color}: IconProps) {
  const palette = usePalette();
  return (
    <MaterialDesignIcons
      aria-hidden
      name={name}
      size={size}
      color={color ?? palette.text}
    />
  );
}

/** For Paper's `settings.icon`. Its own icons are announced without a name. */
export function renderPaperIcon({
  name,
  size,
  color,
}: Omit<IconProps, 'name'> & {name: string}) {
  return <Icon name={name as IconName} size={size} color={color} />;
}
