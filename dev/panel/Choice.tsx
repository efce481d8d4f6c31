import {useStore} from 'zustand';
import {conditions, setConditions, type Conditions} from '../world/conditions';
import {InputKey} from './Key';

interface ChoiceProps<Name extends keyof Conditions> {
  label: string;
  condition: Name;
  /** Each value's label. */
  options: Record<Conditions[Name], string>;
}

export function Choice<Name extends keyof Conditions>({
  label,
  condition,
  options,
}: ChoiceProps<Name>) {
  const chosen = useStore(conditions, now => now[condition]);
  return (
    <div className="row" role="radiogroup" aria-label={label}>
      <span className="name">{label}</span>
      {Object.entries<string>(options).map(([value, text]) => (
        <InputKey
          key={value}
          type="radio"
          name={condition}
          label={text}
          checked={value === chosen}
          onChange={() => setConditions({[condition]: value})}
        />
      ))}
    </div>
  );
}
