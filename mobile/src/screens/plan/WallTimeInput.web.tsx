import { useState, type ReactElement } from 'react';

import {
  corner,
  space,
  TOUCH_TARGET,
  typeScale,
  usePalette,
  useTextScale,
} from '@/theme';

import { isoPart, type WallTimeInputProps } from './wallTimeParts';

export const WallTimeInput = ({
  part,
  label,
  value,
  earliest,
  latest,
  onChange,
}: WallTimeInputProps): ReactElement => {
  const palette = usePalette();
  const { applied } = useTextScale();
  // A half-typed input reads as empty. Writing the last value back would undo the typing.
  const [isHalfTyped, setHalfTyped] = useState(false);

  return (
    <input
      type={part}
      aria-label={label}
      required
      value={isHalfTyped ? '' : isoPart(value, part)}
      {...(part === 'date' && {
        min: isoPart(earliest, part),
        max: isoPart(latest, part),
      })}
      onChange={({ target }) => {
        setHalfTyped(target.value === '');
        if (target.value !== '') onChange(target.valueAsNumber);
      }}
      onBlur={() => setHalfTyped(false)}
      style={{
        backgroundColor: palette.card,
        border: `1px solid ${palette.outline}`,
        borderRadius: corner.md,
        boxSizing: 'border-box',
        color: palette.ink,
        fontFamily: typeScale.strong.fontFamily,
        fontSize: typeScale.strong.fontSize * applied,
        minHeight: TOUCH_TARGET,
        padding: space.md,
        width: '100%',
      }}
    />
  );
};
