import type { DateMention } from '../../mentions/types';
import { inheritAudience } from '../audiences';
import { findClauseTime } from '../events/times';
import { hasDeadline } from '../mood';
import { createStatementId } from '../statementIds';
import type { Demand, RequestStatement, Schedule, Source } from '../types';
import { findTheme } from './themes';

function createRequest(
  source: Source,
  demand: Demand,
  date: DateMention | null,
  schedule: Schedule | null,
): RequestStatement {
  const { clause, section, index } = source;
  const {
    kind,
    action,
    objects,
    trigger,
    amountToken,
    wornObjects,
    isImplied,
  } = demand;
  const needsTheme =
    (kind === 'form' || kind === 'money') &&
    (!section.subject.topic || action === 'order');
  return {
    kind,
    clause,
    section,
    index,
    id: createStatementId(clause, date, kind),
    date,
    time:
      date && clause.tags.time && hasDeadline(clause)
        ? findClauseTime(clause, date)
        : null,
    schedule: kind === 'form' && !clause.tags.deliverVerb ? null : schedule,
    audience: inheritAudience(source),
    change: null,
    isClear: true,
    action,
    objects,
    trigger,
    amountToken,
    wornObjects,
    isImplied,
    event: null,
    theme: needsTheme ? findTheme(source) : null,
    isDateInherited: false,
    listEntries: [],
  };
}

/** Returns a request for each date of a clause, unless the dates are an event's. */
export function createRequests(
  source: Source,
  demand: Demand,
  schedule: Schedule | null,
  hasEvent: boolean,
): RequestStatement[] {
  const { dates } = source.clause;
  if (hasEvent) {
    return [
      createRequest(
        source,
        demand,
        null,
        demand.kind === 'money' ? null : schedule,
      ),
    ];
  }
  return (schedule || dates.length === 0 ? [dates[0] ?? null] : dates).map(
    date => createRequest(source, demand, date, schedule),
  );
}
