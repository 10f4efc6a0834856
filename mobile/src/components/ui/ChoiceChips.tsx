import type { ReactElement } from 'react';

import { corner, makeStyles, space } from '@/theme';

import { RadioGroup, type ChoiceProps } from './RadioGroup';

/** One choice out of several, as chips that wrap. */
export const ChoiceChips = <Value extends string>(
  props: ChoiceProps<Value>,
): ReactElement => {
  const styles = useStyles();
  return (
    <RadioGroup {...props} style={styles.chips} optionStyle={styles.chip} />
  );
};

const useStyles = makeStyles((palette) => ({
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  chip: {
    backgroundColor: palette.card,
    borderColor: palette.hairline,
    borderRadius: corner.pill,
    borderWidth: 1,
    paddingHorizontal: space.lg,
  },
}));
