import {
  combineReducers,
  type ThunkAction,
  type UnknownAction,
} from '@reduxjs/toolkit';
import type { DatabaseConnection } from '../database/connection';
import type { AppServices } from '../services/types';
import { householdReducer } from './householdReducer';
import type { SerialQueue } from './serialQueue';
import { statusSlice } from './statusSlice';
import { toastSlice } from './toastSlice';
import { todaySlice } from './todaySlice';

export const rootReducer = combineReducers({
  household: householdReducer,
  today: todaySlice.reducer,
  toast: toastSlice.reducer,
  status: statusSlice.reducer,
});

export type RootState = ReturnType<typeof rootReducer>;

export interface ThunkDependencies extends AppServices {
  database: DatabaseConnection;
  reminderQueue: SerialQueue;
}

export type AppThunk<Result = void> = ThunkAction<
  Result,
  RootState,
  ThunkDependencies,
  UnknownAction
>;
