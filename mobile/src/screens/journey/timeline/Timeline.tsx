import type { Section } from '@badator/contract';
import { Fragment, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from '@/components/ui/Card';
import { space } from '@/theme';

import { BusStep } from './BusStep';
import { FootStep } from './FootStep';
import { PlaceStep } from './PlaceStep';
import { isRepeat, waypointsOf } from './waypoints';

interface Props {
  sections: Section[];
  foundAt: number;
}

export const Timeline = ({ sections, foundAt }: Props): ReactElement => (
  <Card testID="timeline" style={styles.card}>
    {waypointsOf(sections).map((waypoint, index) => {
      const { after, isOnBoard } = waypoint;
      return (
        <Fragment key={index}>
          {!isRepeat(waypoint) && (
            <PlaceStep waypoint={waypoint} start={sections[0].departure} />
          )}
          {after &&
            (after.type === 'bus' ? (
              <BusStep section={after} foundAt={foundAt} />
            ) : (
              <FootStep section={after} isOnBoard={isOnBoard} />
            ))}
        </Fragment>
      );
    })}
  </Card>
);

const styles = StyleSheet.create({
  card: { gap: 0, padding: space.md },
});
