import {Pressable, StyleSheet} from 'react-native';
import {Switch} from 'react-native-paper';
import {space, touchTarget} from '../../theme/tokens';
import {FieldLabel, type FieldLabelProps} from './FieldLabel';

interface SwitchRowProps extends FieldLabelProps {
  value: boolean;
  onChange(value: boolean): void;
  disabled?: boolean;
}

/** A thumb may hit the whole row. Screen readers and keyboards get the switch. */
export function SwitchRow({
  label,
  description,
  value,
  onChange,
  disabled,
}: SwitchRowProps) {
  return (
    <Pressable
      accessible={false}
      tabIndex={-1}
      disabled={disabled}
      onPress={() => onChange(!value)}
      style={styles.row}
    >
      <FieldLabel label={label} description={description} />
      <Switch
        aria-label={label}
        value={value}
        disabled={disabled}
        onValueChange={onChange}
        style={[styles.switch, disabled && styles.disabled]}
      />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.l,
    minHeight: touchTarget,
  },
  switch: {alignSelf: 'center'},
  disabled: {opacity: 0.4},
});
