import { intersects, listStems } from '../../mentions/stems';
import { canOverlap, isWholeSchool } from '../audiences';
import { nameEventInProse } from '../events/eventNames';
import { isSchoolDayType } from '../events/events';
import {
  findClosest,
  listAfter,
  listBefore,
  measureProximity,
  SAME_LINE,
  SAME_SENTENCE,
} from '../neighbours';
import type { EventStatement, RequestStatement, Statement } from '../types';

function isPreparedFor(statement: Statement): statement is EventStatement {
  return (
    statement.kind === 'event' &&
    statement.type !== 'closure' &&
    statement.change?.type !== 'cancelled' &&
    !statement.clause.tags.nonEvent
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

/** Returns the events that a request refers to by name: "on the day of the party". */
function listNamedEvents(
  { clause }: RequestStatement,
  events: EventStatement[],
): EventStatement[] {
  const name = nameEventInProse(clause);
  const stems = name ? listStems(name.text) : [];
  return stems.length > 0
    ? events.filter(
        event =>
          event.isClear && stems.every(stem => event.stems.includes(stem)),
      )
    : [];
}

/** Returns the event that `request` is for. */
function chooseEvent(
  request: RequestStatement,
  events: EventStatement[],
): EventStatement | null {
  const own = events.find(event => event.clause === request.clause);
  const closest =
    own ??
    findClosest(
      request,
      events.filter(event => event.isClear),
    ) ??
    findClosest(request, events);
  if (closest && measureProximity(request, closest) >= SAME_LINE) {
    return closest;
  }
  const named = listNamedEvents(request, events);
  if (named.length > 0 || !closest) {
    return findClosest(request, named) ?? named[0] ?? null;
  }
  const { topic } = request.section.subject;
  if (!topic) {
    // With no topic, only the paragraph just above is likely to be the same matter.
    const related = events.filter(
      event => measureProximity(request, event) > 0,
    );
    const isOwnMatter =
      request.theme ||
      request.clause.line.type !== 'paragraph' ||
      request.clause.tokens[0]!.tags.date;
    const isAdjacent =
      request.clause.line.index - closest.clause.line.index === 1;
    return (related.length === 1 && !request.theme) ||
      (!(isOwnMatter && request.date) &&
        (isAdjacent ||
          request.clause.tags.sameDay ||
          closest.type === 'outing'))
      ? closest
      : null;
  }
  // Across paragraphs, a request is for the subject's main event, not an aside.
  const isMain = (event: EventStatement) =>
    event.isClear && (event.type === 'outing' || event.name?.form === 'topic');
  return findClosest(request, events.filter(isMain)) ?? closest;
}

/** Returns `event` and the same event on other days for other classes or years. */
function listVariants(
  request: RequestStatement,
  event: EventStatement,
  events: EventStatement[],
): EventStatement[] {
  const isShared = measureProximity(request, event) < SAME_SENTENCE;
  const isVariant = (other: EventStatement) =>
    !canOverlap(event.audience, other.audience) &&
    (other.clause.line === event.clause.line ||
      (measureProximity(request, event) < SAME_LINE &&
        measureProximity(event, other) > 0 &&
        (intersects(event.stems, other.stems) ||
          measureProximity(request, other) > 0)));
  return events.filter(
    other =>
      other === event ||
      (other.isClear &&
        (other.clause === event.clause || (isShared && isVariant(other)))),
  );
}

function attachEvent(
  request: RequestStatement,
  event: EventStatement,
): RequestStatement {
  const hasOwnAudience =
    request.audience &&
    !isWholeSchool(request.audience) &&
    (request.clause.tags.audience || !event.audience);
  return {
    ...request,
    event,
    audience:
      hasOwnAudience || isSchoolDayType(event.type)
        ? request.audience
        : event.audience ?? request.audience,
  };
}

/** Gives a request the date and repeat of its event. */
export function takeEventDate(
  request: RequestStatement,
  event: EventStatement,
): RequestStatement {
  return {
    ...attachEvent(request, event),
    date: event.date,
    schedule: event.schedule,
    isDateInherited: true,
  };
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
    (intersects(next.objects, request.objects) ||
      /^(?:costume|outfit|kit|item|suppl|donation|cloth)/i.test(
        next.objects[0] ?? '',
      ))
  );
}

/** Links each request to its event. Undated kit takes the date of each variant. */
export function linkEvents(statements: Statement[]): Statement[] {
  return statements.flatMap((request, index): Statement | Statement[] => {
    if (request.kind === 'event') {
      return request;
    }
    const events = [
      ...listBefore(statements, index),
      ...listAfter(statements, index),
    ]
      .filter(isPreparedFor)
      .filter(
        event =>
          canOverlap(request.audience, event.audience) &&
          !isOverBefore(event, request),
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
      !request.clause.tags.standing;
    if (takesDate && !isSentAhead(request, statements[index + 1])) {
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
}
