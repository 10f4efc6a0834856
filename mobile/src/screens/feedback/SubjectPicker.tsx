import type { PlaceKind } from '@badator/contract';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { PlaceSearch } from '@/components/places/PlaceSearch';
import { LineName } from '@/components/transit/LineName';
import { Card } from '@/components/ui/Card';
import { ChoiceChips } from '@/components/ui/ChoiceChips';
import { IconButton } from '@/components/ui/IconButton';
import { ListRow } from '@/components/ui/ListRow';
import { SectionTitle } from '@/components/ui/SectionTitle';
import type { Subject } from '@/store/slices/feedbackDraftSlice';
import { space } from '@/theme';
import { joinFacts } from '@/utils/joinFacts';

import { LineSearch } from './LineSearch';

const SEARCHES = ['none', 'line', 'stop'] as const;
const STOPS_ONLY: PlaceKind[] = ['stop'];

interface ChosenProps {
  subject: Subject;
  onRemove: () => void;
}

const ChosenSubject = ({ subject, onRemove }: ChosenProps): ReactElement => {
  const { t } = useTranslation('feedback');
  const name = 'line' in subject ? subject.line.name : subject.stop.label;
  const remove = (
    <IconButton
      icon="close"
      label={t('subject.remove', { name })}
      onPress={onRemove}
    />
  );

  if ('line' in subject) {
    return (
      <Card style={styles.line}>
        <LineName line={subject.line} />
        {remove}
      </Card>
    );
  }
  const { town, code } = subject.stop;
  return (
    <Card rows>
      <ListRow
        icon="bus-outline"
        title={name}
        subtitle={joinFacts([town, code])}
        trailing={remove}
      />
    </Card>
  );
};

interface Props {
  value: Subject | null;
  onChange: (subject: Subject | null) => void;
  /** Asks for the page to scroll, so that matches show above the keyboard. */
  onSearchAt: (y: number) => void;
}

export const SubjectPicker = ({
  value,
  onChange,
  onSearchAt,
}: Props): ReactElement => {
  const { t } = useTranslation('feedback');
  const [search, setSearch] = useState<(typeof SEARCHES)[number]>('none');

  return (
    <>
      <SectionTitle>{t('subject.title')}</SectionTitle>
      {value ? (
        <ChosenSubject subject={value} onRemove={() => onChange(null)} />
      ) : (
        <>
          <ChoiceChips
            label={t('subject.title')}
            options={SEARCHES.map((kind) => ({
              value: kind,
              label: t(`subject.${kind}`),
            }))}
            value={search}
            onChange={setSearch}
          />
          {search !== 'none' && (
            <View
              style={styles.search}
              onLayout={({ nativeEvent }) =>
                onSearchAt(nativeEvent.layout.y - space.sm)
              }
            >
              {search === 'line' ? (
                <LineSearch onPick={(line) => onChange({ line })} />
              ) : (
                <PlaceSearch
                  label={t('subject.findStop')}
                  kinds={STOPS_ONLY}
                  onPick={(stop) => onChange({ stop })}
                />
              )}
            </View>
          )}
        </>
      )}
    </>
  );
};

const styles = StyleSheet.create({
  line: { alignItems: 'center', flexDirection: 'row' },
  search: { gap: space.md },
});
