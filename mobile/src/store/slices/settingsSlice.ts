import { CATEGORIES, type Category, type Language } from '@badator/contract';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { newId } from '@/utils/newId';

interface Switches {
  largeText: boolean;
  pushEnabled: boolean;
  favouriteAlertsOnly: boolean;
}

export interface Settings extends Switches {
  /** Null until the rider has chosen. */
  language: Language | null;
  pushCategories: Category[];
  installId: string;
}

export const DEFAULT_SETTINGS: Omit<Settings, 'installId'> = {
  language: null,
  largeText: false,
  pushEnabled: true,
  pushCategories: [...CATEGORIES],
  favouriteAlertsOnly: false,
};

export const settingsSlice = createSlice({
  name: 'settings',
  initialState: (): Settings => ({ ...DEFAULT_SETTINGS, installId: newId() }),
  reducers: {
    languageChosen(settings, { payload }: PayloadAction<Language>) {
      settings.language = payload;
    },
    settingsChanged(settings, { payload }: PayloadAction<Partial<Switches>>) {
      Object.assign(settings, payload);
    },
    pushCategoryToggled(settings, { payload }: PayloadAction<Category>) {
      settings.pushCategories = CATEGORIES.filter((category) => {
        const wasOn = settings.pushCategories.includes(category);
        return category === payload ? !wasOn : wasOn;
      });
    },
  },
});

export const { languageChosen, settingsChanged, pushCategoryToggled } =
  settingsSlice.actions;
