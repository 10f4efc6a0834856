import { affectsStop } from '@badator/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { NoticeSection } from './NoticeSection';

interface Props {
  stopId: string;
  lineIds: readonly string[];
}

export const StopNotices = ({ stopId, lineIds }: Props): ReactElement => {
  const { t } = useTranslation();
  return (
    <NoticeSection
      title={t('screens.Notices')}
      concerns={(notice) => affectsStop(notice, stopId, lineIds)}
    />
  );
};
