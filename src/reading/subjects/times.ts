import type { TimeOfDay } from '../../types/dates';
import type { Clause, DateMention, Token } from '../mentions/types';
import { listEarlierInLine, listFollowingDetails } from './neighbours';
import type { Source } from './types';

/** Returns the time of `date` in a list of dates, else the clause's first time. */
export function findClauseTime(
  { tokens, dates }: Clause,
  date: DateMention | null,
): TimeOfDay | null {
  const times = tokens.filter(token => token.tags.time);
  const own =
    date && dates.length > 1 && times.length >= dates.length
      ? times[dates.indexOf(date)]
      : undefined;
  return (own ?? times[0])?.mention?.time ?? null;
}

/** Returns the first time that no word such as "back" or "until" precedes. */
function findStartTime(tokens: Token[]): TimeOfDay | null {
  const first = tokens.find(({ tags }) => tags.time || tags.lateTime);
  return first?.mention?.time ?? null;
}

/** Returns an event's start, from its clause or from the undated clauses around it. */
export function findEventTime(
  source: Source,
  date: DateMention | null,
): TimeOfDay | null {
  const { clause, section } = source;
  if (clause.tags.time) {
    return findClauseTime(clause, date);
  }
  const isEntry =
    clause.line.type === 'tableRow' &&
    (clause.tags.noun || section.headingTags.diaryHeading);
  const details = [
    ...listFollowingDetails(source).filter(
      other =>
        !(isEntry || section.headingTags.diaryHeading) ||
        other.line === clause.line,
    ),
    ...listEarlierInLine(source)
      .slice(0, 1)
      .filter(other => other.dates.length === 0),
  ];
  const signOffIndex = details.findIndex(other => other.tags.signOff);
  return (
    (signOffIndex < 0 ? details : details.slice(0, signOffIndex))
      .filter(({ tags }) => tags.time && !tags.nonEvent && !tags.standing)
      .map(other => findStartTime(other.tokens))
      .find(Boolean) ?? null
  );
}
