import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import type { Torch } from '@/components/camera/cameraView';
import { AppText } from '@/components/ui/AppText';
import { IconButton } from '@/components/ui/IconButton';
import { COLUMN_WIDTH, corner, makeStyles, space } from '@/theme';

/** The rest is left for the code field, on a small phone too. */
const SHARE_OF_WINDOW = 0.45;
const MIN_HEIGHT = 240;
const MAX_FRAME = 200;
const TURNS = ['0deg', '90deg', '180deg', '270deg'];

interface Props {
  torch?: Torch;
  /** A code was read, and its stop is being looked up. */
  busy: boolean;
  /** The camera's picture, once there is one. */
  children: ReactNode;
}

export const Viewfinder = ({ torch, busy, children }: Props): ReactElement => {
  const { t } = useTranslation('scan');
  const styles = useStyles();
  const window = useWindowDimensions();
  const height = Math.max(MIN_HEIGHT, window.height * SHARE_OF_WINDOW);
  const side = Math.min(MAX_FRAME, height * 0.6);

  return (
    <View testID="viewfinder" style={[styles.finder, { height }]}>
      <View style={styles.picture}>
        {children}
        <View style={[styles.frame, { height: side, width: side }]}>
          {TURNS.map((rotate) => (
            <View
              key={rotate}
              style={[styles.turned, { transform: [{ rotate }] }]}
            >
              <View style={[styles.bracket, busy && styles.locked]} />
            </View>
          ))}
        </View>
      </View>
      <View style={styles.hint}>
        <AppText variant="label" tone="onBrand" maxScale={1.4} centred>
          {t(busy ? 'looking' : 'hint')}
        </AppText>
      </View>
      {torch && (
        <IconButton
          role="switch"
          aria-checked={torch.on}
          label={t('torch')}
          icon={torch.on ? 'flashlight' : 'flashlight-outline'}
          tone={torch.on ? 'incident' : 'onBrand'}
          style={[styles.torch, torch.on && styles.lit]}
          onPress={torch.toggle}
        />
      )}
    </View>
  );
};

const useStyles = makeStyles((palette) => ({
  finder: {
    backgroundColor: palette.brand,
    borderRadius: corner.lg,
    overflow: 'hidden',
  },
  picture: {
    alignItems: 'center',
    flex: 1,
    justifyContent: 'center',
  },
  // Its shadow dims all that lies outside it.
  frame: {
    borderRadius: corner.lg,
    boxShadow: `0 0 0 ${COLUMN_WIDTH}px ${palette.scrim}`,
    pointerEvents: 'none',
  },
  turned: { inset: -space.xs, position: 'absolute' },
  bracket: {
    borderColor: palette.onBrand,
    borderLeftWidth: space.xs,
    borderTopLeftRadius: corner.lg + space.xs,
    borderTopWidth: space.xs,
    height: '22%',
    width: '22%',
  },
  locked: { borderColor: palette.brandLine },
  hint: { backgroundColor: palette.brand, padding: space.md },
  torch: {
    backgroundColor: palette.brand,
    position: 'absolute',
    right: space.sm,
    top: space.sm,
  },
  lit: { backgroundColor: palette.incidentTint },
}));
