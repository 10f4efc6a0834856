import { inLanguage, type PrivacyStatement } from '@badator/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Pill } from '@/components/ui/Pill';
import { useLanguage } from '@/hooks/common/useLanguage';
import { space } from '@/theme';

import { Point, Topic } from './Topic';

/** The part of the screen that the network's owner states. */
export const OwnerTopics = ({
  controller,
  contact,
  retentionDays,
  recipients,
}: PrivacyStatement): ReactElement => {
  const { t } = useTranslation('privacy');
  const language = useLanguage();

  return (
    <>
      <Topic icon="business-outline" title={t('owner.title')}>
        <Point title={controller} text={t('owner.contact', { contact })} />
        <Point
          title={t('owner.howLong')}
          text={t('owner.retention', { count: retentionDays })}
        />
      </Topic>
      <Topic icon="people-outline" title={t('recipients.title')}>
        <Point
          text={t(
            recipients.length > 0 ? 'recipients.some' : 'recipients.none',
          )}
        />
        {recipients.map(({ name, purpose, receives }) => (
          <Point key={name} title={name} text={inLanguage(purpose, language)}>
            <View style={styles.pills}>
              {receives.map((datum) => (
                <Pill
                  key={datum}
                  tone="primary"
                  label={t(`recipients.${datum}`)}
                />
              ))}
            </View>
          </Point>
        ))}
      </Topic>
    </>
  );
};

const styles = StyleSheet.create({
  pills: { flexDirection: 'row', flexWrap: 'wrap', gap: space.xs },
});
