import { createSelector } from '@reduxjs/toolkit';
import { listCatchUpNights } from '../domain/catchUp';
import { buildMenu } from '../domain/menu';
import { getTonight } from '../domain/tonight';
import type { RootState } from './rootReducer';

export const selectHousehold = (state: RootState) => state.household;
export const selectToday = (state: RootState) => state.today;
export const selectDinners = (state: RootState) => state.household.dinners;
export const selectLogs = (state: RootState) => state.household.logs;
export const selectSettings = (state: RootState) => state.household.settings;
export const selectIsPro = (state: RootState) =>
  state.household.settings.proActive;
export const selectRunningDataTask = (state: RootState) =>
  state.status.runningDataTask;

export const selectTonight = createSelector(
  [selectHousehold, selectToday],
  getTonight,
);

export const selectCatchUpNights = createSelector(
  [selectHousehold, selectToday],
  listCatchUpNights,
);

export const selectMenu = createSelector(
  [selectDinners, selectLogs, selectToday],
  buildMenu,
);
