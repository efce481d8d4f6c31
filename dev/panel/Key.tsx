import type {ComponentProps} from 'react';
import type {IconName} from '../../src/components/common/Icon';
import {Glyph} from './Glyph';

interface KeyFace {
  label: string;
  icon?: IconName;
}

function Face({label, icon}: KeyFace) {
  return (
    <>
      {icon && <Glyph name={icon} />}
      <span>{label}</span>
    </>
  );
}

export function ButtonKey({
  label,
  icon,
  ...button
}: KeyFace & ComponentProps<'button'>) {
  return (
    <button className="key" {...button}>
      <Face label={label} icon={icon} />
    </button>
  );
}

/** A radio button, checkbox or file picker. */
export function InputKey({
  label,
  icon,
  ...input
}: KeyFace & ComponentProps<'input'>) {
  return (
    <label className="key">
      <Face label={label} icon={icon} />
      <input {...input} />
    </label>
  );
}
