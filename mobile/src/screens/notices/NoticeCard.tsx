import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { NoticeProps } from '@/components/notices/NoticeRow';
import { LineBadge } from '@/components/transit/LineBadge';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { useAffectedLines } from '@/hooks/notices/useAffectedLines';
import { useNoticeWords } from '@/hooks/notices/useNoticeWords';
import { space, usePalette } from '@/theme';

import { NoticeTags } from './NoticeTags';

const MAX_BADGES = 6;

export const NoticeCard = memo((props: NoticeProps): ReactElement => {
  const { notice, now, stale } = props;
  const { t } = useTranslation('notices');
  const navigation = useNavigation();
  const palette = usePalette();
  const { title, body, dates } = useNoticeWords(notice, now);
  const lines = useAffectedLines(notice);

  return (
    <Card
      testID="notice-card"
      style={styles.card}
      onPress={() =>
        navigation.navigate('NoticeDetail', { noticeId: notice.id })
      }
    >
      <NoticeTags {...props} />
      <AppText variant="heading" maxScale={1.6} tone={stale ? 'muted' : 'ink'}>
        {title}
      </AppText>
      {body ? (
        <AppText tone={stale ? 'muted' : 'ink'} numberOfLines={3}>
          {body}
        </AppText>
      ) : null}
      {lines.length > 0 && (
        <View style={[styles.facts, styles.wrapped]}>
          {lines.slice(0, MAX_BADGES).map(({ id, code, ...colours }) => (
            <LineBadge
              key={id}
              code={code}
              {...(stale
                ? { colour: palette.mutedTint, textColour: palette.muted }
                : colours)}
            />
          ))}
          {lines.length > MAX_BADGES && (
            <AppText variant="label" tone="muted">
              {t('more', { count: lines.length - MAX_BADGES })}
            </AppText>
          )}
        </View>
      )}
      <View style={styles.facts}>
        <Icon name="calendar-outline" size={16} tone="muted" />
        <AppText variant="caption" tone="muted">
          {dates[0]}
          {dates.length > 1 && ` (${t('more', { count: dates.length - 1 })})`}
        </AppText>
      </View>
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { gap: space.sm },
  facts: { alignItems: 'center', flexDirection: 'row', gap: space.sm },
  wrapped: { flexWrap: 'wrap' },
});
