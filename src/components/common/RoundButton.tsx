import {StyleSheet} from 'react-native';
import {radius} from '../../theme/tokens';
import {usePalette} from './Ground';
import {Icon, type IconName} from './Icon';
import {Touchable, type TouchableProps} from './Touchable';

interface RoundButtonProps extends Omit<TouchableProps, 'children'> {
  icon: IconName;
  /** Its name for screen readers. */
  label: string;
}

export function RoundButton({icon, label, style, ...props}: RoundButtonProps) {
  const {raised, hairline} = usePalette();
  return (
    <Touchable
      aria-label={label}
      style={[
        styles.button,
        {backgroundColor: raised, borderColor: hairline},
        style,
      ]}
      {...props}
    >
      <Icon name={icon} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    borderWidth: 1,
  },
});
