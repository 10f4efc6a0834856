import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useIsFocused } from '@react-navigation/native';

import { Banner } from '@/components/ui/Banner';
import type { Lookup } from '@/hooks/scan/useCodeLookup';
import { useRefusal } from '@/hooks/scan/useRefusal';

import { WaysOn } from './WaysOn';

interface Props {
  lookup: Lookup | null;
}

/** What became of the last code that the camera read. */
export const ScanOutcome = ({ lookup }: Props): ReactElement | null => {
  const { t } = useTranslation('scan');
  const focused = useIsFocused();
  const refusal = useRefusal(lookup);

  if (lookup?.status === 'opened' && focused) {
    return (
      <Banner
        icon="checkmark-circle"
        title={lookup.stop.label}
        body={t('showAgain')}
        onPress={lookup.open}
      />
    );
  }
  return (
    refusal && (
      <>
        <Banner alert tone="incident" {...refusal.words} />
        <WaysOn actions={refusal.actions} />
      </>
    )
  );
};
