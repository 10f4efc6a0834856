import { CATEGORIES } from '@badator/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/Banner';
import { Card } from '@/components/ui/Card';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { useServices } from '@/services/services';
import { useStoreDispatch, useStoreSelector } from '@/store/hooks';
import {
  pushCategoryToggled,
  settingsChanged,
} from '@/store/slices/settingsSlice';

export const NotificationChoices = (): ReactElement => {
  const { t } = useTranslation(['settings', 'notices']);
  const { push } = useServices();
  const dispatch = useStoreDispatch();
  const hasLines = useStoreSelector(
    (state) => state.favourites.lines.length > 0,
  );
  const { pushEnabled, pushCategories, favouriteAlertsOnly } = useStoreSelector(
    (state) => state.settings,
  );

  return (
    <>
      {!push && (
        <Banner
          tone="muted"
          title={t('noDelivery')}
          body={t('noDeliveryHint')}
        />
      )}
      <Card rows>
        <SwitchRow
          label={t('pushEnabled')}
          value={pushEnabled}
          onChange={(on) => dispatch(settingsChanged({ pushEnabled: on }))}
        />
      </Card>
      <Card rows>
        {CATEGORIES.map((category) => (
          <SwitchRow
            key={category}
            label={t(`notices:filters.${category}`)}
            value={pushCategories.includes(category)}
            disabled={!pushEnabled || favouriteAlertsOnly}
            onChange={() => dispatch(pushCategoryToggled(category))}
          />
        ))}
      </Card>
      <Card rows>
        <SwitchRow
          label={t('favouritesOnly')}
          hint={t(
            favouriteAlertsOnly && !hasLines
              ? 'noFavouriteLines'
              : 'favouritesOnlyHint',
          )}
          value={favouriteAlertsOnly}
          disabled={!pushEnabled}
          onChange={(on) =>
            dispatch(settingsChanged({ favouriteAlertsOnly: on }))
          }
        />
      </Card>
    </>
  );
};
