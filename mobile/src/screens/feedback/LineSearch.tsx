import type { Line } from '@badator/contract';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryStatus } from '@/components/status/QueryStatus';
import { LineBadge } from '@/components/transit/LineBadge';
import { Card } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { TextField } from '@/components/ui/TextField';
import { useLines } from '@/hooks/queries/useLines';
import { matchLines } from '@/utils/matchLines';

const MAX_SUGGESTIONS = 5;

interface Props {
  onPick: (line: Line) => void;
}

export const LineSearch = ({ onPick }: Props): ReactElement => {
  const { t } = useTranslation('feedback');
  const lines = useLines();
  const [text, setText] = useState('');
  const matches =
    lines.data && text.trim() ? matchLines(lines.data, text) : null;

  return (
    <>
      <TextField
        label={t('subject.findLine')}
        autoCorrect={false}
        value={text}
        error={matches?.length === 0 ? t('subject.noLine') : undefined}
        onChangeText={setText}
      />
      {lines.isLoadingError && <QueryStatus query={lines} />}
      {matches && matches.length > 0 && (
        <Card rows>
          {matches.slice(0, MAX_SUGGESTIONS).map((line) => (
            <ListRow
              key={line.id}
              title={line.name}
              leading={<LineBadge {...line} />}
              trailing={null}
              onPress={() => onPick(line)}
            />
          ))}
        </Card>
      )}
    </>
  );
};
