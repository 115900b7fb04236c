import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { Language } from '../i18n/languages';
import type { Appearance } from '../theme/ThemeProvider';

/** Settings of this phone. They outlast sign-out. */
interface Preferences {
  appearance: Appearance;
  /** Null follows the phone's language. */
  language: Language | null;
  companyCode: string;
  hasSeenPermissionsPrimer: boolean;
}

const initialState: Preferences = {
  appearance: 'system',
  language: null,
  companyCode: '',
  hasSeenPermissionsPrimer: false,
};

export const preferencesSlice = createSlice({
  name: 'preferences',
  initialState,
  reducers: {
    preferencesChanged: (
      preferences,
      { payload }: PayloadAction<Partial<Preferences>>,
    ) => ({
      ...preferences,
      ...payload,
    }),
  },
  selectors: { selectPreferences: preferences => preferences },
});

export const { preferencesChanged } = preferencesSlice.actions;
export const { selectPreferences } = preferencesSlice.selectors;
