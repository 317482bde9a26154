import fc from 'fast-check';
import { previewOccurrenceDates } from '../../src/planner/recurrence/preview';
import {
  buildFortnightly,
  buildMonthly,
  buildWeekly,
} from '../support/builders';
import { createTestCore } from '../support/createTestCore';
import { describeEachTimeZone } from '../support/timeZones';
import { setDoneOn } from './support/actions';
import {
  listDatesUntil,
  listFieldUntil,
  listOpenDates,
} from './support/snapshots';

const DAY_MILLISECONDS = 24 * 60 * 60 * 1000;
const formatUtcDate = date => date.toISOString().slice(0, 10);

/** A day-by-day reference in UTC, which shares no code with the planner. */
function listExpectedDates(
  { frequency, weekday, monthDay },
  startDate,
  dateCount,
) {
  const interval = frequency === 'fortnightly' ? 2 : 1;
  const dates = [];
  for (
    let time = Date.parse(startDate);
    dates.length < dateCount * interval;
    time += DAY_MILLISECONDS
  ) {
    const date = new Date(time);
    const isMonthEnd = new Date(time + DAY_MILLISECONDS).getUTCDate() === 1;
    const isMatch =
      frequency === 'monthly'
        ? date.getUTCDate() === monthDay ||
          (isMonthEnd && date.getUTCDate() < monthDay)
        : date.getUTCDay() === weekday % 7;
    if (isMatch) {
      dates.push(formatUtcDate(date));
    }
  }
  return dates.filter((_date, index) => index % interval === 0);
}

describeEachTimeZone(timeZone => {
  test('every rule matches a day-by-day reference across clock changes', () => {
    const weekdayArbitrary = fc.integer({ min: 1, max: 7 });
    const recurrenceArbitrary = fc.oneof(
      weekdayArbitrary.map(weekday => buildWeekly(weekday)),
      weekdayArbitrary.map(weekday => buildFortnightly(weekday)),
      fc.integer({ min: 1, max: 31 }).map(monthDay => buildMonthly(monthDay)),
    );
    fc.assert(
      fc.property(recurrenceArbitrary, fc.nat(800), (recurrence, dayOffset) => {
        const today = formatUtcDate(new Date(Date.UTC(2027, 0, 1 + dayOffset)));
        const input = {
          childId: 'child-1',
          dueDate: today,
          recurrences: [recurrence],
          today,
          children: [],
          holidays: [],
        };
        expect(previewOccurrenceDates(input, 55)).toEqual(
          listExpectedDates(recurrence.rule, today, 55),
        );
      }),
      { seed: 1 },
    );
  });

  const SUNDAYS_AROUND_CLOCK_CHANGES = {
    'Europe/London': [
      ['2027-03-21', '2027-03-28', '2027-04-04'],
      ['2027-10-24', '2027-10-31', '2027-11-07'],
    ],
    'America/Los_Angeles': [
      ['2027-03-07', '2027-03-14', '2027-03-21'],
      ['2027-10-31', '2027-11-07', '2027-11-14'],
    ],
    'Pacific/Auckland': [
      ['2027-03-28', '2027-04-04', '2027-04-11'],
      ['2027-09-19', '2027-09-26', '2027-10-03'],
    ],
  };

  describe.each(SUNDAYS_AROUND_CLOCK_CHANGES[timeZone])(
    'from %s, with a clock change on %s',
    (dateBefore, changeDate, dateAfter) => {
      test('a weekly item keeps its weekday and time', async () => {
        const app = await createTestCore({ now: dateBefore });
        await app.addItem({ dueDate: dateBefore, dueTime: '08:30' }, [
          buildWeekly(7),
        ]);
        await setDoneOn(app, dateBefore);
        expect(await listFieldUntil(app, 'dueTime', dateAfter)).toEqual([
          [dateBefore, '08:30'],
          [changeDate, '08:30'],
          [dateAfter, '08:30'],
        ]);
      });

      test.each(['00:01', '23:59'])(
        'an item due that day is not overdue at %s',
        async time => {
          const app = await createTestCore({ now: dateBefore });
          const item = await app.addItem({ dueDate: changeDate });
          await app.setTime(`${changeDate}T${time}`);
          expect(app.getState()).toMatchObject({
            weekItems: [item],
            overdueItems: [],
          });
        },
      );
    },
  );
});

