import type { Line } from '@badator/contract';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { IncidentMark } from '@/components/notices/IncidentMark';
import { AppText } from '@/components/ui/AppText';
import { space, useTextScale } from '@/theme';

import { LineBadge } from './LineBadge';

const HEADING = { role: 'heading', variant: 'heading', maxScale: 1.5 } as const;

interface Props {
  line: Omit<Line, 'textColour'> & Partial<Line>;
  /** For the top of the line's own screen. */
  heading?: boolean;
}

/** A line's badge, name and incident mark. It fills the row that it stands in. */
export const LineName = ({ line, heading }: Props): ReactElement => {
  const { isHuge } = useTextScale();
  return (
    <View
      style={[styles.line, isHuge || heading ? styles.stacked : styles.across]}
    >
      <LineBadge {...line} />
      <View style={styles.words}>
        <AppText {...(heading ? HEADING : { variant: 'strong' })}>
          {line.name}
        </AppText>
        <IncidentMark lineId={line.id} />
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  line: { columnGap: space.md, flex: 1, rowGap: space.xs },
  across: { alignItems: 'center', flexDirection: 'row' },
  stacked: { alignItems: 'flex-start' },
  words: { flexShrink: 1, gap: space.xs, maxWidth: '100%' },
});
