import type { Place } from '@badator/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native-paper';

import { usePlaceWords } from '@/components/places/usePlaceWords';
import { Card } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { useStoreSelector } from '@/store/hooks';
import type { End } from '@/store/slices/plannerSlice';
import { isMyLocation } from '@/utils/myLocation';

interface Props {
  limit?: number;
  locating: boolean;
  onPick: (ends: Record<End, Place>) => void;
}

export const RecentSearches = ({
  limit,
  locating,
  onPick,
}: Props): ReactElement | null => {
  const { t } = useTranslation('plan');
  const recents = useStoreSelector((state) => state.recents);
  const { fullName, between } = usePlaceWords();
  if (recents.length === 0) return null;

  return (
    <>
      <SectionTitle>{t('recents')}</SectionTitle>
      <Card rows>
        {recents.slice(0, limit).map(({ id, origin, destination }) => (
          <ListRow
            key={id}
            testID="recent-search"
            icon="time-outline"
            tone="muted"
            title={fullName(destination)}
            subtitle={t('startingAt', { from: fullName(origin) })}
            phoneLabel={between(origin, destination)}
            trailing={
              locating && [origin, destination].some(isMyLocation) ? (
                <ActivityIndicator aria-hidden />
              ) : undefined
            }
            onPress={() => onPick({ from: origin, to: destination })}
          />
        ))}
      </Card>
    </>
  );
};
