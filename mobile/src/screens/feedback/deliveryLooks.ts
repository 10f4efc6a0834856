import type { IconName } from '@/components/ui/Icon';
import type { Delivery } from '@/hooks/feedback/useDelivery';
import type { TintedTone } from '@/theme';

export const DELIVERY_LOOKS: Record<
  Delivery,
  { icon: IconName; tone: TintedTone }
> = {
  sent: { icon: 'checkmark-circle', tone: 'live' },
  sending: { icon: 'paper-plane-outline', tone: 'primary' },
  offline: { icon: 'time-outline', tone: 'primary' },
  retrying: { icon: 'time-outline', tone: 'primary' },
  givenUp: { icon: 'alert-circle', tone: 'danger' },
};
