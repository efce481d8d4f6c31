import {StyleSheet, View} from 'react-native';
import {radius, space} from '../../theme/tokens';
import {AppText} from './AppText';
import {FieldLabel, type FieldLabelProps} from './FieldLabel';
import {usePalette} from './Ground';
import {Touchable} from './Touchable';

export interface RadioOption<Value> {
  value: Value;
  label: string;
}

interface RadioGroupProps<Value> extends FieldLabelProps {
  options: readonly RadioOption<Value>[];
  value: Value;
  onChange(value: Value): void;
}

export function RadioGroup<Value extends string>({
  label,
  description,
  options,
  value,
  onChange,
}: RadioGroupProps<Value>) {
  const palette = usePalette();
  const plain = {
    backgroundColor: palette.raised,
    borderColor: palette.hairline,
  };
  const chosen = {
    backgroundColor: palette.accentTint,
    borderColor: palette.accentText,
  };
  // Near-equal shares of the row, which large text may still outgrow and wrap.
  const share = {minWidth: `${104 / options.length - 4}%`} as const;
  return (
    <View role="radiogroup" aria-label={label} style={styles.group}>
      <FieldLabel label={label} description={description} />
      <View style={styles.options}>
        {options.map(option => {
          const checked = option.value === value;
          return (
            <Touchable
              key={option.value}
              role="radio"
              aria-checked={checked}
              onPress={() => onChange(option.value)}
              style={[styles.option, share, checked ? chosen : plain]}
            >
              <AppText variant="label" tone={checked ? 'accent' : 'text'}>
                {option.label}
              </AppText>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  group: {gap: space.s},
  options: {flexDirection: 'row', flexWrap: 'wrap', gap: space.s},
  option: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: space.s,
    borderRadius: radius.control,
    borderWidth: 1.5,
  },
});
