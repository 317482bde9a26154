import { hasIntersection, listStems } from '../../mentions/stems';
import type { Audience } from '../../mentions/types';
import { isSpecific } from '../audiences';
import { nameEventInProse } from '../events/eventNames';
import { findClosest, measureProximity, SAME_LINE } from '../neighbors';
import { isProse } from '../phrases';
import type { EventStatement, RequestStatement } from '../types';
import { compareDates } from './inheritance';

/** Returns the events that a request refers to by name: "on the day of the party". */
function listNamedEvents(
  { clause }: RequestStatement,
  events: EventStatement[],
): EventStatement[] {
  const name = events.length > 0 ? nameEventInProse(clause) : null;
  const stems = name ? listStems(name.text) : [];
  return stems.length > 0
    ? events.filter(
        event =>
          event.isClear && stems.every(stem => event.stems.includes(stem)),
      )
    : [];
}

function isOnSameDay(
  request: RequestStatement,
  event: EventStatement,
): boolean {
  return request.schedule
    ? hasIntersection(request.schedule.weekdays, event.schedule?.weekdays ?? [])
    : request.date !== null && request.date.date === event.date?.date;
}

/** Whether an event is for one group while a request is for everyone. */
function isNarrower(
  eventAudience: Audience | null,
  requestAudience: Audience | null,
): boolean {
  return isSpecific(eventAudience) && !isSpecific(requestAudience);
}

/** Whether kit or homework has a date of its own, and so needs no event. */
function isSelfContained({ kind, date, schedule }: RequestStatement): boolean {
  return (
    (kind === 'kit' || kind === 'other') && (date !== null || schedule !== null)
  );
}

/** Whether an event in another paragraph, under no topic, is what `request` is for. */
function hasSameSubject(
  request: RequestStatement,
  event: EventStatement,
  eventCount: number,
): boolean {
  const { clause, date, schedule, theme } = request;
  const isEntry =
    clause.line.type !== 'paragraph' || clause.tokens[0]!.tags.date;
  const isAbove = clause.line.index <= event.clause.line.index;
  if (
    schedule ||
    (date && (theme || isEntry)) ||
    (isAbove && isProse(event.clause.tokens) && !clause.tags.sameDay)
  ) {
    return false;
  }
  const isAdjacent =
    clause.line.index - event.clause.line.index === 1 &&
    event.clause.line.type !== 'listItem';
  return Boolean(
    eventCount === 1 ||
      clause.tags.sameDay ||
      (event.name?.form !== 'entry' && (isAdjacent || event.type === 'outing')),
  );
}

/** Chooses among the events of other paragraphs. */
function chooseDistantEvent(
  request: RequestStatement,
  events: EventStatement[],
  related: EventStatement[],
): EventStatement | null {
  const named = listNamedEvents(request, events);
  const clear = related.filter(event => event.isClear);
  const closest = findClosest(request, clear) ?? findClosest(request, related);
  if (named.length > 0 || !closest) {
    return findClosest(request, named) ?? named.sort(compareDates)[0] ?? null;
  }
  if (!request.section.subject.topic) {
    const outings = clear.filter(
      ({ type }) => type === 'outing' && request.action === 'pack',
    );
    const event = findClosest(request, outings) ?? closest;
    return hasSameSubject(request, event, related.length) ? event : null;
  }
  // The request is for the subject's main event, not for an aside such as a meeting.
  const main = clear.filter(
    event => event.type === 'outing' || event.name?.form === 'topic',
  );
  const isAside =
    isSelfContained(request) ||
    (request.kind !== 'kit' &&
      request.date &&
      (related.length > 1 || request.section.subject.tags.outingNoun));
  return findClosest(request, main) ?? (isAside ? null : closest);
}

/** Returns the event that `request` is for. Earlier `events` are preferred. */
export function chooseEvent(
  request: RequestStatement,
  events: EventStatement[],
): EventStatement | null {
  const related = events.filter(event => measureProximity(request, event) > 0);
  const simultaneous =
    related.find(event => event.clause === request.clause) ??
    findClosest(
      request,
      related.filter(
        event =>
          event.isClear &&
          isOnSameDay(request, event) &&
          !isNarrower(event.audience, request.audience),
      ),
    );
  if (simultaneous) {
    return simultaneous;
  }
  if (isSelfContained(request)) {
    const prose = related.filter(
      ({ clause, schedule }) => clause.line.type !== 'tableRow' && !schedule,
    );
    return request.section.subject.topic && !request.schedule
      ? chooseDistantEvent(request, prose, prose)
      : null;
  }
  const isPreceding = (event: EventStatement) => event.index <= request.index;
  const mayFollow =
    request.section.subject.topic !== null || request.clause.tags.sameDay;
  const inLine = related.filter(
    event =>
      measureProximity(request, event) >= SAME_LINE &&
      (mayFollow ||
        isPreceding(event) ||
        event.clause.sentence === request.clause.sentence),
  );
  return (
    inLine.find(event => event.clause.sentence === request.clause.sentence) ??
    inLine.find(
      event =>
        event.isClear || (isPreceding(event) && event.clause.tags.audience),
    ) ??
    inLine[0] ??
    chooseDistantEvent(request, events, related)
  );
}
