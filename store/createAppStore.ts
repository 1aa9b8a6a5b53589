import { configureStore } from '@reduxjs/toolkit';
import { prepareDatabase } from '../database/migrations';
import { readHousehold } from '../database/readHousehold';
import { getLocalDate } from '../domain/localTime';
import type { AppServices } from '../services/types';
import { refreshDeviceState } from './lifecycleThunks';
import { rootReducer, type ThunkDependencies } from './rootReducer';
import { createSerialQueue } from './serialQueue';
import { createWidgetMiddleware } from './widgetListener';

/** Opens the database and loads it. Rejects, changing nothing, if it cannot be read. */
export async function createAppStore(services: AppServices) {
  const database = await services.openDatabase();
  prepareDatabase(database);

  const extraArgument: ThunkDependencies = {
    ...services,
    database,
    reminderQueue: createSerialQueue(),
  };
  const store = configureStore({
    reducer: rootReducer,
    preloadedState: {
      household: readHousehold(database),
      today: getLocalDate(services.clock.getNow(), services.clock),
    },
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        thunk: { extraArgument },
        // These development checks visit every row of the history on each action.
        immutableCheck: false,
        serializableCheck: false,
      }).prepend(createWidgetMiddleware(services.widgets)),
  });
  store.dispatch(refreshDeviceState());
  return store;
}

export type AppStore = Awaited<ReturnType<typeof createAppStore>>;
export type AppDispatch = AppStore['dispatch'];
