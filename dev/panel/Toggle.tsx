import {useStore} from 'zustand';
import type {IconName} from '../../src/components/common/Icon';
import {conditions, setConditions, type Conditions} from '../world/conditions';
import {InputKey} from './Key';

interface ToggleProps<Name extends keyof Conditions> {
  label: string;
  icon?: IconName;
  condition: Name;
  /** While it is on. Off is the condition's default. */
  value: Conditions[Name];
}

export function Toggle<Name extends keyof Conditions>({
  condition,
  value,
  ...face
}: ToggleProps<Name>) {
  const on = useStore(conditions, now => now[condition] === value);
  return (
    <InputKey
      {...face}
      type="checkbox"
      checked={on}
      onChange={() => setConditions({[condition]: on ? undefined : value})}
    />
  );
}
