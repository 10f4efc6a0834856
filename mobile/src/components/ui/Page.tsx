import { HeaderHeightContext } from '@react-navigation/elements';
import { useContext, useState } from 'react';
import type { ReactElement, ReactNode, Ref } from 'react';
import {
  KeyboardAvoidingView,
  RefreshControl,
  ScrollView,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { makeStyles, space, TOUCH_TARGET, usePalette } from '@/theme';

import { AppText } from './AppText';

interface Props {
  /** For a tab's screen, which has the tab bar below and no header above. */
  title?: string;
  /** Goes beside the title. */
  titleAction?: ReactNode;
  /** Stays above what scrolls, from edge to edge. */
  top?: ReactNode;
  /** Stays below what scrolls, and above the keyboard. */
  footer?: ReactNode;
  /** Pull to refresh. The spinner shows until what this returns has settled. */
  onRefresh?: () => unknown;
  /** Turn off when a child is a list that scrolls by itself. */
  scroll?: boolean;
  scrollRef?: Ref<ScrollView>;
  children: ReactNode;
}

export const Page = ({
  title,
  titleAction,
  top,
  footer,
  onRefresh,
  scroll = true,
  scrollRef,
  children,
}: Props): ReactElement => {
  const styles = useStyles();
  const palette = usePalette();
  const insets = useSafeAreaInsets();
  const headerHeight = useContext(HeaderHeightContext);
  const [refreshing, setRefreshing] = useState(false);

  const refresh = async (): Promise<void> => {
    setRefreshing(true);
    await Promise.allSettled([onRefresh?.()]);
    setRefreshing(false);
  };

  const isTab = title !== undefined;
  const clearOfHomeBar = {
    paddingBottom: space.lg + (isTab ? 0 : insets.bottom),
  };
  const content = (
    <>
      {isTab && (
        <View style={styles.title}>
          <AppText role="heading" variant="title" maxScale={1.5}>
            {title}
          </AppText>
          {titleAction}
        </View>
      )}
      {children}
    </>
  );

  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={isTab ? 0 : headerHeight}
      style={[
        styles.page,
        { paddingLeft: insets.left, paddingRight: insets.right },
        isTab && { paddingTop: insets.top },
      ]}
    >
      {top}
      {scroll ? (
        <ScrollView
          ref={scrollRef}
          // Lets a keyboard scroll a page that holds only text.
          tabIndex={0}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[styles.content, !footer && clearOfHomeBar]}
          refreshControl={
            onRefresh && (
              <RefreshControl
                refreshing={refreshing}
                onRefresh={refresh}
                colors={[palette.primary]}
                tintColor={palette.primary}
                progressBackgroundColor={palette.card}
              />
            )
          }
        >
          {content}
        </ScrollView>
      ) : (
        <View style={[styles.content, styles.still]}>{content}</View>
      )}
      {footer && <View style={[styles.footer, clearOfHomeBar]}>{footer}</View>}
    </KeyboardAvoidingView>
  );
};

const useStyles = makeStyles((palette) => ({
  page: { backgroundColor: palette.ground, flex: 1 },
  content: { flexGrow: 1, gap: space.md, padding: space.lg },
  still: { flex: 1, paddingBottom: 0 },
  title: {
    alignItems: 'center',
    columnGap: space.md,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    minHeight: TOUCH_TARGET,
  },
  footer: {
    backgroundColor: palette.card,
    borderTopColor: palette.hairline,
    borderTopWidth: 1,
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingTop: space.md,
  },
}));
