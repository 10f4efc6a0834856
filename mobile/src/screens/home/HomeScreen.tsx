import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FavouriteStopCards } from '@/components/favourites/FavouriteStopCards';
import { NoticesBanner } from '@/components/notices/NoticesBanner';
import { Page } from '@/components/ui/Page';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { useHome } from '@/hooks/plan/useHome';
import { JourneyCard } from '@/screens/journey/JourneyCard';
import { RecentSearches } from '@/screens/plan/RecentSearches';

import { WhereTo } from './WhereTo';

const RECENTS_SHOWN = 3;

export const HomeScreen = (): ReactElement => {
  const { t } = useTranslation(['plan', 'common']);
  const { networkName, current, locating, plan, openCurrent, repeat } =
    useHome();

  return (
    <Page title={t('common:appName')}>
      <WhereTo networkName={networkName} onPress={plan} />
      <NoticesBanner />
      {current && (
        <>
          <SectionTitle>{t('yourJourney')}</SectionTitle>
          <JourneyCard
            journey={current.journey}
            foundAt={current.foundAt}
            ends={current}
            onPress={openCurrent}
          />
        </>
      )}
      <FavouriteStopCards />
      <RecentSearches
        limit={RECENTS_SHOWN}
        locating={locating}
        onPick={repeat}
      />
    </Page>
  );
};
