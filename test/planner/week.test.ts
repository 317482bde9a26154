import {
  formatRelativeWeek,
  formatTotalsToPay,
  formatWeekRange,
} from '../../src/i18n/formatWeek';
import { groupItemsByDate, isOverdue } from '../../src/planner/week';
import { buildItem } from '../support/builders';

const TODAY = '2027-01-07';

test.each([
  ['2027-01-12', null, [0, 1, 0, 0, 0, 0, 0]],
  ['2027-01-13', '2027-01-15', [0, 0, 1, 1, 1, 0, 0]],
  ['2027-01-08', '2027-01-12', [1, 1, 0, 0, 0, 0, 0]],
  ['2027-01-17', '2027-01-19', [0, 0, 0, 0, 0, 0, 1]],
])(
  'an item from %s to %s appears on each of its dates',
  (dueDate, endDate, expectedCounts) => {
    const sections = groupItemsByDate(
      [buildItem({ dueDate, endDate })],
      '2027-01-11',
    );
    expect(sections.map(section => section.items.length)).toEqual(
      expectedCounts,
    );
  },
);

test.each([
  [{ dueDate: '2027-01-06' }, true],
  [{ dueDate: TODAY, dueTime: '00:00' }, false],
  [{ dueDate: '2027-01-06', status: 'done' }, false],
  [{ dueDate: '2027-01-04', endDate: TODAY }, false],
])('isOverdue(%j) is %s', (overrides, expected) => {
  expect(isOverdue(buildItem(overrides), TODAY)).toBe(expected);
});

test.each([
  ['2027-03-08', '8 – 14 March'],
  ['2027-03-29', '29 Mar – 4 Apr'],
  ['2026-12-28', '28 Dec – 3 Jan'],
  ['2026-12-21', '21 – 27 Dec 2026'],
])('the range of the week from %s reads %j', (weekStart, expected) => {
  expect(formatWeekRange(weekStart, TODAY)).toBe(expected);
});

test.each([
  ['2026-12-21', '2 weeks ago'],
  ['2026-12-28', 'Last week'],
  ['2027-01-04', 'This week'],
  ['2027-01-11', 'Next week'],
  ['2027-03-29', 'In 12 weeks'],
])('the week from %s is called %j', (weekStart, expected) => {
  expect(formatRelativeWeek(weekStart, TODAY)).toBe(expected);
});

test('the total to pay lists each currency', () => {
  const items = ['GBP', 'EUR', 'GBP'].map(currency =>
    buildItem({ amount: { minorUnits: 500, currency } }),
  );
  expect(formatTotalsToPay(items, 'en-GB')).toBe('£10.00 + €5.00 to pay');
});
