import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { isDeviceOnlyChange, type HouseholdChange } from '../domain/change';
import { changeCommitted, householdReplaced } from './householdReducer';

export interface ToastContent {
  message: string;
  detail?: string;
  isError?: boolean;
  undoChange?: HouseholdChange;
}

interface ToastState {
  /** Increases with every toast, so that equal messages are distinguishable. */
  sequenceNumber: number;
  content: ToastContent | null;
}

const initialState: ToastState = { sequenceNumber: 0, content: null };

export const toastSlice = createSlice({
  name: 'toast',
  initialState,
  reducers: {
    toastShown: (state, action: PayloadAction<ToastContent>): ToastState => ({
      sequenceNumber: state.sequenceNumber + 1,
      content: action.payload,
    }),
    toastDismissed: state => {
      state.content = null;
    },
  },
  // A later write withdraws the undo, which would otherwise overwrite that write.
  extraReducers: builder => {
    builder
      .addCase(changeCommitted, (state, action) => {
        if (state.content?.undoChange && !isDeviceOnlyChange(action.payload)) {
          state.content = null;
        }
      })
      .addCase(householdReplaced, state => {
        state.content = null;
      });
  },
});

export const { toastShown, toastDismissed } = toastSlice.actions;
