import { useStoreSelector } from '@/store/hooks';

/** False while the device has no connection or the backend cannot be reached. */
export const useOnline = (): boolean =>
  useStoreSelector((state) => state.connection.online);
