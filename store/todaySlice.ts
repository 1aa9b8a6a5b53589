import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { LocalDate } from '../domain/types';

export const todaySlice = createSlice({
  name: 'today',
  // createAppStore preloads the real date.
  initialState: '' as LocalDate,
  reducers: {
    todayRefreshed: (_today, action: PayloadAction<LocalDate>) =>
      action.payload,
  },
});

export const { todayRefreshed } = todaySlice.actions;
