import {
  TODAY,
  buildDinner,
  buildHousehold,
  buildLog,
  getDate,
} from '../test/builders';
import { buildPlans } from '../test/rotationBuilders';
import { buildShareText } from './shareText';

const HOUSEHOLD = buildHousehold({
  dinners: [buildDinner('Tacos'), buildDinner('Chili')],
  logs: [buildLog('Chili', TODAY)],
  plans: buildPlans('Tacos Tacos out leftovers — — — Chili'),
});

test('the text is a header and seven nights, with a log in place of its plan', () => {
  expect(buildShareText(HOUSEHOLD, TODAY).split('\n')).toEqual([
    'Week of Tue 12 Jan',
    'Tue – Chili',
    'Wed – Tacos',
    'Thu – Out',
    'Fri – Leftovers',
    'Sat – —',
    'Sun – —',
    'Mon – —',
  ]);
});

test('the text for next week starts at its first night', () => {
  expect(buildShareText(HOUSEHOLD, getDate(7))).toMatch(
    /^Week of Tue 19 Jan\nTue – Chili\nWed – —\n/,
  );
});
