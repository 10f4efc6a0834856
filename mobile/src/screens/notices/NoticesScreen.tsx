import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { OfflineBar } from '@/components/status/OfflineBar';
import { QueryStatus } from '@/components/status/QueryStatus';
import { ChoiceChips } from '@/components/ui/ChoiceChips';
import { Page } from '@/components/ui/Page';
import { StatusPanel } from '@/components/ui/StatusPanel';
import { useNoticeBoard } from '@/hooks/notices/useNoticeBoard';
import { useNoticeFilter } from '@/hooks/notices/useNoticeFilter';
import { space, useTextScale } from '@/theme';

import { NoticeCard } from './NoticeCard';

export const NoticesScreen = (): ReactElement => {
  const { t } = useTranslation(['notices', 'common']);
  const { isHuge } = useTextScale();
  const { query, all, now, stale } = useNoticeBoard();
  const { chips, shown } = useNoticeFilter(all);

  const nothingShown =
    all.length === 0
      ? { title: t('none'), body: t('noneHint') }
      : {
          title: t('noneOfKind'),
          action: { label: t('showAll'), onPress: () => chips.onChange('all') },
        };

  return (
    <Page
      title={t('common:screens.Notices')}
      top={<OfflineBar updatedAt={query.dataUpdatedAt} />}
      onRefresh={query.refetch}
    >
      <ScrollView
        horizontal={!isHuge}
        showsHorizontalScrollIndicator={false}
        style={styles.edgeToEdge}
        contentContainerStyle={styles.chips}
      >
        <ChoiceChips {...chips} />
      </ScrollView>
      <QueryStatus query={query} />
      {query.data && shown.length === 0 && (
        <StatusPanel icon="megaphone-outline" {...nothingShown} />
      )}
      {shown.map((notice) => (
        <NoticeCard key={notice.id} notice={notice} now={now} stale={stale} />
      ))}
    </Page>
  );
};

const styles = StyleSheet.create({
  edgeToEdge: { flexGrow: 0, marginHorizontal: -space.lg },
  chips: { paddingHorizontal: space.lg, paddingVertical: space.xs },
});
