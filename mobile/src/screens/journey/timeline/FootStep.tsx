import type { Section } from '@badator/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { space } from '@/theme';
import { joinFacts } from '@/utils/joinFacts';
import { minutesOf } from '@/utils/journeyFacts';

import { Step } from './Step';

/** A walk's length is an estimate, so it is not given to the metre. */
const METRES_STEP = 10;

interface Props {
  section: Section;
  isOnBoard: boolean;
}

/** A walk or a wait. */
export const FootStep = ({ section, isOnBoard }: Props): ReactElement => {
  const { t } = useTranslation('journey');
  const isWalk = section.type === 'walk';
  const count = minutesOf(section);
  const metres = Math.ceil((section.metres ?? 0) / METRES_STEP) * METRES_STEP;

  return (
    <Step section={section}>
      <View style={styles.row}>
        <Icon
          name={isWalk ? 'walk' : 'hourglass-outline'}
          size={18}
          tone="muted"
        />
        <AppText variant="label" tone="muted">
          {isWalk
            ? joinFacts([
                count > 0 ? t('step.walk', { count }) : t('step.shortWalk'),
                metres > 0 && t('step.metres', { count: metres }),
              ])
            : t(isOnBoard ? 'step.waitOnBoard' : 'step.wait', { count })}
        </AppText>
      </View>
    </Step>
  );
};

const styles = StyleSheet.create({
  row: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: space.xs,
    paddingVertical: space.md,
  },
});
