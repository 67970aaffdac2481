import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import type {Language} from '../../domain/user';

interface PreferencesState {
  /** Null follows the device. */
  language: Language | null;
}

const initialState: PreferencesState = {language: null};

export const preferencesSlice = createSlice({
  name: 'preferences',
  initialState,
  reducers: {
    setPreferredLanguage: (state, action: PayloadAction<Language | null>) => {
      state.language = action.payload;
    },
  },
  selectors: {selectPreferredLanguage: state => state.language},
});

export const {setPreferredLanguage} = preferencesSlice.actions;
export const {selectPreferredLanguage} = preferencesSlice.selectors;
