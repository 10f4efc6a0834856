import type { Place, PlaceKind } from '@badator/contract';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/ui/IconButton';
import { TextField } from '@/components/ui/TextField';
import { space } from '@/theme';

import { PLACE_INPUT } from './placeInput';
import { PlaceSuggestions } from './PlaceSuggestions';

interface Props {
  label: string;
  hint?: string;
  kinds?: readonly PlaceKind[];
  autoFocus?: boolean;
  onPick: (place: Place) => void;
}

/** A field, and the places that match what is typed in it. */
export const PlaceSearch = ({
  kinds,
  onPick,
  ...field
}: Props): ReactElement => {
  const { t } = useTranslation();
  const [text, setText] = useState('');

  return (
    <View style={styles.search}>
      <TextField
        {...PLACE_INPUT}
        {...field}
        returnKeyType="search"
        value={text}
        onChangeText={setText}
        trailing={
          text !== '' && (
            <IconButton
              icon="close"
              tone="muted"
              label={t('clear')}
              onPress={() => setText('')}
            />
          )
        }
      />
      {text.trim() !== '' && (
        <PlaceSuggestions text={text} kinds={kinds} onPick={onPick} />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  search: { gap: space.md },
});
