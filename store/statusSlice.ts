import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export type DataTask = 'export' | 'read' | 'restore' | 'erase';

interface StatusState {
  /** True after the reminder was turned off because it could not be scheduled. */
  isReminderBlocked: boolean;
  runningDataTask: DataTask | null;
}

const initialState: StatusState = {
  isReminderBlocked: false,
  runningDataTask: null,
};

export const statusSlice = createSlice({
  name: 'status',
  initialState,
  reducers: {
    reminderBlockedChanged: (state, action: PayloadAction<boolean>) => {
      state.isReminderBlocked = action.payload;
    },
    dataTaskChanged: (state, action: PayloadAction<DataTask | null>) => {
      state.runningDataTask = action.payload;
    },
  },
});

export const { reminderBlockedChanged, dataTaskChanged } = statusSlice.actions;
