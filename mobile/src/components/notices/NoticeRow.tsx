import type { Notice } from '@badator/contract';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { AppText } from '@/components/ui/AppText';
import { ListRow } from '@/components/ui/ListRow';
import { useNoticeWords } from '@/hooks/notices/useNoticeWords';

import { lookOf } from './categoryLooks';

export interface NoticeProps {
  notice: Notice;
  now: number;
  stale: boolean;
}

/** A notice in brief, on the screen of a stop or a line. */
export const NoticeRow = ({
  notice,
  now,
  stale,
}: NoticeProps): ReactElement => {
  const navigation = useNavigation();
  const { title, body, category, upcoming, dates } = useNoticeWords(
    notice,
    now,
  );
  const look = lookOf(notice.category, stale || Boolean(upcoming));

  return (
    <ListRow
      {...look}
      title={title}
      onPress={() =>
        navigation.navigate('NoticeDetail', { noticeId: notice.id })
      }
    >
      <AppText variant="label" tone={look.tone}>
        {upcoming ? `${upcoming} · ${dates[0]}` : category}
      </AppText>
      {body ? (
        <AppText variant="caption" tone="muted" numberOfLines={2}>
          {body}
        </AppText>
      ) : null}
    </ListRow>
  );
};
