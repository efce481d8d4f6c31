import {useSettings} from '../../hooks/useStores';
import type {Settings} from '../../store/settings';
import type {FieldLabelProps} from '../common/FieldLabel';
import {RadioGroup} from '../common/RadioGroup';
import {SwitchRow} from '../common/SwitchRow';

type FieldOf<Type> = {
  [Field in keyof Settings]: Settings[Field] extends Type ? Field : never;
}[keyof Settings];

interface SettingSwitchProps extends FieldLabelProps {
  field: FieldOf<boolean>;
}

interface SettingChoiceProps<
  Field extends FieldOf<string>,
> extends FieldLabelProps {
  field: Field;
  values: readonly Settings[Field][];
}

function useField<Field extends keyof Settings>(field: Field) {
  const value = useSettings((settings: Settings) => settings[field]);
  const update = useSettings(settings => settings.update);
  return {value, onChange: (next: Settings[Field]) => update({[field]: next})};
}

export function SettingSwitch({field, ...words}: SettingSwitchProps) {
  return <SwitchRow {...words} {...useField(field)} />;
}

export function SettingChoice<Field extends FieldOf<string>>({
  field,
  values,
  ...words
}: SettingChoiceProps<Field>) {
  const options = values.map(value => ({
    value,
    label: value[0].toUpperCase() + value.slice(1),
  }));
  return <RadioGroup options={options} {...words} {...useField(field)} />;
}
