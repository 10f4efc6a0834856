import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';

import { OfflineBar } from '@/components/status/OfflineBar';
import { QueryStatus } from '@/components/status/QueryStatus';
import { Page } from '@/components/ui/Page';
import { usePrivacy } from '@/hooks/queries/usePrivacy';
import { useStoreSelector } from '@/store/hooks';

import { DataControls } from './DataControls';
import { OwnerTopics } from './OwnerTopics';
import { Point, Topic } from './Topic';

const SENT = ['searches', 'location', 'feedback', 'email'] as const;

export const PrivacyScreen = (): ReactElement => {
  const { t } = useTranslation('privacy');
  const statement = usePrivacy();
  const installId = useStoreSelector((state) => state.settings.installId);
  const authority = statement.data?.authority;

  return (
    <Page top={<OfflineBar updatedAt={statement.dataUpdatedAt} />}>
      <Topic icon="shield-checkmark-outline" title={t('summary.title')}>
        <Point text={t('summary.text')} />
        <DataControls />
      </Topic>

      <Topic icon="phone-portrait-outline" title={t('device.title')}>
        <Point text={t('device.text')} />
      </Topic>

      <Topic icon="lock-closed-outline" title={t('sent.title')}>
        {SENT.map((datum) => (
          <Point
            key={datum}
            title={t(`sent.${datum}.title`)}
            text={t(`sent.${datum}.text`)}
          />
        ))}
      </Topic>

      <Topic icon="qr-code-outline" title={t('camera.title')}>
        <Point text={t('camera.text')} />
        {/* Only the Android build links ML Kit: see react-native.config.js. */}
        <Point
          text={t(
            Platform.OS === 'android' ? 'camera.mlKit' : 'camera.noReports',
          )}
        />
      </Topic>

      {statement.data ? (
        <OwnerTopics {...statement.data} />
      ) : (
        <Topic icon="business-outline" title={t('owner.title')}>
          <QueryStatus query={statement} />
        </Topic>
      )}

      <Topic icon="hand-left-outline" title={t('rights.title')}>
        <Point text={t('rights.text')} />
        <Point title={t('rights.installId')} text={installId} />
        <Point
          title={t('rights.complain')}
          text={
            authority
              ? t('rights.namedAuthority', { authority })
              : t('rights.anyAuthority')
          }
        />
      </Topic>
    </Page>
  );
};
