import { useIsFocused } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { useAlert } from '@/components/ui/useAlert';
import { useNetworkTime } from '@/hooks/common/useNetworkTime';
import { useOnline } from '@/hooks/common/useOnline';
import { useServerClock } from '@/hooks/common/useServerClock';
import { makeStyles, space } from '@/theme';

/** The bar does not scroll away, so it must leave room for the screen under it. */
const MAX_TEXT_SCALE = 1.4;

interface Props {
  /** The `dataUpdatedAt` of what the screen shows; 0 or absent when it has nothing saved. */
  updatedAt?: number;
}

const Bar = ({ updatedAt }: Props): ReactElement => {
  const { t } = useTranslation('device');
  const styles = useStyles();
  const { clock, age } = useNetworkTime();
  const { fromDevice } = useServerClock();
  const title = updatedAt
    ? t('offlineSince', { time: clock(fromDevice(updatedAt)) })
    : t('offline');

  return (
    <View style={styles.bar}>
      <Icon name="cloud-offline-outline" size={20} tone="incident" />
      <View style={styles.words}>
        <AppText
          {...useAlert(title)}
          variant="label"
          tone="incident"
          maxScale={MAX_TEXT_SCALE}
        >
          {title}
        </AppText>
        {updatedAt ? (
          <AppText variant="caption" maxScale={MAX_TEXT_SCALE}>
            {t('updated', { age: age(updatedAt) })}
          </AppText>
        ) : null}
      </View>
    </View>
  );
};

/** Draws nothing while online, nor on a screen behind, which would announce it again. */
export const OfflineBar = (props: Props): ReactElement | null => {
  const online = useOnline();
  const isInFront = useIsFocused();
  return isInFront && !online ? <Bar {...props} /> : null;
};

const useStyles = makeStyles((palette) => ({
  bar: {
    alignItems: 'center',
    backgroundColor: palette.incidentTint,
    flexDirection: 'row',
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
  },
  words: { flex: 1 },
}));
