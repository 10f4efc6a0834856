import { readStopCode, type Place } from '@badator/contract';
import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { useCallback, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { useStopLookup } from '@/hooks/queries/useStopLookup';
import { announce } from '@/utils/announce';

type Source = 'camera' | 'field';

export type Lookup = { source: Source } & (
  | { status: 'notACode' | 'looking' }
  | { status: 'opened'; stop: Place; open: () => void }
  | {
      status: 'failed';
      error: unknown;
      retry: () => void;
      openSaved?: () => void;
    }
);

interface CodeLookup {
  lookup: Lookup | null;
  lookUp: (payload: string, source: Source) => Promise<void>;
  dismiss: () => void;
}

/** A device that cannot vibrate loses nothing else by it. */
const buzz = (type: NotificationFeedbackType): void =>
  void notificationAsync(type).catch(() => undefined);

const PATIENCE_MS = 1500;

/** On a weak signal, a stop seen before opens on its saved times instead of waiting. */
const orSavedIfSlow = (
  request: Promise<Place>,
  saved: Place | undefined,
): Promise<Place> =>
  saved
    ? new Promise((resolve, reject) => {
        const timer = setTimeout(() => resolve(saved), PATIENCE_MS);
        void request.then(resolve, reject).finally(() => clearTimeout(timer));
      })
    : request;

/** Takes a scanned or typed code to its stop's screen, or tells why it cannot. */
export const useCodeLookup = (): CodeLookup => {
  const { t } = useTranslation('scan');
  const navigation = useNavigation();
  const { fetchStop, savedStop } = useStopLookup();
  const [lookup, setLookup] = useState<Lookup | null>(null);
  /** The one request whose answer is still wanted. */
  const awaited = useRef<Promise<Place> | null>(null);
  const leavingForStop = useRef(false);

  const dismiss = useCallback(() => {
    awaited.current = null;
    setLookup(null);
  }, []);

  useFocusEffect(
    useCallback(() => {
      leavingForStop.current = false;
      return () => {
        if (!leavingForStop.current) dismiss();
      };
    }, [dismiss]),
  );

  const conclude = (outcome: Lookup): void => {
    awaited.current = null;
    setLookup(outcome);
    if (outcome.status !== 'opened') {
      return buzz(NotificationFeedbackType.Error);
    }
    buzz(NotificationFeedbackType.Success);
    announce(t('found', { name: outcome.stop.label }));
    leavingForStop.current = true;
    outcome.open();
  };

  const lookUp = async (payload: string, source: Source): Promise<void> => {
    const code = readStopCode(payload);
    if (code === null) {
      // An advert's code beside the sticker must not cut the sticker's lookup short.
      if (source === 'camera' && awaited.current) return;
      return conclude({ source, status: 'notACode' });
    }

    const open = (): void => {
      Keyboard.dismiss();
      navigation.navigate('StopDetail', { code });
    };
    const request = orSavedIfSlow(fetchStop({ code }), savedStop({ code }));
    awaited.current = request;
    setLookup({ source, status: 'looking' });
    const outcome = await request.then<Lookup, Lookup>(
      (stop) => ({ source, status: 'opened', stop, open }),
      (error: unknown) => ({
        source,
        status: 'failed',
        error,
        retry: () => void lookUp(payload, source),
        openSaved: savedStop({ code }) && open,
      }),
    );
    if (awaited.current === request) conclude(outcome);
  };

  return { lookup, lookUp, dismiss };
};
