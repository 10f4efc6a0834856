import { useEffect, useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, type ScrollView } from 'react-native';

import { CodeCamera } from '@/components/camera/CodeCamera';
import { OfflineBar } from '@/components/status/OfflineBar';
import { Page } from '@/components/ui/Page';
import { useScanner } from '@/hooks/scan/useScanner';

import { CodeField } from './CodeField';
import { FindByName } from './FindByName';
import { NoCamera } from './NoCamera';
import { ScanOutcome } from './ScanOutcome';
import { Viewfinder } from './Viewfinder';

export const ScanScreen = (): ReactElement => {
  const { t } = useTranslation();
  const { camera, scanned, entry } = useScanner();
  const page = useRef<ScrollView>(null);

  // The field is near the foot of the page, where the keyboard rises.
  useEffect(() => {
    const keyboard = Keyboard.addListener('keyboardDidShow', () =>
      page.current?.scrollToEnd(),
    );
    return () => keyboard.remove();
  }, []);

  return (
    <Page title={t('screens.Scan')} top={<OfflineBar />} scrollRef={page}>
      <CodeCamera {...camera}>
        {(view) =>
          view.obstacle ? (
            <NoCamera obstacle={view.obstacle} onRetry={view.retry} />
          ) : (
            <Viewfinder torch={view.torch} busy={scanned?.status === 'looking'}>
              {view.picture}
            </Viewfinder>
          )
        }
      </CodeCamera>
      <ScanOutcome lookup={scanned} />
      <CodeField {...entry} />
      <FindByName />
    </Page>
  );
};
