import type { Language } from '@badator/contract';

import { deviceLanguage } from '@/i18n';
import { useStoreSelector } from '@/store/hooks';

/** The rider's choice, or the device's language until there is one. */
export const useLanguage = (): Language =>
  useStoreSelector((state) => state.settings.language) ?? deviceLanguage();
