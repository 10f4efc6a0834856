import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';

import { useDataLayer } from '@/store/dataLayer';
import { useStoreSelector } from '@/store/hooks';

/** `pending`: the device is wiped, and the server has yet to confirm its part. */
type ErasureStatus = 'idle' | 'pending' | 'done' | 'failed';

interface Erasure {
  status: ErasureStatus;
  isErasing: boolean;
  erase: () => void;
}

export const useErasure = (): Erasure => {
  const { eraseMyData } = useDataLayer();
  const awaitsServer = useStoreSelector((state) => state.erasures.length > 0);
  const [awaitedOnOpening] = useState(awaitsServer);
  const { mutate, isPending, isError, isSuccess } = useMutation({
    mutationFn: eraseMyData,
    networkMode: 'always',
    gcTime: 0,
  });

  const status = (): ErasureStatus => {
    if (isPending) return 'idle';
    if (isError) return 'failed';
    if (awaitsServer) return 'pending';
    return isSuccess || awaitedOnOpening ? 'done' : 'idle';
  };

  return { status: status(), isErasing: isPending, erase: () => mutate() };
};
