import type { IsoDate } from '../../../types/dates';
import {
  addDaysToDate,
  countDaysBetween,
  getWeekday,
} from '../../../utils/dates';
import { FRIDAY } from '../../mentions/dates/resolveDate';
import { compareDates } from '../links/inheritance';
import { listAround } from '../neighbors';
import type { EventStatement, Statement } from '../types';

/** The longest summer holiday. */
const MAX_HOLIDAY_DAY_COUNT = 100;

/** Returns the weekday next to `date`, in the direction of `step`. */
function findAdjacentWeekday(date: IsoDate, step: 1 | -1): IsoDate {
  const adjacentDate = addDaysToDate(date, step);
  return getWeekday(adjacentDate) <= FRIDAY
    ? adjacentDate
    : findAdjacentWeekday(adjacentDate, step);
}

function findHoliday(
  lastDay: EventStatement,
  neighbors: EventStatement[],
): EventStatement | null {
  const { date } = lastDay;
  const later = neighbors
    .filter(event => event.isClear && compareDates(event, lastDay) > 0)
    .sort(compareDates);
  const returnDate = later.find(event => event.type === 'termStart')?.date
    ?.date;
  if (
    !date ||
    !returnDate ||
    countDaysBetween(date.date, returnDate) > MAX_HOLIDAY_DAY_COUNT
  ) {
    return null;
  }
  const startDate = findAdjacentWeekday(date.date, 1);
  const endDate = findAdjacentWeekday(returnDate, -1);
  const isStated = later.some(
    event =>
      event.type === 'closure' &&
      event.date?.endDate &&
      event.date.date < returnDate,
  );
  return isStated || endDate <= startDate
    ? null
    : {
        ...lastDay,
        id: `${lastDay.id}.holiday`,
        type: 'holiday',
        name: null,
        time: null,
        change: null,
        date: { ...date, date: startDate, endDate, warning: null },
      };
}

/** Adds the holiday between a last day of term and the first day back. */
export function addHolidays(statements: Statement[]): Statement[] {
  return statements.flatMap((statement, index) => {
    const isLastDay =
      statement.kind === 'event' && statement.type === 'termEnd';
    const holiday =
      isLastDay &&
      findHoliday(
        statement,
        listAround(statements, index).filter(other => other.kind === 'event'),
      );
    return holiday ? [statement, holiday] : statement;
  });
}
