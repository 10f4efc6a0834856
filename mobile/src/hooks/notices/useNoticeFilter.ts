import { CATEGORIES, type Notice } from '@badator/contract';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { ChoiceProps } from '@/components/ui/RadioGroup';
import { announce } from '@/utils/announce';

const FILTERS = ['all', ...CATEGORIES] as const;
type Filter = (typeof FILTERS)[number];

interface NoticeFilter {
  chips: ChoiceProps<Filter>;
  shown: Notice[];
}

export const useNoticeFilter = (notices: Notice[]): NoticeFilter => {
  const { t } = useTranslation('notices');
  const [chosen, setChosen] = useState<Filter>('all');

  const passing = (filter: Filter): Notice[] =>
    notices.filter(({ category }) => filter === 'all' || category === filter);

  return {
    shown: passing(chosen),
    chips: {
      label: t('filter'),
      options: FILTERS.map((value) => ({
        value,
        label: t(`filters.${value}`),
      })),
      value: chosen,
      onChange: (filter) => {
        setChosen(filter);
        announce(t('listed', { count: passing(filter).length }));
      },
    },
  };
};
