import type { Section } from '@badator/contract';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Divider } from 'react-native-paper';

import { AppText } from '@/components/ui/AppText';
import { Pill } from '@/components/ui/Pill';
import { Tappable } from '@/components/ui/Tappable';
import { useSourcePill } from '@/hooks/plan/useFreshness';
import { corner, makeStyles, space } from '@/theme';

import { SectionLine } from '../SectionLine';
import { Step } from './Step';
import { StopsBetween } from './StopsBetween';

interface Props {
  section: Section;
  foundAt: number;
}

export const BusStep = ({ section, foundAt }: Props): ReactElement => {
  const { t } = useTranslation('journey');
  const styles = useStyles();
  const navigation = useNavigation();
  const { lineId = '', lineCode: code = '', direction, staysOnBoard } = section;
  const source = useSourcePill(Boolean(section.realtime), foundAt);

  return (
    <Step section={section}>
      <View style={styles.panel}>
        <Tappable
          testID="journey-line"
          onPress={() => navigation.navigate('LineDetail', { lineId })}
          style={styles.line}
        >
          {staysOnBoard && (
            <AppText variant="label" tone="primary">
              {t('staysOnBoard')}. {t('staysOnBoardBody', { code })}
            </AppText>
          )}
          <View style={styles.marks}>
            <SectionLine section={section} />
            <Pill {...source} />
          </View>
          {direction ? (
            <AppText variant="label">
              {t('step.towards', { direction })}
            </AppText>
          ) : null}
        </Tappable>
        <Divider />
        <StopsBetween section={section} />
      </View>
    </Step>
  );
};

const useStyles = makeStyles((palette) => ({
  panel: {
    backgroundColor: palette.ground,
    borderRadius: corner.md,
    marginVertical: space.xs,
    overflow: 'hidden',
  },
  line: { gap: space.sm, padding: space.md },
  marks: {
    alignItems: 'center',
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: space.sm,
  },
}));
