import { JOURNEY_MODES } from '@badator/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Segments } from '@/components/ui/Segments';
import type { TimingForm } from '@/hooks/plan/useTiming';
import { space, useTextScale } from '@/theme';
import { joinFacts } from '@/utils/joinFacts';

import { WallTimeInput } from './WallTimeInput';
import { PARTS, withPart } from './wallTimeParts';

interface Props {
  timing: TimingForm;
}

export const TimingPicker = ({ timing }: Props): ReactElement => {
  const { t } = useTranslation('plan');
  const { isHuge } = useTextScale();
  const { mode, wallTime, earliest, latest, day } = timing;

  return (
    <>
      <Segments
        label={t('when')}
        options={JOURNEY_MODES.map((value) => ({
          value,
          label: t(`mode.${value}`),
        }))}
        value={mode}
        onChange={timing.setMode}
      />
      {wallTime !== null && (
        <View style={[styles.parts, !isHuge && styles.across]}>
          {PARTS.map((part) => (
            <View key={part} style={[styles.part, !isHuge && styles[part]]}>
              <AppText aria-hidden variant="label" tone="muted">
                {joinFacts([t(part), part === 'date' && day])}
              </AppText>
              <WallTimeInput
                part={part}
                label={t(part)}
                value={wallTime}
                earliest={earliest}
                latest={latest}
                onChange={(picked) =>
                  timing.setWallTime(withPart(wallTime, part, picked))
                }
              />
            </View>
          ))}
        </View>
      )}
      {wallTime !== null && timing.isAbroad && (
        <AppText variant="caption" tone="muted">
          {t('networkTime')}
        </AppText>
      )}
    </>
  );
};

const styles = StyleSheet.create({
  parts: { gap: space.md },
  across: { flexDirection: 'row' },
  part: { gap: space.xs, justifyContent: 'space-between' },
  date: { flex: 6 },
  time: { flex: 5 },
});
