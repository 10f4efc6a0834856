import { instantAt } from '@badator/contract';
import DateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import type { ReactElement } from 'react';
import { Platform, StyleSheet } from 'react-native';

import { ActionButton } from '@/components/ui/ActionButton';
import { useLanguage } from '@/hooks/common/useLanguage';
import { useNetworkTime } from '@/hooks/common/useNetworkTime';
import { TOUCH_TARGET, usePalette } from '@/theme';

import { isoPart, midnightOf, type WallTimeInputProps } from './wallTimeParts';

const MONDAY = 1;

/** Regions whose clocks have 24 hours, as all the app's times do. */
const LOCALES = { es: 'es-ES', eu: 'eu-ES', en: 'en-GB' } as const;

export const WallTimeInput = ({
  part,
  label,
  value,
  earliest,
  latest,
  onChange,
}: WallTimeInputProps): ReactElement => {
  const palette = usePalette();
  const language = useLanguage();
  const { offsets, date } = useNetworkTime();

  const picker = {
    mode: part,
    value: new Date(value),
    timeZoneName: 'UTC',
    onValueChange: (_event: unknown, picked: Date) =>
      onChange(picked.getTime()),
    ...(part === 'date' && {
      minimumDate: new Date(midnightOf(earliest)),
      maximumDate: new Date(latest),
    }),
  };

  if (Platform.OS === 'ios') {
    return (
      <DateTimePicker
        {...picker}
        accessibilityLabel={label}
        display="compact"
        locale={LOCALES[language]}
        accentColor={palette.primary}
        style={styles.compact}
      />
    );
  }

  const shown =
    part === 'date' ? date(instantAt(offsets, value)) : isoPart(value, part);
  return (
    <ActionButton
      variant="secondary"
      icon={part === 'date' ? 'calendar-outline' : 'time-outline'}
      label={shown}
      spokenLabel={`${label}, ${shown}`}
      onPress={() =>
        DateTimePickerAndroid.open({
          ...picker,
          is24Hour: true,
          firstDayOfWeek: MONDAY,
        })
      }
    />
  );
};

const styles = StyleSheet.create({
  compact: { alignSelf: 'flex-start', minHeight: TOUCH_TARGET },
});
