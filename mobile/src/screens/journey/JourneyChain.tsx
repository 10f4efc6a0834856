import type { Section } from '@badator/contract';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { space } from '@/theme';
import { minutesOf } from '@/utils/journeyFacts';

import { SectionLine } from './SectionLine';

interface Props {
  sections: Section[];
}

/** walk › badge › badge */
export const JourneyChain = ({ sections }: Props): ReactElement => (
  <View style={styles.row}>
    {sections
      .filter(({ type }) => type !== 'wait')
      .map((section, index) => (
        <View key={index} style={styles.row}>
          {index > 0 && (
            <Icon
              name={section.staysOnBoard ? 'link' : 'chevron-forward'}
              size={14}
              tone="muted"
            />
          )}
          {section.type === 'bus' ? (
            <SectionLine section={section} />
          ) : (
            <View style={styles.walk}>
              <Icon name="walk" size={20} tone="muted" />
              <AppText variant="tiny" tone="muted">
                {minutesOf(section) || '<1'}
              </AppText>
            </View>
          )}
        </View>
      ))}
  </View>
);

const styles = StyleSheet.create({
  row: {
    alignItems: 'center',
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: space.xs,
    maxWidth: '100%',
  },
  walk: { alignItems: 'flex-end', flexDirection: 'row' },
});
