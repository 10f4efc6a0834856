import { useEffect, useState } from 'react';

/** The camera permission. Undefined until the browser answers, and in one that cannot tell. */
export const useBrowserPermission = (): PermissionState | undefined => {
  const [state, setState] = useState<PermissionState>();
  useEffect(() => {
    const watch = new AbortController();
    navigator.permissions?.query({ name: 'camera' }).then(
      (status) => {
        const read = (): void => setState(status.state);
        read();
        status.addEventListener('change', read, { signal: watch.signal });
      },
      () => setState(undefined),
    );
    return () => watch.abort();
  }, []);
  return state;
};
