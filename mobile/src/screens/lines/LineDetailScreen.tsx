import { linesWithIncident } from '@badator/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { LineStar } from '@/components/favourites/LineStar';
import { NoticeSection } from '@/components/notices/NoticeSection';
import { OfflineBar } from '@/components/status/OfflineBar';
import { QueryStatus } from '@/components/status/QueryStatus';
import { LineName } from '@/components/transit/LineName';
import { Card } from '@/components/ui/Card';
import { Page } from '@/components/ui/Page';
import { useLine } from '@/hooks/queries/useLine';
import { space } from '@/theme';
import type { ScreenProps } from '@/types/navigation';

import { LineRoute } from './LineRoute';

export const LineDetailScreen = ({
  route,
}: ScreenProps<'LineDetail'>): ReactElement => {
  const { t } = useTranslation('lines');
  const query = useLine(route.params.lineId);
  const line = query.data;

  return (
    <Page top={<OfflineBar updatedAt={query.dataUpdatedAt} />}>
      <QueryStatus query={query} rows={6} />
      {line && (
        <>
          <Card style={styles.header}>
            <LineName heading line={line} />
            <LineStar line={line} />
          </Card>
          <NoticeSection
            title={t('incidents')}
            concerns={(notice, now) =>
              linesWithIncident([notice], now).has(line.id)
            }
          />
          <LineRoute key={line.id} line={line} />
        </>
      )}
    </Page>
  );
};

const styles = StyleSheet.create({
  header: {
    alignItems: 'flex-start',
    flexDirection: 'row',
    gap: space.xs,
    paddingRight: space.sm,
  },
});
