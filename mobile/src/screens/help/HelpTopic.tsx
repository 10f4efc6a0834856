import {
  BOARD_MINUTES,
  MAX_DAYS_AHEAD,
  MAX_FAVOURITES,
  MAX_JOURNEYS,
} from '@badator/contract';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon, type IconName } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import type { help } from '@/i18n/texts/help';
import { space } from '@/theme';

const LIMITS = {
  days: MAX_DAYS_AHEAD,
  favourites: MAX_FAVOURITES,
  journeys: MAX_JOURNEYS,
  minutes: BOARD_MINUTES,
};

interface Props {
  name: keyof typeof help.en;
  icon: IconName;
}

/** Each opens on its own: closing the one above would pull this one off the screen. */
export const HelpTopic = ({ name, icon }: Props): ReactElement => {
  const { t } = useTranslation('help');
  const [open, setOpen] = useState(false);
  const { title, ...paragraphs } = t(name, { ...LIMITS, returnObjects: true });

  return (
    <>
      <ListRow
        icon={icon}
        title={title}
        aria-expanded={open}
        onPress={() => setOpen(!open)}
        trailing={
          <Icon
            name={open ? 'chevron-up' : 'chevron-down'}
            size={18}
            tone="muted"
          />
        }
      />
      {open && (
        <View style={styles.paragraphs}>
          {Object.entries(paragraphs).map(([key, paragraph]) => (
            <AppText key={key}>{paragraph}</AppText>
          ))}
        </View>
      )}
    </>
  );
};

const styles = StyleSheet.create({
  paragraphs: { gap: space.md, padding: space.lg, paddingTop: space.sm },
});
