import type { IsoDate } from '../../types/dates';
import { FRIDAY } from '../mentions/dates/resolveDate';
import { findTagIndex, getToken, isContentWord } from '../mentions/tokens';
import type { Clause, Line, Token } from '../mentions/types';
import { mapInSlices, type Task } from '../tasks';
import { findEvents } from './events/events';
import { isEventWord } from './events/eventWords';
import { hasDeadline } from './mood';
import { listBefore } from './neighbors';
import { findDemands } from './requests/demands';
import { findKitList } from './requests/kitLists';
import { createRequests } from './requests/requests';
import { findSchedule } from './schedules';
import type {
  Demand,
  EventStatement,
  Outline,
  Source,
  Statement,
} from './types';

/** In "bring £1 for the cake sale on 4 May", the event is this close to its date. */
const MAX_CUE_DISTANCE = 6;

function isEventCue(tokens: Token[], index: number): boolean {
  const token = tokens[index]!;
  const { tags } = token;
  if (tags.venueNoun) {
    return false;
  }
  if (isEventWord(token)) {
    return !getToken(tokens, index + 1).tags.noun && !tags.kitNoun;
  }
  return Boolean(
    tags.travelVerb ||
      tags.termEnd ||
      tags.earlyFinish ||
      tags.placeNoun ||
      (tags.periodNoun && isContentWord(getToken(tokens, index - 1))),
  );
}

/**
 * Whether a clause that makes a request also announces an event on its date,
 * as "The disco is on 4 May and costs £3" does and "Bring £3 on 4 May" does not.
 */
function announcesEvent(
  { tokens, dates, line, tags }: Clause,
  demands: Demand[],
): boolean {
  if (!dates[0] || tags.instalmentNoun) {
    return false;
  }
  const dateIndex = tokens.indexOf(dates[0].token);
  const requestIndex = Math.min(
    ...demands.map(demand => tokens.indexOf(demand.trigger)),
  );
  const isDatedCue = (index: number) =>
    index > requestIndex &&
    index < dateIndex &&
    dateIndex - index <= MAX_CUE_DISTANCE;
  return (
    (line.type === 'tableRow' && tags.time === true) ||
    tokens.some(
      (_, index) =>
        (index < requestIndex || isDatedCue(index)) &&
        isEventCue(tokens, index),
    )
  );
}

/** Gives "a concert at 2pm the same afternoon" the last date of its section. */
function resolveSameDay(source: Source): Source {
  const { clause, section, index } = source;
  const { sameDay, time, eventNoun, closed, earlyFinish } = clause.tags;
  const isEvent =
    sameDay &&
    clause.dates.length === 0 &&
    ((time && eventNoun) || closed || earlyFinish);
  const date =
    isEvent &&
    listBefore(section.clauses, index).find(
      other => other.dates.length > 0 && !hasDeadline(other),
    )?.dates[0];
  if (!date) {
    return source;
  }
  const token = getToken(clause.tokens, findTagIndex(clause.tokens, 'sameDay'));
  return { ...source, clause: { ...clause, dates: [{ ...date, token }] } };
}

/** Whether a clause only says when PE is, which implies a request for PE kit. */
function impliesSportsKit(
  { tags }: Clause,
  [event]: EventStatement[],
): boolean {
  return Boolean(
    tags.sportLessonNoun &&
      event?.isClear &&
      event.schedule?.weekdays.every(weekday => weekday <= FRIDAY),
  );
}

function readClause(
  source: Source,
  kitList: Line[],
  baseDate: IsoDate,
): Statement[] {
  const { clause, section } = source;
  const { tags, tokens, line } = clause;
  const isDated = clause.dates.length > 0 || tags.repeat;
  const isBareHeading =
    line === section.heading &&
    line.type === 'heading' &&
    !isDated &&
    !tags.amount &&
    !tags.obligation;
  // "Be at school by 8am on Friday" sets a start time, not a deadline.
  const isStartTime = tags.time && tags.arrival;
  // "You will be notified by Friday" is the school's deadline.
  const isSchoolDeadline =
    ((tags.nonEvent && !tags.requestCue) || tags.refund) &&
    !tags.deadline &&
    !tags.obligation &&
    !tags.payVerb;
  const isDeadline = hasDeadline(clause) && !isStartTime && !isSchoolDeadline;
  let demands = isBareHeading ? [] : findDemands(source, isDeadline);
  if (kitList.length > 0) {
    const objects =
      demands.find(demand => demand.kind === 'kit')?.objects ?? [];
    demands = [
      {
        kind: 'kit',
        action: 'pack',
        objects,
        trigger: tokens[tokens.length - 1]!,
      },
    ];
  }
  const schedule = isDated ? findSchedule(source, baseDate) : null;
  const hasEvent =
    (isDated || tags.cancelled) &&
    !isDeadline &&
    (demands.length === 0 || announcesEvent(clause, demands));
  const events = hasEvent ? findEvents(source, schedule) : [];
  if (schedule && demands.length === 0 && impliesSportsKit(clause, events)) {
    demands = [
      {
        kind: 'kit',
        action: 'bring',
        objects: [],
        trigger: tokens[0]!,
        isImplied: true,
      },
    ];
  }
  const statements: Statement[] = events.slice();
  for (const demand of demands) {
    for (const request of createRequests(
      source,
      demand,
      schedule,
      events.length > 0,
    )) {
      request.listEntries = kitList.map(entry => entry.text);
      statements.push(request);
    }
  }
  return statements;
}

function hasCue({ tags, dates }: Clause): boolean {
  return Boolean(
    tags.requestCue ||
      dates.length > 0 ||
      tags.repeat ||
      tags.sameDay ||
      tags.cancelled,
  );
}

/** Returns the events and requests that each clause states, in reading order. */
export function* findStatements(
  { sources }: Outline,
  baseDate: IsoDate,
): Task<Statement[]> {
  let listEndIndex = -1;
  const statements = yield* mapInSlices(sources, (source, index) => {
    if (source.clause.line.index <= listEndIndex || !hasCue(source.clause)) {
      return [];
    }
    const kitList = findKitList(sources, index);
    listEndIndex = kitList.at(-1)?.index ?? listEndIndex;
    return readClause(resolveSameDay(source), kitList, baseDate);
  });
  return statements.flat();
}
