import { inLanguage } from '@badator/contract';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '@/components/ui/AppText';
import { IconButton } from '@/components/ui/IconButton';
import { Pill } from '@/components/ui/Pill';
import { Tappable } from '@/components/ui/Tappable';
import { useAlert } from '@/components/ui/useAlert';
import { usePushMessages } from '@/hooks/alerts/usePushMessages';
import { useLanguage } from '@/hooks/common/useLanguage';
import { useNotices } from '@/hooks/queries/useNotices';
import { corner, makeStyles, space } from '@/theme';

import { lookOf } from './categoryLooks';

/** Shows each message of the PushService as a banner over whatever screen is open. */
export const AlertListener = (): ReactElement | null => {
  const { t } = useTranslation(['notices', 'common']);
  const styles = useStyles();
  const navigation = useNavigation();
  const { top } = useSafeAreaInsets();
  const language = useLanguage();
  const { refetch } = useNotices();
  const { current, dismiss } = usePushMessages();
  const title = current && inLanguage(current.title, language);
  const alertProps = useAlert(title);
  if (!current) return null;

  const open = (): void => {
    dismiss();
    // A message can be ahead of the notices that the app last fetched.
    void refetch();
    navigation.navigate('NoticeDetail', { noticeId: current.id });
  };

  return (
    <View key={current.id} {...alertProps} style={[styles.banner, { top }]}>
      <Tappable onPress={open} style={styles.message}>
        <Pill
          {...lookOf(current.category)}
          label={t(`category.${current.category}`)}
        />
        <AppText variant="strong" numberOfLines={3}>
          {title}
        </AppText>
      </Tappable>
      <IconButton
        icon="close"
        tone="muted"
        label={t('common:close')}
        onPress={dismiss}
      />
    </View>
  );
};

const useStyles = makeStyles((palette) => ({
  banner: {
    alignItems: 'flex-start',
    backgroundColor: palette.card,
    borderColor: palette.hairline,
    borderRadius: corner.lg,
    borderWidth: 1,
    boxShadow: `0 6px 24px ${palette.scrim}`,
    flexDirection: 'row',
    left: 0,
    margin: space.sm,
    position: 'absolute',
    right: 0,
    zIndex: 1,
  },
  message: {
    borderRadius: corner.lg,
    flex: 1,
    gap: space.sm,
    padding: space.md,
  },
}));
