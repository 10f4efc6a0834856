import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { space } from '@/theme';

import { AppText } from './AppText';

interface Props {
  children: ReactNode;
}

export const SectionTitle = ({ children }: Props): ReactElement => (
  <AppText
    role="heading"
    aria-level={2}
    variant="strong"
    tone="muted"
    style={styles.title}
  >
    {children}
  </AppText>
);

const styles = StyleSheet.create({
  title: { marginTop: space.sm, paddingHorizontal: space.xs },
});
