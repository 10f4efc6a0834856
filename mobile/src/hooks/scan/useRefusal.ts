import { useTranslation } from 'react-i18next';

import type { Action } from '@/components/ui/ActionButton';
import { useFailureWords } from '@/components/ui/FailurePanel';
import type { IconName } from '@/components/ui/Icon';

import type { Lookup } from './useCodeLookup';

interface Refusal {
  words: { title: string; body: string; icon: IconName };
  /** The ways on from here, the most useful first. */
  actions: Action[];
}

/** Why a code opened no stop. Null for a lookup that has not failed. */
export const useRefusal = (lookup: Lookup | null): Refusal | null => {
  const { t } = useTranslation(['scan', 'common']);
  const failed = lookup?.status === 'failed' ? lookup : null;
  const { passes, ...words } = useFailureWords(failed?.error);

  if (lookup?.status === 'notACode') {
    const text = t('notACode', { returnObjects: true });
    return { words: { ...text, icon: 'qr-code-outline' }, actions: [] };
  }
  if (!failed) return null;
  if (!passes) return { words, actions: [] };

  const { openSaved, retry } = failed;
  const actions: Action[] = [
    { label: t('common:retry'), icon: 'refresh', onPress: retry },
  ];
  if (openSaved) {
    const label = t('showSaved');
    actions.unshift({ label, icon: 'time-outline', onPress: openSaved });
  }
  return { words, actions };
};
