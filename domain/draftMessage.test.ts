import { TODAY, buildHousehold, buildWriteContext } from '../test/builders';
import { buildMenuRows, buildPlans } from '../test/rotationBuilders';
import { buildDraft } from './draft';
import { describeDraft } from './draftMessage';

const MENU = buildMenuRows({ A: 20, B: 10 });

test.each([
  [{ ...MENU }, 'Planned 7 nights', ''],
  [{ ...MENU, plans: buildPlans('A B A B A B') }, 'Planned 1 night', ''],
  [
    { ...MENU, settings: { busyWeekdays: [4] } },
    'Planned 6 nights',
    'Thursday needs a quick dinner',
  ],
  [
    { ...MENU, settings: { busyWeekdays: [1, 2, 4] } },
    'Planned 4 nights',
    'Tuesday, Thursday and Monday need a quick dinner',
  ],
  [
    {
      plans: buildPlans('— — out out out out out'),
      settings: { busyWeekdays: [2] },
    },
    'Nothing planned',
    'Tuesday needs a quick dinner\nWednesday needs more dinners on your menu',
  ],
])(
  'draft %# reports its count and the reason for each open night',
  (fields, message, detail) => {
    expect(
      describeDraft(
        buildDraft(buildHousehold(fields), TODAY, buildWriteContext()),
      ),
    ).toEqual({ message, detail });
  },
);
