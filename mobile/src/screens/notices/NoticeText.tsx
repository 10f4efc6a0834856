import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { NoticeProps } from '@/components/notices/NoticeRow';
import { LineRow } from '@/components/transit/LineRow';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { useAffectedLines } from '@/hooks/notices/useAffectedLines';
import { useNoticeWords } from '@/hooks/notices/useNoticeWords';

import { NoticeTags } from './NoticeTags';

/** The whole of a notice: its text, every period and every line. */
export const NoticeText = (props: NoticeProps): ReactElement => {
  const { t } = useTranslation('notices');
  const { title, body, dates } = useNoticeWords(props.notice, props.now);
  const lines = useAffectedLines(props.notice);
  const tone = props.stale ? 'muted' : 'ink';

  return (
    <>
      <Card>
        <NoticeTags {...props} />
        <AppText role="heading" variant="heading" maxScale={1.6} tone={tone}>
          {title}
        </AppText>
        {body ? (
          <AppText selectable tone={tone}>
            {body}
          </AppText>
        ) : null}
      </Card>
      <SectionTitle>{t('when')}</SectionTitle>
      <Card rows>
        {dates.map((period, index) => (
          <ListRow key={index} icon="calendar-outline" title={period} />
        ))}
      </Card>
      {lines.length > 0 && (
        <>
          <SectionTitle>{t('lines')}</SectionTitle>
          <Card rows>
            {lines.map((line) => (
              <LineRow key={line.id} line={line} />
            ))}
          </Card>
        </>
      )}
    </>
  );
};
