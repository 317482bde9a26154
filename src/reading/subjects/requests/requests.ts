import type { DateMention } from '../../mentions/types';
import { inheritAudience } from '../audiences';
import { findClauseTime } from '../events/times';
import { getDateIntroducer, hasDeadline } from '../mood';
import { listAfter } from '../neighbors';
import { createStatementId } from '../statementIds';
import type { Demand, RequestStatement, Schedule, Source } from '../types';
import { findTheme } from './themes';

/** Whether `date` is the first day to act, as in "book from 4 May; booking closes on 8 May". */
function isOpeningDate(
  { clause, section, index }: Source,
  date: DateMention | null,
  schedule: Schedule | null,
): boolean {
  return (
    date !== null &&
    !schedule &&
    getDateIntroducer(clause, date).key === 'from' &&
    (clause.tags.nonEvent ??
      listAfter(section.clauses, index).some(
        other => other.line === clause.line && hasDeadline(other),
      ))
  );
}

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
    isClear:
      !isOpeningDate(source, date, schedule) &&
      !(clause.tags.condition && clause.tags.concession),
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
