const PRELOAD_AFTER_MS = 3000;

/** For code that the first screen never waits for, yet that must be here if the signal goes. */
export const preloaded = <T>(load: () => Promise<T>): (() => Promise<T>) => {
  setTimeout(() => load().catch(() => undefined), PRELOAD_AFTER_MS);
  return load;
};
