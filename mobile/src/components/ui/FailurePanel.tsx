import { MAX_DAYS_AHEAD } from '@badator/contract';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { RequestFailure } from '@/services/backend/failure';

import type { IconName } from './Icon';
import { StatusPanel } from './StatusPanel';

/** `passes`: asking the same thing again may work. */
const REASONS = {
  offline: { icon: 'cloud-offline-outline', passes: true },
  timeout: { icon: 'hourglass-outline', passes: true },
  busy: { icon: 'people-outline', passes: true },
  unexpected: { icon: 'alert-circle-outline', passes: true },
  same_place: { icon: 'swap-vertical', passes: false },
  date_too_far: { icon: 'calendar-outline', passes: false },
  timetable_not_published: { icon: 'calendar-outline', passes: false },
  stop_not_found: { icon: 'help-circle-outline', passes: false },
  line_not_found: { icon: 'help-circle-outline', passes: false },
  place_not_found: { icon: 'help-circle-outline', passes: false },
  no_stop_nearby: { icon: 'walk-outline', passes: false },
} as const;

type Reason = keyof typeof REASONS;

const isReason = (kind: string): kind is Reason => kind in REASONS;

interface FailureWords {
  title: string;
  body: string;
  icon: IconName;
  passes: boolean;
}

/** Any error, in the rider's language. */
export const useFailureWords = (error: unknown): FailureWords => {
  const { t } = useTranslation();
  const reason =
    error instanceof RequestFailure && isReason(error.kind)
      ? error.kind
      : 'unexpected';
  return {
    ...REASONS[reason],
    title: t(`failure.${reason}.title`),
    body: t(`failure.${reason}.body`, { days: MAX_DAYS_AHEAD }),
  };
};

interface Props {
  error: unknown;
  /** Offered only where trying again can help. */
  onRetry?: () => unknown;
  children?: ReactNode;
}

export const FailurePanel = ({
  error,
  onRetry,
  children,
}: Props): ReactElement => {
  const { t } = useTranslation();
  const { passes, ...words } = useFailureWords(error);
  return (
    <StatusPanel
      {...words}
      alert
      tone="incident"
      action={
        passes && onRetry
          ? { label: t('retry'), icon: 'refresh', onPress: () => onRetry() }
          : undefined
      }
    >
      {children}
    </StatusPanel>
  );
};
