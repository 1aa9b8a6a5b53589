import { TODAY, getDate } from '../test/builders';
import { buildMenuRows, buildPlans } from '../test/rotationBuilders';
import { launchStore } from '../test/testStore';
import {
  draftWeek,
  movePlan,
  planNewIdea,
  pushPlanBack,
  shareWeek,
} from './planThunks';

const MENU = buildMenuRows({ A: 20, B: 10 });

test('a draft that can fill no night says why, without an undo', async () => {
  const { store } = await launchStore({
    ...MENU,
    plans: buildPlans('A B — A B A B'),
    settings: { busyWeekdays: [4] },
  });

  store.dispatch(draftWeek(TODAY));

  expect(store.getState().toast.content).toEqual({
    message: 'Nothing planned',
    detail: 'Thursday needs a quick dinner',
  });
});

test.each([
  ['a move', movePlan(TODAY, getDate(1))],
  ['a push back', pushPlanBack(TODAY)],
])('%s flags a slower dinner on a busy night', async (_title, action) => {
  const { store } = await launchStore({
    ...MENU,
    plans: buildPlans('A'),
    settings: { busyWeekdays: [3] },
  });

  store.dispatch(action);

  expect(store.getState().toast.content.detail).toBe(
    'Wednesday is busy and its dinner isn’t quick',
  );
});

test('a new idea with no candidate says so', async () => {
  const { store } = await launchStore({
    ...MENU,
    settings: { busyWeekdays: [2] },
  });

  store.dispatch(
    planNewIdea({ date: TODAY, weekStart: TODAY, seenDinnerIds: [] }),
  );

  expect(store.getState().toast.content.message).toBe(
    'No other quick dinner to suggest for tonight',
  );
});

test('sharing hands the requested week to the share sheet', async () => {
  const { store, services } = await launchStore(MENU);

  await store.dispatch(shareWeek(getDate(7)));

  expect(services.shareText).toHaveBeenCalledWith(
    expect.stringMatching(/^Week of Tue 19 Jan\n/),
  );
});

test('a share sheet that fails shows an error', async () => {
  const { store, services } = await launchStore(MENU);
  services.shareText.mockRejectedValue(new Error('No activity'));

  await store.dispatch(shareWeek(TODAY));

  expect(store.getState().toast.content.isError).toBe(true);
});
