import { MAX_DAYS_AHEAD } from '@badator/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PlaceSuggestions } from '@/components/places/PlaceSuggestions';
import { ActionButton } from '@/components/ui/ActionButton';
import { Banner } from '@/components/ui/Banner';
import { Page } from '@/components/ui/Page';
import { useKeyboardShown } from '@/hooks/common/useKeyboardShown';
import { useOnline } from '@/hooks/common/useOnline';
import { usePlanner } from '@/hooks/plan/usePlanner';

import { EndsCard } from './EndsCard';
import { FavouritePlaces } from './FavouritePlaces';
import { MyLocationOffer } from './MyLocationOffer';
import { RecentSearches } from './RecentSearches';
import { TimingPicker } from './TimingPicker';

export const PlannerScreen = (): ReactElement => {
  const { t } = useTranslation(['plan', 'common']);
  const isOnline = useOnline();
  const planner = usePlanner();
  const { active, ends, hint, submit } = planner;
  const typed = active ? ends[active].typed : '';
  // Over a keyboard, a Search that cannot be pressed yet would hide the suggestions.
  const needsRoom = useKeyboardShown() && typed !== '' && !submit;

  return (
    <Page
      footer={
        !needsRoom && (
          <ActionButton
            icon="search"
            label={t('search')}
            disabled={!submit}
            busy={submit !== null && planner.locating}
            onPress={() => submit?.()}
          />
        )
      }
    >
      <EndsCard planner={planner} />
      {hint && (
        <Banner
          alert
          tone="incident"
          title={t(`hint.${hint}`, { days: MAX_DAYS_AHEAD })}
        />
      )}
      {active && typed ? (
        <PlaceSuggestions
          key={active}
          text={typed}
          onPick={(place) => planner.pick(active, place)}
        />
      ) : (
        <>
          {!isOnline && (
            <Banner
              icon="cloud-offline-outline"
              tone="muted"
              title={t('common:failure.offline.title')}
            />
          )}
          {planner.offersLocation && (
            <MyLocationOffer
              locating={planner.locating}
              onPress={planner.pickMyLocation}
            />
          )}
        </>
      )}
      <TimingPicker timing={planner.timing} />
      {active && !typed && (
        <FavouritePlaces onPick={(place) => planner.pick(active, place)} />
      )}
      {!typed && (
        <RecentSearches locating={planner.locating} onPick={planner.repeat} />
      )}
    </Page>
  );
};
