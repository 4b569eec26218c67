import { createSlice } from '@reduxjs/toolkit';

/** Settings of this phone, shared by everyone who signs in on it. A null `language` follows the device. */
export const preferencesSlice = createSlice({
  name: 'preferences',
  initialState: { language: null, appearance: 'system', labelFormatId: null },
  reducers: {
    preferencesChanged: (state, action) => ({ ...state, ...action.payload }),
  },
});

export const { preferencesChanged } = preferencesSlice.actions;

export const selectPreferences = (state) => state.preferences;
