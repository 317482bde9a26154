import { intersects, listStems } from '../../mentions/stems';
import { canOverlap, isWholeSchool } from '../audiences';
import { nameEventInProse } from '../events/eventNames';
import { isNonEvent, isSchoolDayType } from '../events/events';
import { hasDeadline } from '../mood';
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

/** Whether an event in another paragraph, under no topic, is what `request` is for. */
function isSameMatter(
  request: RequestStatement,
  event: EventStatement,
  eventCount: number,
): boolean {
  const { clause, date, schedule, kind, theme } = request;
  if (date?.date === event.date?.date) {
    return true;
  }
  if (
    schedule ||
    (date &&
      (kind === 'kit' ||
        kind === 'other' ||
        theme ||
        clause.line.type !== 'paragraph' ||
        clause.tokens[0]!.tags.date))
  ) {
    return false;
  }
  const isAdjacent = clause.line.index - event.clause.line.index === 1;
  return Boolean(
    eventCount === 1 ||
      clause.tags.sameDay ||
      (event.name?.form !== 'entry' && (isAdjacent || event.type === 'outing')),
  );
}

/** Returns the event that `request` is for. */
function chooseEvent(
  request: RequestStatement,
  events: EventStatement[],
): EventStatement | null {
  const { topic } = request.section.subject;
  const related = events.filter(event => measureProximity(request, event) > 0);
  const closest =
    related.find(event => event.clause === request.clause) ??
    findClosest(
      request,
      related.filter(
        event => event.isClear && event.date?.date === request.date?.date,
      ),
    ) ??
    findClosest(
      request,
      related.filter(event => event.isClear),
    ) ??
    findClosest(request, related);
  if (closest && measureProximity(request, closest) >= SAME_LINE) {
    const isOtherErrand =
      !topic &&
      request.kind === 'kit' &&
      request.date &&
      request.date.date !== closest.date?.date;
    return isOtherErrand ? null : closest;
  }
  if (
    request.kind !== 'form' &&
    request.kind !== 'money' &&
    request.date &&
    closest?.clause.line.type === 'tableRow' &&
    (hasDeadline(request.clause) || !request.clause.tags.clothingNoun)
  ) {
    return null;
  }
  const named = listNamedEvents(request, events);
  if (named.length > 0 || !closest) {
    return (
      findClosest(request, named) ??
      named.find(event =>
        named.every(
          other => (other.date?.date ?? '') >= (event.date?.date ?? ''),
        ),
      ) ??
      null
    );
  }
  if (!topic) {
    return isSameMatter(request, closest, related.length) ? closest : null;
  }
  // Across paragraphs, a request is for the subject's main event, not an aside.
  const isMain = (event: EventStatement) =>
    event.isClear && (event.type === 'outing' || event.name?.form === 'topic');
  return findClosest(request, related.filter(isMain)) ?? closest;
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
          (measureProximity(request, other) > 0 &&
            (!request.clause.tags.eventNoun ||
              (other.type === event.type && event.type === 'outing'))))));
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
          !isOverBefore(event, request) &&
          (event.change?.type !== 'cancelled' ||
            request.clause.tokens.some(({ key }) => key === 'instead')),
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
