import type { Category } from '@badator/contract';

import type { IconName } from '@/components/ui/Icon';
import type { TintedTone } from '@/theme';

interface Look {
  icon: IconName;
  tone: TintedTone;
}

const LOOKS: Record<Category, Look> = {
  incident: { icon: 'warning', tone: 'incident' },
  special: { icon: 'bus', tone: 'primary' },
  fare: { icon: 'ticket', tone: 'primary' },
  alert: { icon: 'megaphone', tone: 'primary' },
};

/** A notice that could not be refreshed loses its colour. */
export const lookOf = (category: Category, stale = false): Look =>
  stale ? { ...LOOKS[category], tone: 'muted' } : LOOKS[category];