describe('a new series', () => {
  let app;
  beforeEach(async () => {
    app = await createTestCore();
  });

  test('stores its first occurrence and projects the rest', async () => {
    await app.addItem({ dueDate: '2027-01-12' }, [buildWeekly(2)]);
    expect(await listFieldUntil(app, 'isProjected', '2027-01-26')).toEqual([
      ['2027-01-12', false],
      ['2027-01-19', true],
      ['2027-01-26', true],
    ]);
  });

  test('starts on the first matching date after the due date', async () => {
    const item = await app.addItem({ dueDate: '2027-01-07' }, [
      buildFortnightly(2),
    ]);
    expect(item.dueDate).toBe('2027-01-12');
  });

  test('includes its end date', async () => {
    await app.addItem({ dueDate: '2027-01-12' }, [
      buildWeekly(2, { endDate: '2027-01-19' }),
    ]);
    expect(await listDatesUntil(app, '2027-12-31')).toEqual([
      '2027-01-12',
      '2027-01-19',
    ]);
  });

  test('with a past due date has one overdue occurrence and no backlog', async () => {
    await app.addItem({ dueDate: '2026-12-15' }, [buildWeekly(2)]);
    expect(await listOpenDates(app)).toEqual(['2026-12-15', '2027-01-12']);
  });

  test('is created for each selected weekday', async () => {
    await app.addItem({ dueDate: '2027-01-07' }, [
      buildWeekly(2),
      buildWeekly(5),
    ]);
    expect(app.getState().series.map(series => series.nextDate)).toEqual([
      '2027-01-08',
      '2027-01-12',
    ]);
  });

  test('shares its A and B weeks with the other selected weekdays', async () => {
    await app.addItem({ dueDate: '2027-01-07' }, [
      buildFortnightly(1),
      buildFortnightly(4),
    ]);
    expect(await listDatesUntil(app, '2027-01-31')).toEqual([
      '2027-01-07',
      '2027-01-18',
      '2027-01-21',
    ]);
  });

  test('with no occurrence at all is saved as a one-off item', async () => {
    const item = await app.addItem({ dueDate: '2027-01-08' }, [
      buildWeekly(2, { endDate: '2027-01-10' }),
    ]);
    expect(item).toMatchObject({ dueDate: '2027-01-08', seriesId: null });
  });

  test.each([
    [30, '2027-01-30', '2027-03-30'],
    [31, '2027-01-31', '2027-03-31'],
  ])(
    'on day %i returns to that day after February',
    async (monthDay, januaryDate, marchDate) => {
      await app.addItem({ dueDate: januaryDate }, [buildMonthly(monthDay)]);
      await setDoneOn(app, januaryDate);
      expect(await listOpenDates(app)).toEqual(['2027-02-28']);
      await setDoneOn(app, '2027-02-28');
      expect(await listOpenDates(app)).toEqual([marchDate]);
    },
  );
});

describe("the editor's preview matches the saved dates", () => {
  test.each([
    ['an earlier weekday', '2027-01-14', [buildWeekly(4)], [buildWeekly(2)]],
    [
      'an added weekday',
      '2027-01-14',
      [buildWeekly(4)],
      [buildWeekly(2), buildWeekly(4)],
    ],
    [
      'a new weekday for an overdue item',
      '2027-01-05',
      [buildWeekly(2)],
      [buildWeekly(5)],
    ],
    ['fortnightly', '2027-01-14', [buildWeekly(4)], [buildFortnightly(1)]],
    ['monthly', '2027-01-14', [buildWeekly(4)], [buildMonthly(9)]],
    ['an overdue one-off made weekly', '2027-01-04', [], [buildWeekly(5)]],
  ])('for %s', async (_name, dueDate, oldRecurrences, recurrences) => {
    const app = await createTestCore();
    const item = await app.addItem({ dueDate }, oldRecurrences);
    const dates = previewOccurrenceDates(
      { ...app.getState(), ...item, recurrences, item },
      3,
    );
    await app.core.items.updateItem(item.id, {
      changes: {},
      recurrences,
      scope: 'future',
    });
    const savedItems = await app.listItems('2027-01-07', '2027-12-31');
    expect(dates).toEqual(savedItems.slice(0, 3).map(saved => saved.dueDate));
  });
});
