import { instantAt } from '@badator/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryStatus } from '@/components/status/QueryStatus';
import { AppText } from '@/components/ui/AppText';
import { BrandPanel } from '@/components/ui/BrandPanel';
import { Card } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { Page } from '@/components/ui/Page';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { APP_VERSION } from '@/constants/app';
import { useNetworkTime } from '@/hooks/common/useNetworkTime';
import { useNetwork } from '@/hooks/queries/useNetwork';

export const AboutScreen = (): ReactElement => {
  const { t } = useTranslation(['about', 'common']);
  const { date, offsets } = useNetworkTime();
  const query = useNetwork();
  const network = query.data;
  const localDate = (iso: string): string =>
    date(instantAt(offsets, Date.parse(iso)));

  return (
    <Page>
      <BrandPanel>
        <AppText variant="title" tone="onBrand" maxScale={1.5}>
          {t('common:appName')}
        </AppText>
        <AppText tone="onBrand">{t('summary')}</AppText>
        <AppText variant="label" tone="onBrand">
          {t('version', { version: APP_VERSION })}
        </AppText>
      </BrandPanel>
      <SectionTitle>{t('data')}</SectionTitle>
      {network ? (
        <Card rows>
          <ListRow title={t('network')} subtitle={network.name} />
          <ListRow
            title={t('timetable')}
            subtitle={`${localDate(network.timetable.firstDate)} – ${localDate(network.timetable.lastDate)}`}
          />
          {network.dataCredit !== '' && (
            <ListRow title={t('dataCredit')} subtitle={network.dataCredit} />
          )}
        </Card>
      ) : (
        <QueryStatus query={query} />
      )}
      <SectionTitle>{t('credits')}</SectionTitle>
      <Card rows>
        <ListRow title={t('typeface')} subtitle={t('typefaceCredit')} />
        <ListRow title={t('icons')} subtitle={t('iconsCredit')} />
      </Card>
    </Page>
  );
};
