import fc from 'fast-check';
import { describeOverdueGroup } from '../../src/i18n/formatWeek';
import {
  collapseOverdueGroups,
  groupOverdueItems,
  isDateBound,
  MAX_COLLAPSED_GROUPS,
} from '../../src/planner/overdue';
import { getLastDate } from '../../src/planner/week';
import { listOverdueRows, MORE_ROW_KEY } from '../../src/planner/weekRows';
import { ITEM_KINDS } from '../../src/types/items';
import { addDaysToDate } from '../../src/utils/dates';
import { buildItem, toPounds } from '../support/builders';

const buildItems = overridesList =>
  overridesList.map((overrides, index) =>
    buildItem({ id: `item-${index}`, ...overrides }),
  );
const listSortedIds = items => items.map(item => item.id).sort();
const flattenGroups = groups => groups.flatMap(group => group.items);
const isFormOrPayment = item =>
  ['form', 'money'].includes(item.kind) || item.amount !== null;

const itemsArbitrary = fc
  .array(
    fc
      .record({
        kind: fc.constantFrom(...ITEM_KINDS),
        seriesId: fc.constantFrom(null, null, null, 'series-1', 'series-2'),
        amount: fc.constantFrom(null, null, null, null, toPounds(500)),
        dayOffset: fc.nat(60),
        extraDayCount: fc.nat(4),
      })
      .map(({ dayOffset, extraDayCount, ...fields }) => {
        const dueDate = addDaysToDate('2026-11-01', dayOffset);
        const isMultiDay = fields.kind === 'event' && extraDayCount > 0;
        return {
          ...fields,
          dueDate,
          endDate: isMultiDay ? addDaysToDate(dueDate, extraDayCount) : null,
        };
      }),
    { maxLength: 25, size: 'max' },
  )
  .map(buildItems);

function assertForAllItems(assertion) {
  fc.assert(fc.property(itemsArbitrary, assertion), {
    seed: 20270107,
    numRuns: 200,
  });
}

describe('groupOverdueItems', () => {
  test('holds every item exactly once', () => {
    assertForAllItems(items => {
      expect(listSortedIds(flattenGroups(groupOverdueItems(items)))).toEqual(
        listSortedIds(items),
      );
    });
  });

  test('orders groups oldest first', () => {
    assertForAllItems(items => {
      const dates = groupOverdueItems(items).map(group =>
        getLastDate(group.items[0]),
      );
      expect(dates).toEqual([...dates].sort());
    });
  });

  test('never splits a series', () => {
    assertForAllItems(items => {
      const groups = groupOverdueItems(items).filter(group =>
        group.items.some(item => item.seriesId === 'series-1'),
      );
      expect(groups.length).toBeLessThanOrEqual(1);
    });
  });

  test.each([
    ['one missed occurrence', [{ seriesId: 'pe' }], ['single']],
    [
      'two missed occurrences',
      [{ seriesId: 'pe' }, { seriesId: 'pe' }],
      ['series'],
    ],
    ['two one-off items with one title', [{}, {}], ['single', 'single']],
    ['one past event', [{ kind: 'event' }], ['single']],
    [
      'a past event and one missed club',
      [{ kind: 'event' }, { kind: 'event', seriesId: 'club' }],
      ['events'],
    ],
  ])('classifies %s', (_name, overridesList, expectedTypes) => {
    expect(
      groupOverdueItems(buildItems(overridesList)).map(group => group.type),
    ).toEqual(expectedTypes);
  });
});

describe('collapseOverdueGroups', () => {
  const collapseItems = items =>
    collapseOverdueGroups(groupOverdueItems(items));

  test('never hides a form or a payment', () => {
    assertForAllItems(items => {
      expect(flattenGroups(collapseItems(items).visibleGroups)).toEqual(
        expect.arrayContaining(items.filter(isFormOrPayment)),
      );
    });
  });

  test('exceeds five rows only for forms and payments', () => {
    assertForAllItems(items => {
      const groups = groupOverdueItems(items);
      const requiredCount = groups.filter(group =>
        group.items.some(isFormOrPayment),
      ).length;
      expect(collapseOverdueGroups(groups).visibleGroups).toHaveLength(
        Math.max(requiredCount, Math.min(groups.length, MAX_COLLAPSED_GROUPS)),
      );
    });
  });

  test('counts every hidden item', () => {
    assertForAllItems(items => {
      const { visibleGroups, hiddenItemCount } = collapseItems(items);
      expect(flattenGroups(visibleGroups).length + hiddenItemCount).toBe(
        items.length,
      );
    });
  });
});

describe('listOverdueRows, fully expanded', () => {
  const listExpandedRows = items =>
    listOverdueRows(items, [
      MORE_ROW_KEY,
      ...groupOverdueItems(items).map(group => group.key),
    ]);

  test('has one row for each item', () => {
    assertForAllItems(items => {
      expect(
        listSortedIds(listExpandedRows(items).flatMap(row => row.item ?? [])),
      ).toEqual(listSortedIds(items));
    });
  });

  test('has unique keys', () => {
    assertForAllItems(items => {
      const keys = listExpandedRows(items).map(row => row.key);
      expect(new Set(keys).size).toBe(keys.length);
    });
  });
});

test.each([
  [{ kind: 'event' }, true],
  [{ kind: 'kit', seriesId: 'pe' }, true],
  [{ kind: 'kit' }, false],
  [{ kind: 'money', seriesId: 'dinners' }, false],
  [{ kind: 'form' }, false],
])('isDateBound(%j) is %s', (overrides, expected) => {
  expect(isDateBound(buildItem(overrides))).toBe(expected);
});

test.each([
  [[1200, 1200], '2 × £12.00'],
  [[1200, 1300], '2 missed · £25.00'],
  [[1200, null], '2 missed · £12.00'],
  [[null, null], '2 missed'],
])('a series with amounts %j reads %j', (amounts, expected) => {
  const items = buildItems(
    amounts.map(amount => ({
      seriesId: 'dinners',
      amount: amount && toPounds(amount),
    })),
  );
  expect(
    describeOverdueGroup(groupOverdueItems(items)[0], 'en-GB').quantity,
  ).toBe(expected);
});
