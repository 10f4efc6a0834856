import { instantAt, type JourneyQuery } from '@badator/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { usePlaceWords } from '@/components/places/usePlaceWords';
import { ActionButton } from '@/components/ui/ActionButton';
import { AppText } from '@/components/ui/AppText';
import { Banner } from '@/components/ui/Banner';
import { FailurePanel, useFailureWords } from '@/components/ui/FailurePanel';
import { useNetworkTime } from '@/hooks/common/useNetworkTime';
import { useNetwork } from '@/hooks/queries/useNetwork';
import { RequestFailure } from '@/services/backend/failure';

interface Props {
  error: Error;
  query: JourneyQuery;
  /** Earlier results are still on screen, and stay the main thing. */
  isRefresh: boolean;
  onRetry: () => void;
  onChangeSearch: () => void;
}

/** The end of the journey, or the date, that a failure is about. */
const useCulprit = (error: Error, query: JourneyQuery): string | null => {
  const { t } = useTranslation('journey');
  const { fullName } = usePlaceWords();
  const { offsets, date } = useNetworkTime();
  const lastDate = useNetwork().data?.timetable.lastDate;

  if (!(error instanceof RequestFailure)) return null;
  if (error.field) {
    return t(`about.${error.field}`, { place: fullName(query[error.field]) });
  }
  return error.kind === 'timetable_not_published' && lastDate
    ? t('publishedUntil', {
        date: date(instantAt(offsets, Date.parse(lastDate))),
      })
    : null;
};

export const SearchFailure = ({
  error,
  query,
  isRefresh,
  onRetry,
  onChangeSearch,
}: Props): ReactElement => {
  const { t } = useTranslation('journey');
  const { passes, icon, title } = useFailureWords(error);
  const culprit = useCulprit(error, query);

  if (isRefresh) {
    return (
      <Banner
        alert
        tone="incident"
        icon={icon}
        title={title}
        body={t('aged')}
        onPress={onRetry}
      />
    );
  }
  return (
    <FailurePanel error={error} onRetry={onRetry}>
      {culprit && (
        <AppText variant="strong" centred>
          {culprit}
        </AppText>
      )}
      {!passes && <ActionButton label={t('change')} onPress={onChangeSearch} />}
    </FailurePanel>
  );
};
