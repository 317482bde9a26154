import { getWeekday } from '../../utils/dates';
import { canOverlap, isWholeSchool } from './audiences';
import {
  findClosest,
  listAfter,
  listBefore,
  measureProximity,
  SAME_LINE,
  SAME_SECTION,
} from './neighbours';
import type { EventStatement, RequestStatement, Statement } from './types';

const PREPARED_EVENT_TYPES = new Set([
  'outing',
  'occasion',
  'routine',
  'termStart',
  'termEnd',
]);

function isPreparedFor(statement: Statement): statement is EventStatement {
  return (
    statement.kind === 'event' &&
    PREPARED_EVENT_TYPES.has(statement.type) &&
    statement.change?.type !== 'cancelled' &&
    !statement.clause.tags.nonEvent
  );
}

/** Returns the event that `request` is for, among those of its subject. */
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
  if (!closest || measureProximity(request, closest) >= SAME_LINE) {
    return closest;
  }
  // Across paragraphs, a request is for the subject's main event, not an aside.
  const { topic } = request.section.subject;
  const isMain = (event: EventStatement) =>
    event.isClear && (event.type === 'outing' || event.name === topic);
  return topic && !isMain(closest)
    ? findClosest(request, events.filter(isMain)) ?? closest
    : closest;
}

/** Returns `event` and the same event on other days for other classes or years. */
function listVariants(
  request: RequestStatement,
  event: EventStatement,
  events: EventStatement[],
): EventStatement[] {
  const isShared = measureProximity(request, event) <= SAME_SECTION;
  const variants = events.filter(
    other =>
      other === event ||
      (other.isClear && other.clause === event.clause) ||
      (isShared &&
        other.isClear &&
        !canOverlap(event.audience, other.audience)),
  );
  return variants;
}

function attachEvent(
  request: RequestStatement,
  event: EventStatement,
): RequestStatement {
  const isGeneral = !request.audience || isWholeSchool(request.audience);
  return {
    ...request,
    event,
    audience: isGeneral ? event.audience ?? request.audience : request.audience,
  };
}

/** Gives a request the date and repeat of its event. */
export function takeEventDate(
  request: RequestStatement,
  event: EventStatement,
): RequestStatement {
  const { date } = event;
  const impliedSchedule =
    request.clause.tags.weekly && date
      ? {
          frequency: 'weekly' as const,
          weekdays: [getWeekday(date.date)],
          startDate: date.date,
          endDate: date.endDate,
          boundClauses: [],
        }
      : null;
  return {
    ...attachEvent(request, event),
    date,
    schedule: event.schedule ?? impliedSchedule,
    isDateInherited: true,
  };
}

/** Links each request to its event. Undated kit takes the date of each variant. */
export function linkEvents(statements: Statement[]): Statement[] {
  return statements.flatMap((request, index): Statement[] => {
    if (request.kind === 'event') {
      return [request];
    }
    const events = [
      ...listBefore(statements, index),
      ...listAfter(statements, index),
    ]
      .filter(isPreparedFor)
      .filter(
        event =>
          measureProximity(request, event) > 0 &&
          canOverlap(request.audience, event.audience) &&
          !(
            request.date &&
            event.date &&
            !event.schedule &&
            (event.date.endDate ?? event.date.date) < request.date.date
          ),
      );
    const event = chooseEvent(request, events);
    if (!event) {
      return [request];
    }
    const variants = listVariants(request, event, events);
    if (
      request.date ||
      request.schedule ||
      (request.kind !== 'kit' && request.kind !== 'other')
    ) {
      const isForAllVariants = variants.some(
        variant => !canOverlap(variant.audience, event.audience),
      );
      const isAside =
        !request.section.subject.topic &&
        measureProximity(request, event) < SAME_LINE &&
        events.length > 1;
      return [
        isForAllVariants || isAside ? request : attachEvent(request, event),
      ];
    }
    return variants.map(variant => ({
      ...takeEventDate(request, variant),
      id: `${request.id}.${variant.id}`,
    }));
  });
}
