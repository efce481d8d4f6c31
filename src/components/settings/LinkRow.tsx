import {StyleSheet} from 'react-native';
import {onPaper, space} from '../../theme/tokens';
import {FieldLabel, type FieldLabelProps} from '../common/FieldLabel';
import {Icon, type IconName} from '../common/Icon';
import {Touchable, type TouchableProps} from '../common/Touchable';

interface LinkRowProps
  extends FieldLabelProps, Pick<TouchableProps, 'onPress' | 'aria-expanded'> {
  icon?: IconName;
}

export function LinkRow({
  label,
  description,
  icon = 'chevron-right',
  ...props
}: LinkRowProps) {
  return (
    <Touchable style={styles.row} {...props}>
      <FieldLabel label={label} description={description} />
      <Icon name={icon} color={onPaper.outline} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', gap: space.s},
});
