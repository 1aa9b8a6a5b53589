import { createListenerMiddleware } from '@reduxjs/toolkit';
import { buildWidgetSnapshot } from '../domain/widgetSnapshot';
import type { WidgetBridge } from '../services/types';
import type { RootState } from './rootReducer';
import { todayRefreshed } from './todaySlice';

/** Rewrites the widget snapshot after every change, and on launch, foreground and midnight. */
export function createWidgetMiddleware(widgets: WidgetBridge) {
  const listener = createListenerMiddleware<RootState>();
  listener.startListening({
    predicate: (action, state, previousState) =>
      todayRefreshed.match(action) ||
      state.household !== previousState.household,
    effect: async (_action, { getState }) => {
      const { household, today } = getState();
      const snapshot = buildWidgetSnapshot(household, today);
      try {
        await widgets.writeSnapshot(snapshot);
      } catch {
        // The user's change is already saved, and the next trigger rewrites the whole snapshot.
      }
    },
  });
  return listener.middleware;
}
