import { launchStore } from '../test/testStore';
import { toggleBusyWeekday } from './settingsThunks';

test.each([
  [0, [0, 1, 4]],
  [4, [1]],
])(
  'toggling weekday %i among Monday and Thursday stores %j',
  async (weekday, expected) => {
    const { store, readDatabase } = await launchStore({
      settings: { busyWeekdays: [1, 4] },
    });

    store.dispatch(toggleBusyWeekday(weekday));

    expect(readDatabase().settings.busyWeekdays).toEqual(expected);
  },
);
