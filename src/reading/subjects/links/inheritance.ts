import { isSpecific } from '../audiences';
import { isSchoolDayType } from '../events/events';
import type { EventStatement, RequestStatement, Statement } from '../types';

export function attachEvent(
  request: RequestStatement,
  event: EventStatement,
): RequestStatement {
  const hasOwnAudience =
    isSpecific(request.audience) &&
    (request.clause.tags.audience || !event.audience);
  return {
    ...request,
    event,
    // Kit replaces its repeating event, so it carries the event's change.
    change:
      request.change ??
      (event.schedule && request.kind === 'kit' ? event.change : null),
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

/** Gives a request the date, time and repeat of another. */
export function takeDeadline(
  request: RequestStatement,
  source: RequestStatement,
): RequestStatement {
  const { date, time, schedule } = source;
  return {
    ...request,
    date,
    time,
    schedule,
    audience:
      request.audience ??
      (source.isDateInherited && !request.event ? null : source.audience),
    isDateInherited: true,
  };
}

/** Orders statements by date, undated first. */
export function compareDates(first: Statement, second: Statement): number {
  const [firstDate = '', secondDate = ''] = [
    first.date?.date,
    second.date?.date,
  ];
  return Number(firstDate > secondDate) - Number(firstDate < secondDate);
}
