import { Children, Fragment, isValidElement } from 'react';
import type { ReactElement, ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { Divider } from 'react-native-paper';

import { corner, makeStyles, space } from '@/theme';

import { Tappable } from './Tappable';

interface Props {
  /** Its children are rows: they reach the edges, with a hairline between them. */
  rows?: boolean;
  /** Makes the whole card one button. */
  onPress?: () => void;
  phoneLabel?: string;
  style?: StyleProp<ViewStyle>;
  testID?: string;
  children: ReactNode;
}

const divided = (children: ReactNode): ReactNode =>
  Children.toArray(children).map((row, index) => (
    <Fragment key={isValidElement(row) ? row.key : index}>
      {index > 0 && <Divider />}
      {row}
    </Fragment>
  ));

export const Card = ({
  rows,
  onPress,
  phoneLabel,
  style,
  testID,
  children,
}: Props): ReactElement => {
  const styles = useStyles();
  const shared = {
    testID,
    style: [styles.card, rows ? styles.rows : styles.padded, style],
    children: rows ? divided(children) : children,
  };

  return onPress ? (
    <Tappable phoneLabel={phoneLabel} onPress={onPress} {...shared} />
  ) : (
    <View {...shared} />
  );
};

const useStyles = makeStyles((palette) => ({
  card: {
    backgroundColor: palette.card,
    borderColor: palette.hairline,
    borderRadius: corner.lg,
    borderWidth: 1,
    boxShadow: palette.shadow,
  },
  padded: { gap: space.md, padding: space.lg },
  rows: { overflow: 'hidden' },
}));
