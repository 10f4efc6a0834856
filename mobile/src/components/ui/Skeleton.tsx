import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type DimensionValue } from 'react-native';

import { corner, makeStyles, space } from '@/theme';

import { Card } from './Card';

interface BlockProps {
  width?: DimensionValue;
  height?: number;
}

/** A grey block in the place of something that is on its way. */
export const Skeleton = ({
  width = '100%',
  height = space.lg,
}: BlockProps): ReactElement => (
  <View style={[useStyles().block, { height, width }]} />
);

interface RowsProps {
  count?: number;
}

/** The shape of a card of rows, which a screen reader hears as "Loading". */
export const SkeletonRows = ({ count = 3 }: RowsProps): ReactElement => {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View accessible role="progressbar" aria-label={t('loading')}>
      <Card rows>
        {Array.from({ length: count }, (_, index) => (
          <View key={index} style={styles.row}>
            <Skeleton width={40} height={40} />
            <View style={styles.lines}>
              <Skeleton width="75%" />
              <Skeleton width="45%" height={space.md} />
            </View>
          </View>
        ))}
      </Card>
    </View>
  );
};

const useStyles = makeStyles((palette) => ({
  block: { backgroundColor: palette.mutedTint, borderRadius: corner.sm },
  row: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: space.md,
    padding: space.lg,
  },
  lines: { flex: 1, gap: space.sm },
}));
