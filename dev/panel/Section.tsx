import type {ReactNode} from 'react';
import type {IconName} from '../../src/components/common/Icon';
import {Glyph} from './Glyph';

interface SectionProps {
  icon: IconName;
  title: string;
  open?: boolean;
  children: ReactNode;
}

export function Section({icon, title, open, children}: SectionProps) {
  return (
    <details open={open}>
      <summary>
        <span className="badge">
          <Glyph name={icon} />
        </span>
        <h2>{title}</h2>
        <span className="chevron">
          <Glyph name="chevron-down" />
        </span>
      </summary>
      {children}
    </details>
  );
}
