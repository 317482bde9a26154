import { isWholeSchool } from '../audiences';
import { isSchoolDayType } from '../events/events';
import type { EventStatement, RequestStatement } from '../types';

export function attachEvent(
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
