import { addDays } from 'date-fns/addDays';
import { getISODay } from 'date-fns/getISODay';
import fc from 'fast-check';
import {
  addDaysToDate,
  countDaysBetween,
  getWeekday,
  toIsoDate,
} from '../../src/utils/dates';

const SEED = 1;
const instants = fc.date({
  min: new Date(2000, 0, 1),
  max: new Date(2099, 11, 31),
  noInvalidDate: true,
});
const dayCounts = fc.integer({ min: -4000, max: 4000 });

test('addDaysToDate agrees with date-fns', () => {
  fc.assert(
    fc.property(instants, dayCounts, (instant, dayCount) => {
      expect(addDaysToDate(toIsoDate(instant), dayCount)).toBe(
        toIsoDate(addDays(instant, dayCount)),
      );
    }),
    { seed: SEED },
  );
});

test('countDaysBetween is the inverse of addDaysToDate', () => {
  fc.assert(
    fc.property(instants.map(toIsoDate), dayCounts, (date, dayCount) => {
      expect(countDaysBetween(date, addDaysToDate(date, dayCount))).toBe(
        dayCount,
      );
    }),
    { seed: SEED },
  );
});

test('getWeekday agrees with date-fns', () => {
  fc.assert(
    fc.property(instants, instant => {
      expect(getWeekday(toIsoDate(instant))).toBe(getISODay(instant));
    }),
    { seed: SEED },
  );
});
