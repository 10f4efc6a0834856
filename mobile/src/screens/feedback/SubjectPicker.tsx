import type { PlaceKind } from '@badator/contract';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PlaceSearch } from '@/components/places/PlaceSearch';
import { LineBadge } from '@/components/transit/LineBadge';
import { Card } from '@/components/ui/Card';
import { ChoiceChips } from '@/components/ui/ChoiceChips';
import { IconButton } from '@/components/ui/IconButton';
import { ListRow } from '@/components/ui/ListRow';
import { SectionTitle } from '@/components/ui/SectionTitle';
import type { Subject } from '@/store/slices/feedbackDraftSlice';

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
  const details =
    'line' in subject
      ? { leading: <LineBadge {...subject.line} /> }
      : {
          icon: 'bus-outline' as const,
          subtitle: [subject.stop.town, subject.stop.code]
            .filter(Boolean)
            .join(' · '),
        };

  return (
    <Card rows>
      <ListRow
        {...details}
        title={name}
        trailing={
          <IconButton
            icon="close"
            label={t('subject.remove', { name })}
            onPress={onRemove}
          />
        }
      />
    </Card>
  );
};

interface Props {
  value: Subject | null;
  onChange: (subject: Subject | null) => void;
}

export const SubjectPicker = ({ value, onChange }: Props): ReactElement => {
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
          {search === 'line' && (
            <LineSearch onPick={(line) => onChange({ line })} />
          )}
          {search === 'stop' && (
            <PlaceSearch
              label={t('subject.findStop')}
              kinds={STOPS_ONLY}
              onPick={(stop) => onChange({ stop })}
            />
          )}
        </>
      )}
    </>
  );
};
