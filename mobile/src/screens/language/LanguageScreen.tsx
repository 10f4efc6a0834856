import { LANGUAGES } from '@badator/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { AppText } from '@/components/ui/AppText';
import { BrandPanel } from '@/components/ui/BrandPanel';
import { Card } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { Page } from '@/components/ui/Page';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { LANGUAGE_NAMES } from '@/i18n/languageNames';
import { useStoreDispatch } from '@/store/hooks';
import { languageChosen } from '@/store/slices/settingsSlice';
import { space } from '@/theme';

export const LanguageScreen = (): ReactElement => {
  const { t } = useTranslation();
  const dispatch = useStoreDispatch();

  return (
    <SafeAreaView edges={['top']} style={styles.screen}>
      <Page>
        <BrandPanel style={styles.welcome}>
          <View style={styles.name}>
            <AppText role="heading" variant="display" tone="onBrand">
              {t('appName')}
            </AppText>
            <AppText tone="onBrand">{t('language.tagline')}</AppText>
          </View>
        </BrandPanel>
        <SectionTitle>{t('language.choose')}</SectionTitle>
        <Card rows>
          {LANGUAGES.map((language) => {
            const ownName = LANGUAGE_NAMES[language];
            const translated = t(`language.${language}`);
            return (
              <ListRow
                key={language}
                title={ownName}
                subtitle={translated === ownName ? undefined : translated}
                onPress={() => dispatch(languageChosen(language))}
                style={styles.option}
              />
            );
          })}
        </Card>
        <AppText variant="caption" tone="muted" centred>
          {t('language.later')}
        </AppText>
      </Page>
    </SafeAreaView>
  );
};

const styles = StyleSheet.create({
  screen: { flex: 1 },
  welcome: { flexGrow: 1, justifyContent: 'center', padding: space.xl },
  name: { gap: space.xs, marginTop: space.md },
  option: { minHeight: 68 },
});
