import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ActionButton } from '@/components/ui/ActionButton';
import type { JourneyPages } from '@/hooks/plan/useJourneyPages';
import { space, useTextScale } from '@/theme';

const BUTTONS = [
  { way: 'earlier', icon: 'chevron-back' },
  { way: 'later', icon: 'chevron-forward' },
] as const;

interface Props {
  pages: JourneyPages;
}

export const PageTurner = ({ pages }: Props): ReactElement => {
  const { t } = useTranslation('journey');
  const { isHuge } = useTextScale();
  return (
    <View style={styles.row}>
      {BUTTONS.map(({ way, icon }) => (
        <ActionButton
          key={way}
          variant="secondary"
          icon={isHuge ? undefined : icon}
          label={t(way)}
          busy={pages.turning === way}
          disabled={!pages.canTurn(way)}
          onPress={() => pages.turn(way)}
          style={[styles.button, way === 'later' && styles.mirrored]}
        />
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: space.sm },
  mirrored: { flexDirection: 'row-reverse' },
  button: { flex: 1, paddingHorizontal: space.xs },
});
