import fc from 'fast-check';
import { addDaysToDate } from '../../src/utils/dates';
import { createCalendarApp } from './support';

const TITLES = ['Trip', 'Trip', 'Disco', 'Disco'];
const DEVICE_METHODS = [
  'createEvent',
  'updateEvent',
  'deleteEvent',
  'findEventId',
];

const itemIndex = fc.nat(TITLES.length - 1);
const stepArbitrary = fc.oneof(
  fc.record({
    type: fc.constantFrom('add', 'add', 'remove', 'delete', 'complete'),
    itemIndex,
  }),
  fc.record({
    type: fc.constant('move'),
    itemIndex,
    date: fc.constantFrom('2026-10-01', '2027-01-10', '2027-02-20'),
  }),
  fc.record({ type: fc.constantFrom('undo', 'restart'), dayCount: fc.nat(30) }),
);
const failureArbitrary = fc.constantFrom('none', 'none', 'before', 'after');

/** Makes device calls reject before or after their effect, as `failures` dictates. */
function injectFailures(calendar, failures) {
  for (const method of DEVICE_METHODS) {
    const callDevice = calendar[method];
    calendar[method] = async (...parameters) => {
      const failure = failures.shift() ?? 'none';
      const result = failure !== 'before' && (await callDevice(...parameters));
      if (failure !== 'none') {
        throw new Error('Calendar provider failed');
      }
      return result;
    };
  }
}

/** Returns the ids of the items that the user last asked to have in the calendar. */
async function runSteps(app, itemIds, steps) {
  const addedIds = new Set();
  let lastCommand = null;
  for (const step of steps) {
    const { items, calendar } = app.core;
    const id = itemIds[step.itemIndex];
    const item = id && (await items.getItem(id));
    if (step.type === 'undo') {
      await lastCommand?.undo();
      lastCommand = null;
    } else if (step.type === 'restart') {
      await app.restart(addDaysToDate(app.getState().today, step.dayCount));
      lastCommand = null;
    } else if (step.type === 'move') {
      lastCommand = await items.moveItems([id], step.date);
    } else if (step.type === 'delete') {
      lastCommand = await items.deleteItem(id, 'occurrence');
    } else if (step.type === 'complete') {
      lastCommand = await items.setItemsDone([id], true);
    } else if (step.type === 'add' && item) {
      await Promise.allSettled([calendar.addItems([item])]);
      addedIds.add(id);
    } else if (step.type === 'remove' && item) {
      await Promise.allSettled([calendar.removeItem(item)]);
      addedIds.delete(id);
    }
  }
  return addedIds;
}

async function listExpectedEvents(app, addedIds) {
  const items = await app.listItems('2026-01-01', '2027-12-31');
  const namesByEvent = new Map();
  for (const child of app.getState().children) {
    for (const { id, childId, title, dueDate } of items) {
      const key = `${title} on ${dueDate}`;
      if (childId === child.id && addedIds.has(id)) {
        namesByEvent.set(key, [...(namesByEvent.get(key) ?? []), child.name]);
      }
    }
  }
  return [...namesByEvent].map(
    ([key, names]) => `${names.join(' and ')}: ${key}`,
  );
}

test('whatever changes and failures occur, each added item ends in exactly one event', () =>
  fc.assert(
    fc.asyncProperty(
      fc.array(stepArbitrary, { minLength: 15, maxLength: 30 }),
      fc.array(failureArbitrary, { maxLength: 40, size: 'max' }),
      async (steps, failures) => {
        const app = await createCalendarApp();
        const children = [
          await app.addChild({ name: 'Sam' }),
          await app.addChild({ name: 'Mia' }),
        ];
        const itemIds = [];
        for (const [index, title] of TITLES.entries()) {
          const childId = children[index % 2].id;
          const fields = { title, childId, dueDate: '2027-01-10' };
          itemIds.push((await app.addItem(fields)).id);
        }
        const remainingFailures = [...failures];
        injectFailures(app.calendar, remainingFailures);

        const addedIds = await runSteps(app, itemIds, steps);
        remainingFailures.length = 0;
        await app.restart();

        const events = (await app.listEvents()).map(
          ({ title, startDate }) => `${title} on ${startDate}`,
        );
        const expectedEvents = await listExpectedEvents(app, addedIds);
        expect(events.sort()).toEqual(expectedEvents.sort());
      },
    ),
    { seed: 20270107, numRuns: 30 },
  ));
