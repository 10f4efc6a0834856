import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { lookOf } from '@/components/notices/categoryLooks';
import type { NoticeProps } from '@/components/notices/NoticeRow';
import { Pill } from '@/components/ui/Pill';
import { useNoticeWords } from '@/hooks/notices/useNoticeWords';
import { space } from '@/theme';

export const NoticeTags = ({
  notice,
  now,
  stale,
}: NoticeProps): ReactElement => {
  const { category, upcoming } = useNoticeWords(notice, now);
  return (
    <View style={styles.tags}>
      <Pill {...lookOf(notice.category, stale)} label={category} />
      {upcoming && <Pill icon="time-outline" label={upcoming} />}
    </View>
  );
};

const styles = StyleSheet.create({
  tags: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
});
