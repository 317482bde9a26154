import {
  isAllowedWhenReadOnly,
  listItemActions,
} from '../../src/planner/itemActions';
import { buildItem } from '../support/builders';

const CONTEXT = { today: '2027-01-07', hasSibling: true, isInCalendar: false };
const occurrenceDueToday = buildItem({
  dueDate: CONTEXT.today,
  seriesId: 'pe',
});

test('an occurrence due today has every action', () => {
  expect(listItemActions(occurrenceDueToday, CONTEXT)).toEqual([
    'complete',
    'moveToTomorrow',
    'reschedule',
    'skip',
    'edit',
    'assign',
    'addToCalendar',
    'send',
    'copy',
    'delete',
  ]);
});

test.each([
  ['moveToTomorrow', { dueDate: '2027-01-06' }, {}],
  ['moveToTomorrow', { dueDate: '2027-01-08' }, {}],
  ['reschedule', { status: 'done' }, {}],
  ['skip', { seriesId: null }, {}],
  ['copy', {}, { hasSibling: false }],
  ['addToCalendar', {}, { isInCalendar: true }],
])(
  '%s is absent for item %j in context %j',
  (action, itemOverrides, contextOverrides) => {
    expect(
      listItemActions(
        { ...occurrenceDueToday, ...itemOverrides },
        { ...CONTEXT, ...contextOverrides },
      ),
    ).not.toContain(action);
  },
);

test('read-only mode allows only completing and sending', () => {
  expect(
    listItemActions(occurrenceDueToday, CONTEXT).filter(isAllowedWhenReadOnly),
  ).toEqual(['complete', 'send']);
});
