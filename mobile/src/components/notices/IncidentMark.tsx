import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Pill } from '@/components/ui/Pill';
import { useIncidentLines } from '@/hooks/notices/useIncidentLines';

import { lookOf } from './categoryLooks';

interface Props {
  lineId: string;
}

/** The incident icon and its word, or nothing while the line runs as usual. */
export const IncidentMark = ({ lineId }: Props): ReactElement | null => {
  const { t } = useTranslation('notices');
  return useIncidentLines().has(lineId) ? (
    <Pill {...lookOf('incident')} label={t('category.incident')} />
  ) : null;
};
