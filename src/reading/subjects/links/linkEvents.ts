import { hasIntersection } from '../../mentions/stems';
import { hasKey } from '../../mentions/tokens';
import { mapInSlices, type Task } from '../../tasks';
import { canOverlap } from '../audiences';
import { isNonEvent } from '../events/events';
import {
  listAround,
  measureProximity,
  SAME_LINE,
  SAME_SENTENCE,
} from '../neighbors';
import type { EventStatement, RequestStatement, Statement } from '../types';
import { chooseEvent } from './chooseEvent';
import { attachEvent, compareDates, takeEventDate } from './inheritance';

function isPreparedFor(statement: Statement): statement is EventStatement {
  return (
    statement.kind === 'event' &&
    statement.type !== 'closure' &&
    !isNonEvent(statement.clause)
  );
}

function isOverBefore(
  { date, schedule }: EventStatement,
  request: RequestStatement,
): boolean {
  return Boolean(
    request.date &&
      date &&
      !schedule &&
      (date.endDate ?? date.date) < request.date.date,
  );
}

/** Whether `other` is `event` on another day, for another class or year. */
function isVariant(
  request: RequestStatement,
  event: EventStatement,
  other: EventStatement,
): boolean {
  const proximity = measureProximity(request, event);
  if (
    proximity === SAME_SENTENCE ||
    canOverlap(event.audience, other.audience)
  ) {
    return false;
  }
  const hasSameName = hasIntersection(event.stems, other.stems);
  if (proximity === SAME_LINE) {
    return (
      other.clause.line === event.clause.line &&
      (hasSameName || other.clause.sentence === event.clause.sentence)
    );
  }
  const isAlike =
    !request.clause.tags.eventNoun ||
    (event.type === 'outing' && other.type === 'outing');
  return (
    measureProximity(event, other) > 0 &&
    (hasSameName || (proximity > 0 && isAlike))
  );
}

/** Returns `event`, its other dates, and the same event for other classes or years. */
function listVariants(
  request: RequestStatement,
  event: EventStatement,
  events: EventStatement[],
): EventStatement[] {
  return events
    .filter(
      other =>
        other === event ||
        (other.isClear &&
          (other.clause === event.clause || isVariant(request, event, other))),
    )
    .sort(compareDates);
}

/** Whether the next sentence sets a deadline for this kit: "Please send these by Friday". */
function isSentAhead(
  request: RequestStatement,
  next: Statement | undefined,
): boolean {
  return (
    next?.kind === 'kit' &&
    next.date !== null &&
    next.clause.line.index - request.clause.line.index <= 1 &&
    !request.clause.tags.sameDay &&
    (hasIntersection(next.objects, request.objects) ||
      /^(?:costume|outfit|kit|item|suppl|donation|cloth)/i.test(
        next.objects[0] ?? '',
      ))
  );
}

/** Whether the heading above already asks for this kit on a date: "4 May - cakes". */
function isUnderDatedHeading(
  { section }: RequestStatement,
  previous: Statement | undefined,
): boolean {
  return (
    previous?.kind === 'kit' &&
    previous.date !== null &&
    previous.clause.line === section.heading
  );
}

/** Links each request to its event. Undated kit takes the date of each variant. */
export function* linkEvents(statements: Statement[]): Task<Statement[]> {
  const linked = yield* mapInSlices(statements, (request, index) => {
    if (request.kind === 'event') {
      return request;
    }
    const events = listAround(statements, index)
      .filter(isPreparedFor)
      .filter(
        event =>
          canOverlap(request.audience, event.audience) &&
          !isOverBefore(event, request) &&
          (event.change?.type !== 'cancelled' ||
            hasKey(request.clause.tokens, 'instead')),
      );
    const event = chooseEvent(request, events);
    if (!event) {
      return request;
    }
    const variants = listVariants(request, event, events);
    const takesDate =
      request.kind === 'kit' &&
      !request.date &&
      !request.schedule &&
      !request.clause.tags.urgent &&
      (!request.clause.tags.standing ||
        (event.date?.endDate && hasKey(request.clause.tokens, 'each day')));
    if (
      takesDate &&
      !isSentAhead(request, statements[index + 1]) &&
      !isUnderDatedHeading(request, statements[index - 1])
    ) {
      return variants.map(variant => ({
        ...takeEventDate(request, variant),
        id: `${request.id}.${variant.id}`,
      }));
    }
    const isForAllVariants = variants.some(
      variant => !canOverlap(variant.audience, event.audience),
    );
    return isForAllVariants ? request : attachEvent(request, event);
  });
  return linked.flat();
}
