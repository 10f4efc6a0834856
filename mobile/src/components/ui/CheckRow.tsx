import type { ReactElement } from 'react';

import { Icon } from './Icon';
import { ListRow } from './ListRow';

export interface ToggleProps {
  label: string;
  hint?: string;
  value: boolean;
  onChange: (value: boolean) => void;
  disabled?: boolean;
}

export const CheckRow = ({
  label,
  hint,
  value,
  onChange,
  disabled,
}: ToggleProps): ReactElement => (
  <ListRow
    role="checkbox"
    aria-checked={value}
    title={label}
    subtitle={hint}
    disabled={disabled}
    onPress={() => onChange(!value)}
    leading={
      <Icon
        name={value ? 'checkbox' : 'square-outline'}
        size={26}
        tone={value && !disabled ? 'primary' : 'muted'}
      />
    }
    trailing={null}
  />
);
