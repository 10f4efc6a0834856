import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/ui/AppText';
import { BrandPanel } from '@/components/ui/BrandPanel';
import { Icon } from '@/components/ui/Icon';
import { Tappable } from '@/components/ui/Tappable';
import { corner, makeStyles, space } from '@/theme';

interface Props {
  networkName: string | undefined;
  onPress: () => void;
}

export const WhereTo = ({ networkName, onPress }: Props): ReactElement => {
  const { t } = useTranslation(['plan', 'common']);
  const styles = useStyles();
  return (
    <BrandPanel>
      <AppText variant="strong" tone="onBrand">
        {networkName ?? t('common:language.tagline')}
      </AppText>
      <Tappable label={t('whereTo')} onPress={onPress} style={styles.field}>
        <Icon name="search" tone="primary" />
        <AppText variant="heading">{t('whereTo')}</AppText>
      </Tappable>
    </BrandPanel>
  );
};

const useStyles = makeStyles((palette) => ({
  field: {
    alignItems: 'center',
    backgroundColor: palette.card,
    borderRadius: corner.md,
    flexDirection: 'row',
    gap: space.md,
    padding: space.lg,
  },
}));
