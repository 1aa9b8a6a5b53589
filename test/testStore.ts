import { readHousehold } from '../database/readHousehold';
import { createAppStore } from '../store/createAppStore';
import { TIMESTAMP, buildHousehold, type HouseholdFields } from './builders';
import { createSeededDatabase } from './testDatabase';
import { createTestServices, type TestServices } from './testServices';

export interface LaunchOptions extends HouseholdFields {
  /** An ISO instant. Defaults to the evening of `TODAY`. */
  now?: string;
  timeZone?: string;
  /** Runs before the launch. */
  configureServices?: (services: TestServices) => void;
}

/** Seeds a database, starts fake timers and builds the stand-ins. */
export async function prepareLaunch({
  now = TIMESTAMP,
  timeZone,
  configureServices,
  ...householdFields
}: LaunchOptions) {
  jest.useRealTimers();
  const household = buildHousehold(householdFields);
  const database = await createSeededDatabase(household);
  jest.useFakeTimers({ now: new Date(now) });

  const services = createTestServices(database, timeZone);
  services.billing.isSubscribed = household.settings.proActive;
  configureServices?.(services);
  return {
    services,
    database,
    readDatabase: () => readHousehold(database),
    getWidgetSnapshot: () => services.widgets.writeSnapshot.mock.lastCall?.[0],
  };
}

/** Launches the production store, without screens, on a seeded database. */
export async function launchStore(options: LaunchOptions = {}) {
  const environment = await prepareLaunch(options);
  const store = await createAppStore(environment.services);
  await jest.advanceTimersByTimeAsync(0);
  return { ...environment, store };
}
