import type { Line } from '@badator/contract';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View, type ListRenderItem } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { OfflineBar } from '@/components/status/OfflineBar';
import { QueryStatus } from '@/components/status/QueryStatus';
import { LineRow } from '@/components/transit/LineRow';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { Page } from '@/components/ui/Page';
import { StatusPanel } from '@/components/ui/StatusPanel';
import { TextField } from '@/components/ui/TextField';
import { useLines } from '@/hooks/queries/useLines';
import { space } from '@/theme';
import { matchLines } from '@/utils/matchLines';

const renderLine: ListRenderItem<Line> = ({ item }) => (
  <Card rows>
    <LineRow line={item} />
  </Card>
);

export const LinesScreen = (): ReactElement => {
  const { t } = useTranslation(['lines', 'common']);
  const { bottom } = useSafeAreaInsets();
  const query = useLines();
  const [typed, setTyped] = useState('');
  const lines = matchLines(query.data ?? [], typed);
  const clear = (): void => setTyped('');

  const summary =
    lines.length > 0 ? (
      <AppText aria-live="polite" variant="label" tone="muted">
        {t('count', { count: lines.length })}
      </AppText>
    ) : (
      <StatusPanel
        alert
        icon="search"
        title={t('noMatch')}
        body={t('noMatchHint')}
        action={{ label: t('showAll'), onPress: clear }}
      />
    );

  return (
    <Page scroll={false} top={<OfflineBar updatedAt={query.dataUpdatedAt} />}>
      <TextField
        label={t('filter')}
        placeholder={t('filterHint')}
        value={typed}
        onChangeText={setTyped}
        inputMode="search"
        autoCorrect={false}
        trailing={
          typed !== '' && (
            <IconButton
              icon="close"
              tone="muted"
              label={t('common:clear')}
              onPress={clear}
            />
          )
        }
      />
      <FlatList
        data={lines}
        renderItem={renderLine}
        ListHeaderComponent={
          <View style={styles.spaced}>
            <QueryStatus query={query} rows={6} />
            {query.data && summary}
          </View>
        }
        keyboardShouldPersistTaps="handled"
        style={styles.list}
        contentContainerStyle={[
          styles.spaced,
          styles.content,
          { paddingBottom: space.lg + bottom },
        ]}
      />
    </Page>
  );
};

const styles = StyleSheet.create({
  // Reaches the screen's edges, so that it cuts off no card's shadow.
  list: { marginHorizontal: -space.lg },
  content: { paddingHorizontal: space.lg },
  spaced: { gap: space.sm },
});
