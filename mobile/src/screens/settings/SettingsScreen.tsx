import { LANGUAGES } from '@badator/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Page } from '@/components/ui/Page';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { Segments } from '@/components/ui/Segments';
import { useLanguage } from '@/hooks/common/useLanguage';
import { LANGUAGE_NAMES } from '@/i18n/languageNames';
import { useStoreDispatch, useStoreSelector } from '@/store/hooks';
import { languageChosen, settingsChanged } from '@/store/slices/settingsSlice';

import { NotificationChoices } from './NotificationChoices';

const LANGUAGE_OPTIONS = LANGUAGES.map((value) => ({
  value,
  label: LANGUAGE_NAMES[value],
}));

export const SettingsScreen = (): ReactElement => {
  const { t } = useTranslation('settings');
  const dispatch = useStoreDispatch();
  const language = useLanguage();
  const largeText = useStoreSelector((state) => state.settings.largeText);

  return (
    <Page>
      <SectionTitle>{t('language')}</SectionTitle>
      <Segments
        label={t('language')}
        options={LANGUAGE_OPTIONS}
        value={language}
        onChange={(chosen) => dispatch(languageChosen(chosen))}
      />
      <SectionTitle>{t('textSize')}</SectionTitle>
      <Segments
        label={t('textSize')}
        options={[
          { value: 'system', label: t('systemText') },
          { value: 'larger', label: t('largerText') },
        ]}
        value={largeText ? 'larger' : 'system'}
        onChange={(size) =>
          dispatch(settingsChanged({ largeText: size === 'larger' }))
        }
      />
      <SectionTitle>{t('notifications')}</SectionTitle>
      <NotificationChoices />
    </Page>
  );
};
