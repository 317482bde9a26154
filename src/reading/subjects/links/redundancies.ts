import { addDaysToDate } from '../../../utils/dates';
import { isTitleLike } from '../../mentions/lines';
import { hasIntersection } from '../../mentions/stems';
import { tokenizeText } from '../../mentions/tokenize';
import { collectTags } from '../../mentions/tokens';
import { listAround } from '../neighbors';
import type { EventStatement, RequestStatement, Statement } from '../types';

function isThemeDay(name: string): boolean {
  const tags = collectTags(tokenizeText(name));
  return Boolean(
    !tags.eventNoun && (tags.periodNoun || tags.clothingNoun || tags.styleNoun),
  );
}

/** Whether the kit for `event` says all that a parent needs: "Wear PJs for Pajama Day". */
function isCoveredByKit(
  event: EventStatement,
  neighbors: Statement[],
): boolean {
  const kit = neighbors
    .filter(other => other.kind !== 'event')
    .filter(
      other =>
        other.event === event &&
        (other.kind === 'kit' || other.kind === 'other'),
    );
  if (event.schedule) {
    return !event.time && kit.some(request => request.schedule);
  }
  return (
    event.type === 'occasion' &&
    !event.time &&
    !event.change &&
    kit.some(
      request =>
        request.action === 'wear' && request.date?.date === event.date?.date,
    ) &&
    isThemeDay(event.name?.text ?? '')
  );
}

/** Whether `event` is the week of other statements, as "Spirit Week" is of its days. */
function containsOtherEvents(
  event: EventStatement,
  neighbors: Statement[],
): boolean {
  const { date, clause, type } = event;
  if (
    !date ||
    type !== 'occasion' ||
    !(date.precision === 'week' || (date.endDate && isTitleLike(clause.line)))
  ) {
    return false;
  }
  const endDate = date.endDate ?? addDaysToDate(date.date, 6);
  const days = neighbors.filter(
    other =>
      other.kind === 'event' &&
      other.date &&
      !other.date.endDate &&
      other.date.precision !== 'week' &&
      other.date.date >= date.date &&
      other.date.date <= endDate &&
      (clause.line.type === 'heading' ||
        hasIntersection(event.stems, other.stems)),
  );
  return days.length >= (date.precision === 'week' ? 1 : 2);
}

/** Whether a deadline that names nothing repeats that of a request, as a slip's title does. */
function isRepeatedDeadline(
  { action, date }: RequestStatement,
  neighbors: Statement[],
): boolean {
  return (
    action === 'meetDeadline' &&
    neighbors.some(
      other =>
        other.kind !== 'event' &&
        other.action !== action &&
        other.date?.date === date?.date,
    )
  );
}

/** Removes the statements that others already put on the list. */
export function removeRedundancies(statements: Statement[]): Statement[] {
  return statements.filter((statement, index) => {
    const neighbors = listAround(statements, index);
    return statement.kind === 'event'
      ? !isCoveredByKit(statement, neighbors) &&
          !containsOtherEvents(statement, neighbors)
      : !isRepeatedDeadline(statement, neighbors);
  });
}
