import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import type { IconName } from '@/components/ui/Icon';
import { IconDisc } from '@/components/ui/IconDisc';
import { space, useTextScale } from '@/theme';

interface TopicProps {
  icon: IconName;
  title: string;
  children: ReactNode;
}

export const Topic = ({ icon, title, children }: TopicProps): ReactElement => {
  const { isHuge } = useTextScale();
  return (
    <Card style={styles.card}>
      <View style={styles.heading}>
        {!isHuge && <IconDisc name={icon} />}
        <AppText role="heading" aria-level={2} variant="heading" maxScale={1.6}>
          {title}
        </AppText>
      </View>
      {children}
    </Card>
  );
};

interface PointProps {
  title?: string;
  text: string;
  children?: ReactNode;
}

export const Point = ({ title, text, children }: PointProps): ReactElement => (
  <View style={styles.point}>
    {title ? <AppText variant="strong">{title}</AppText> : null}
    <AppText selectable tone="muted">
      {text}
    </AppText>
    {children}
  </View>
);

const styles = StyleSheet.create({
  card: { gap: space.md },
  heading: { alignItems: 'center', flexDirection: 'row', gap: space.md },
  point: { gap: space.xs },
});
