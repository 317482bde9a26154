import { FRIDAY } from '../mentions/dates/resolveDate';
import { findTagIndex, getToken, isContentWord } from '../mentions/tokens';
import type { Clause, Line, Token } from '../mentions/types';
import { inheritAudience } from './audiences';
import { findEvents } from './events/events';
import { isEventWord } from './events/eventWords';
import { findClauseTime } from './events/times';
import { hasDeadline } from './mood';
import { listBefore } from './neighbours';
import { findDemands } from './requests/demands';
import { findKitList } from './requests/kitLists';
import { findTheme } from './requests/themes';
import { findSchedule } from './schedules';
import type {
  Demand,
  Outline,
  RequestStatement,
  Schedule,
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

function createRequest(
  source: Source,
  demand: Demand,
  hasOwnDate: boolean,
  schedule: Schedule | null,
): RequestStatement {
  const { clause } = source;
  const date = hasOwnDate ? clause.dates[0] ?? null : null;
  return {
    ...source,
    ...demand,
    id: `${clause.line.index}.${clause.tokens[0]!.start}.${demand.kind}`,
    date,
    time:
      date && clause.tags.time && hasDeadline(clause)
        ? findClauseTime(clause, date)
        : null,
    schedule:
      demand.kind === 'form' && !clause.tags.deliverVerb ? null : schedule,
    audience: inheritAudience(source),
    isClear: true,
    event: null,
    theme:
      (source.section.subject.topic && demand.action !== 'order') ||
      demand.kind === 'kit' ||
      demand.kind === 'other'
        ? null
        : findTheme(source),
    isDateInherited: false,
    listEntries: [],
  };
}

function readClause(source: Source, kitList: Line[]): Statement[] {
  const { clause, section } = source;
  const isDated = clause.dates.length > 0 || clause.tags.repeat;
  const isBareHeading =
    clause.line === section.heading &&
    clause.line.type === 'heading' &&
    !isDated &&
    !clause.tags.amount &&
    !clause.tags.obligation;
  // "Be at school by 8am on Friday" sets a start time, not a deadline.
  const isDeadline =
    hasDeadline(clause) && !(clause.tags.time && clause.tags.arrival);
  let demands = isBareHeading ? [] : findDemands(source, isDeadline);
  if (kitList.length > 0) {
    const objects =
      demands.find(demand => demand.kind === 'kit')?.objects ?? [];
    demands = [
      {
        kind: 'kit',
        action: 'pack',
        objects,
        trigger: clause.tokens[clause.tokens.length - 1]!,
      },
    ];
  }
  const schedule = isDated ? findSchedule(source) : null;
  const hasEvent =
    isDated &&
    !isDeadline &&
    (demands.length === 0 || announcesEvent(clause, demands));
  const events = hasEvent ? findEvents(source, schedule) : [];
  if (
    schedule &&
    demands.length === 0 &&
    clause.tags.sportLessonNoun &&
    events[0]?.isClear &&
    schedule.weekdays.every(weekday => weekday <= FRIDAY)
  ) {
    demands = [
      {
        kind: 'kit',
        action: 'bring',
        objects: [],
        trigger: clause.tokens[0]!,
        isImplied: true,
      },
    ];
  }
  const requests = demands.flatMap(demand => {
    const request = createRequest(
      source,
      demand,
      events.length === 0,
      events.length > 0 && demand.kind === 'money' ? null : schedule,
    );
    request.listEntries = kitList.map(entry => entry.text);
    const otherDates = request.date && !schedule ? clause.dates.slice(1) : [];
    return [
      request,
      ...otherDates.map(date => ({
        ...request,
        date,
        id: `${request.id}.${date.token.start}`,
      })),
    ];
  });
  return [...events, ...requests];
}

/** Returns the events and requests that each clause states, in reading order. */
export function findStatements(outline: Outline, lines: Line[]): Statement[] {
  const indexByLine = new Map(lines.map((line, index) => [line, index]));
  const sources = outline.sections
    .flatMap(section =>
      section.clauses.map((clause, index) => ({ clause, section, index })),
    )
    .sort(
      (first, second) => first.clause.line.index - second.clause.line.index,
    );
  const listedLines = new Set<Line>();
  return sources.flatMap(source => {
    const { line } = source.clause;
    if (listedLines.has(line)) {
      return [];
    }
    const kitList = findKitList(source.clause, lines, indexByLine.get(line)!);
    kitList.forEach(entry => listedLines.add(entry));
    return readClause(resolveSameDay(source), kitList);
  });
}
