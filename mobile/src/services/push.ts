import type { Category, Notice } from '@badator/contract';

/** Delivers alerts. The app ships with none: an entry point may hand one in. */
export interface PushService {
  register(): Promise<void>;
  /**
   * An empty list turns alerts off. With `onlyLineIds`, a notice must also
   * name one of those lines.
   */
  setCategories(
    categories: readonly Category[],
    onlyLineIds?: readonly string[] | null,
  ): Promise<void>;
  /** Returns the function that removes the handler. */
  onMessage(handler: (notice: Notice) => void): () => void;
}
