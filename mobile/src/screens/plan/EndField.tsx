import { useEffect, useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, TextInput, View } from 'react-native';

import { END_ICONS } from '@/components/places/JourneyEnds';
import { PLACE_INPUT } from '@/components/places/placeInput';
import { usePlaceWords } from '@/components/places/usePlaceWords';
import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import type { EndValue } from '@/hooks/plan/useEnd';
import type { End } from '@/store/slices/plannerSlice';
import {
  corner,
  makeStyles,
  space,
  typeScale,
  usePalette,
  useTextScale,
} from '@/theme';
import { joinFacts } from '@/utils/joinFacts';

interface Props {
  end: End;
  value: EndValue;
  isActive: boolean;
  onFocus: () => void;
  onType: (text: string) => void;
  onConfirm: () => void;
}

export const EndField = ({
  end,
  value: { shown, place },
  isActive,
  onFocus,
  onType,
  onConfirm,
}: Props): ReactElement => {
  const { t } = useTranslation(['plan', 'common']);
  const styles = useStyles();
  const palette = usePalette();
  const { applied, total, isHuge } = useTextScale();
  const words = usePlaceWords();
  const input = useRef<TextInput>(null);

  useEffect(() => {
    if (isActive) input.current?.focus();
    else input.current?.blur();
  }, [isActive]);

  // Typing replaces a place. React Native for Web would select it a moment too
  // late, and take the first letters typed with it.
  const focus = (): void => {
    if (
      place &&
      Platform.OS === 'web' &&
      input.current instanceof HTMLInputElement
    ) {
      input.current.select();
    }
    onFocus();
  };

  const details = place && place.kind !== 'town' ? words.details(place) : '';
  // The label lies over the input, so that a tap anywhere in the box starts typing.
  const underLabel = {
    fontSize: typeScale.strong.fontSize * applied,
    paddingTop: space.sm + typeScale.tiny.lineHeight * total,
  };

  return (
    <View style={[styles.box, isActive && styles.active]}>
      {!isHuge && <Icon name={END_ICONS[end]} size={18} tone="primary" />}
      <View style={styles.entry}>
        <AppText
          aria-hidden
          variant="tiny"
          tone="muted"
          numberOfLines={1}
          style={styles.label}
        >
          {joinFacts([t(end), details])}
        </AppText>
        <TextInput
          {...PLACE_INPUT}
          ref={input}
          aria-label={t(end)}
          accessibilityHint={details}
          placeholder={t('places.placeholder')}
          placeholderTextColor={palette.muted}
          cursorColor={palette.primary}
          returnKeyType="next"
          selectTextOnFocus={place !== null && Platform.OS !== 'web'}
          value={shown}
          onFocus={focus}
          onChangeText={onType}
          onSubmitEditing={onConfirm}
          style={[styles.input, shown !== '' && styles.filled, underLabel]}
        />
      </View>
      {isActive && shown !== '' && (
        <IconButton
          icon="close"
          tone="muted"
          label={t('common:clear')}
          onPress={() => {
            onType('');
            input.current?.focus();
          }}
        />
      )}
    </View>
  );
};

const useStyles = makeStyles((palette) => ({
  box: {
    alignItems: 'center',
    backgroundColor: palette.ground,
    borderColor: palette.ground,
    borderRadius: corner.md,
    borderWidth: 2,
    flexDirection: 'row',
    paddingLeft: space.sm,
  },
  active: { backgroundColor: palette.card, borderColor: palette.primary },
  entry: { flex: 1 },
  label: {
    left: space.sm,
    pointerEvents: 'none',
    position: 'absolute',
    right: 0,
    top: space.sm,
  },
  input: {
    color: palette.ink,
    fontFamily: typeScale.body.fontFamily,
    // The box's border shows the focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
    paddingBottom: space.sm,
    paddingLeft: space.sm,
    paddingRight: space.xs,
  },
  filled: { fontFamily: typeScale.strong.fontFamily },
}));
