import { affectsStop, type StopDetail } from '@badator/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { NoticeSection } from '@/components/notices/NoticeSection';
import { LineRow } from '@/components/transit/LineRow';
import { Card } from '@/components/ui/Card';
import { SectionTitle } from '@/components/ui/SectionTitle';

interface Props {
  stop: StopDetail;
}

/** The lines that call at a stop, after the notices that reach it only through them. */
export const StopLines = ({
  stop: { id, lines },
}: Props): ReactElement | null => {
  const { t } = useTranslation('stop');
  if (lines.length === 0) return null;
  const lineIds = lines.map((line) => line.id);

  return (
    <>
      <NoticeSection
        title={t('lineNotices')}
        concerns={(notice) =>
          affectsStop(notice, id, lineIds) && !affectsStop(notice, id, [])
        }
      />
      <SectionTitle>{t('lines')}</SectionTitle>
      <Card rows>
        {lines.map((line) => (
          <LineRow key={line.id} line={line} />
        ))}
      </Card>
    </>
  );
};
