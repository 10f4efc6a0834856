import type { Line } from '@badator/contract';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { QueryStatus } from '@/components/status/QueryStatus';
import { LineName } from '@/components/transit/LineName';
import { Card } from '@/components/ui/Card';
import { Tappable } from '@/components/ui/Tappable';
import { TextField } from '@/components/ui/TextField';
import { useLines } from '@/hooks/queries/useLines';
import { space } from '@/theme';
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
            <Tappable
              key={line.id}
              style={styles.row}
              onPress={() => onPick(line)}
            >
              <LineName line={line} />
            </Tappable>
          ))}
        </Card>
      )}
    </>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: 'row', padding: space.md },
});
