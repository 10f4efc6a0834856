import type { Notice } from '@badator/contract';
import type { ReactElement } from 'react';

import { Card } from '@/components/ui/Card';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { useNoticeBoard } from '@/hooks/notices/useNoticeBoard';

import { NoticeRow } from './NoticeRow';

interface Props {
  title: string;
  concerns: (notice: Notice, now: number) => boolean;
}

/** Some of the notices under a heading, or nothing when there are none. */
export const NoticeSection = ({
  title,
  concerns,
}: Props): ReactElement | null => {
  const { all, now, stale } = useNoticeBoard();
  const notices = all.filter((notice) => concerns(notice, now));
  if (notices.length === 0) return null;

  return (
    <>
      <SectionTitle>{title}</SectionTitle>
      <Card rows>
        {notices.map((notice) => (
          <NoticeRow key={notice.id} notice={notice} now={now} stale={stale} />
        ))}
      </Card>
    </>
  );
};
