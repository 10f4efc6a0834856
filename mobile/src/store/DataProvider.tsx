import { QueryClientProvider } from '@tanstack/react-query';
import { useEffect, useState, type ReactNode } from 'react';
import { Provider } from 'react-redux';

import { useNetwork } from '@/hooks/queries/useNetwork';
import { usePrivacy } from '@/hooks/queries/usePrivacy';
import { i18n } from '@/i18n';
import { ServicesContext, type Services } from '@/services/services';
import { showToast } from '@/utils/toast';

import {
  createDataLayer,
  DataLayerContext,
  type DataLayer,
  type Trouble,
} from './dataLayer';

interface Props {
  services: Services;
  children: ReactNode;
}

const tellRider = (trouble: Trouble): void =>
  showToast(i18n.t(trouble, { ns: 'device' }));

/** Fetches ahead of need, so that times and the Privacy screen work offline. */
const EarlyQueries = (): null => {
  useNetwork();
  usePrivacy();
  return null;
};

/** Draws nothing until the device's storage has been read. */
export const DataProvider = ({ services, children }: Props): ReactNode => {
  const [dataLayer, setDataLayer] = useState<DataLayer | null>(null);

  useEffect(() => {
    const opening = createDataLayer(services.backend);
    const running = opening.restore().then(() => {
      const stop = opening.start(tellRider);
      setDataLayer(opening);
      return stop;
    });
    return () => void running.then((stop) => stop());
  }, [services.backend]);

  if (!dataLayer) return null;
  return (
    <ServicesContext value={services}>
      <DataLayerContext value={dataLayer}>
        <Provider store={dataLayer.store}>
          <QueryClientProvider client={dataLayer.queryClient}>
            <EarlyQueries />
            {children}
          </QueryClientProvider>
        </Provider>
      </DataLayerContext>
    </ServicesContext>
  );
};
