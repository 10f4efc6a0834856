import type { ReactElement } from 'react';

import { corner, makeStyles, space, useTextScale } from '@/theme';

import { RadioGroup, type ChoiceProps } from './RadioGroup';

/** One choice out of two or three, side by side, or stacked when text is huge. */
export const Segments = <Value extends string>(
  props: ChoiceProps<Value>,
): ReactElement => {
  const styles = useStyles();
  const { isHuge } = useTextScale();
  return (
    <RadioGroup
      {...props}
      style={[styles.track, !isHuge && styles.across]}
      optionStyle={[styles.segment, !isHuge && styles.equal]}
    />
  );
};

const useStyles = makeStyles((palette) => ({
  track: {
    backgroundColor: palette.mutedTint,
    borderRadius: corner.md + space.xs,
    padding: space.xs,
  },
  across: { flexDirection: 'row' },
  segment: { borderRadius: corner.md, paddingHorizontal: space.xs },
  equal: { flex: 1 },
}));
