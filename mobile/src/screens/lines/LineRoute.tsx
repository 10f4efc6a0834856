import type { LineDetail } from '@badator/contract';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { ChoiceChips } from '@/components/ui/ChoiceChips';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { Segments } from '@/components/ui/Segments';
import { StatusPanel } from '@/components/ui/StatusPanel';
import { space } from '@/theme';

import { RouteStop } from './RouteStop';

interface Props {
  line: LineDetail;
}

/** The direction switch, and that direction's stops in order. */
export const LineRoute = ({ line }: Props): ReactElement => {
  const { t } = useTranslation('lines');
  const [chosen, setChosen] = useState(0);
  const { directions, colour } = line;
  if (directions.length === 0) {
    return <StatusPanel icon="bus-outline" title={t('noService')} />;
  }

  // A new timetable can take away the direction that was showing.
  const shown = Math.min(chosen, directions.length - 1);
  const { stops } = directions[shown];
  const DirectionSwitch = directions.length > 2 ? ChoiceChips : Segments;

  return (
    <>
      <SectionTitle>{t('stops', { count: stops.length })}</SectionTitle>
      <DirectionSwitch
        label={t('direction')}
        options={directions.map(({ direction }, index) => ({
          value: String(index),
          label: t('towards', { direction }),
        }))}
        value={String(shown)}
        onChange={(value) => setChosen(Number(value))}
      />
      <Card rows>
        <View style={styles.stops}>
          {stops.map((stop, index) => (
            <RouteStop
              // A loop calls at a stop twice.
              key={`${index} ${stop.id}`}
              stops={stops}
              index={index}
              colour={colour}
            />
          ))}
        </View>
      </Card>
    </>
  );
};

const styles = StyleSheet.create({
  stops: { paddingVertical: space.sm },
});
