import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Language } from '@/domain/users/schema';

export const THEME_PREFERENCES = ['system', 'light', 'dark'] as const;
type ThemePreference = (typeof THEME_PREFERENCES)[number];

interface PreferencesState {
  theme: ThemePreference;
  /** Null means the language of the device. */
  language: Language | null;
  /** The user chose `language` here and it has not been saved to their account yet. */
  isLanguageUnsaved: boolean;
}

const initialState: PreferencesState = { theme: 'system', language: null, isLanguageUnsaved: false };

export const preferencesSlice = createSlice({
  name: 'preferences',
  initialState,
  reducers: {
    chooseTheme(state, { payload }: PayloadAction<ThemePreference>) {
      state.theme = payload;
    },
    chooseLanguage(state, { payload }: PayloadAction<Language>) {
      state.language = payload;
      state.isLanguageUnsaved = true;
    },
    adoptAccountLanguage(state, { payload }: PayloadAction<Language>) {
      if (!state.isLanguageUnsaved) state.language = payload;
    },
    markLanguageSaved(state) {
      state.isLanguageUnsaved = false;
    },
  },
});

export const { chooseTheme, chooseLanguage, adoptAccountLanguage, markLanguageSaved } = preferencesSlice.actions;
