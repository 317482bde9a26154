import { countDaysBetween } from '../../../utils/dates';
import { listBefore, measureProximity } from '../neighbors';
import type { Statement } from '../types';
import { isSchoolDayType } from './events';
import { classifyTags } from './eventTypes';

const RETURN_WORDS = new Set([
  'return',
  'returns',
  'returning',
  'back',
  'be back',
  'come back',
  'until',
  'finish',
  'finishes',
  'finishing',
  'ends',
  'ending',
]);
const MAX_STAY_DAY_COUNT = 21;

/** Turns "and return on Sunday 25th" into the last day of the event before it. */
export function mergeReturnDates(statements: Statement[]): Statement[] {
  return statements.filter((statement, index) => {
    const { kind, date, clause } = statement;
    const isReturn =
      date &&
      (kind === 'event'
        ? !isSchoolDayType(statement.type) || statement.type === 'earlyFinish'
        : statement.action === 'meetDeadline') &&
      // "On Friday we walk to church, returning at noon" is an outing of its own.
      clause.tokens.some(
        ({ key, start }) =>
          RETURN_WORDS.has(key) &&
          (start < date.token.start || !classifyTags(clause.tags)),
      );
    const departure =
      isReturn &&
      listBefore(statements, index).find(
        other =>
          other.kind === 'event' &&
          (other.type === 'outing' ||
            other.clause.sentence === clause.sentence) &&
          !isSchoolDayType(other.type) &&
          measureProximity(statement, other) > 0 &&
          other.date &&
          other.date.date < date.date &&
          countDaysBetween(other.date.date, date.date) <= MAX_STAY_DAY_COUNT,
      );
    if (departure && departure.date) {
      departure.date = {
        ...departure.date,
        endDate: departure.date.endDate ?? date.date,
      };
    }
    return !departure;
  });
}
