import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/Banner';
import { useNoticeBoard } from '@/hooks/notices/useNoticeBoard';
import { useLines } from '@/hooks/queries/useLines';

import { lookOf } from './categoryLooks';

/** Counts the active notices, in amber when one of them is an incident. */
export const NoticesBanner = (): ReactElement | null => {
  const { t } = useTranslation('notices');
  const navigation = useNavigation();
  const { active, stale } = useNoticeBoard();
  // Saved along with the notices, so that offline they can still name their lines.
  useLines();
  if (active.length === 0) return null;

  const disrupted = active.some(({ category }) => category === 'incident');
  return (
    <Banner
      {...lookOf(disrupted ? 'incident' : 'alert', stale)}
      title={t('active', { count: active.length })}
      onPress={() => navigation.navigate('Tabs', { screen: 'Notices' })}
    />
  );
};
