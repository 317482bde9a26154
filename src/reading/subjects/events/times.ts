import type { TimeOfDay } from '../../../types/dates';
import { mergeAudiences } from '../../mentions/family';
import { getToken, hasKey } from '../../mentions/tokens';
import type {
  Audience,
  Clause,
  DateMention,
  Token,
} from '../../mentions/types';
import { hasDeadline, isSubmission } from '../mood';
import { listEarlierInLine, listFollowingDetails } from '../neighbors';
import type { Source } from '../types';

/** Returns the time of `date` in a list of dates, else the clause's first time. */
export function findClauseTime(
  clause: Clause,
  date: DateMention | null,
): TimeOfDay | null {
  const { tokens, dates } = clause;
  const times = tokens.filter(
    (token, index) =>
      token.tags.time &&
      (hasDeadline(clause) ||
        !['until', 'till'].includes(getToken(tokens, index - 1).key)),
  );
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
  const isListed =
    section.headingTags.diaryHeading ||
    (clause.line.type === 'tableRow' && clause.tags.noun);
  const details = [
    ...listFollowingDetails(source).filter(
      other => !isListed || other.line === clause.line,
    ),
    ...listEarlierInLine(source)
      .slice(0, 1)
      .filter(other => other.dates.length === 0),
  ];
  return (
    details
      .filter(({ tags }) => tags.time && !tags.nonEvent && !tags.standing)
      .filter(
        ({ tokens }) =>
          !tokens.some(isSubmission) || !hasKey(tokens, 'close', 'closes'),
      )
      .map(other => findStartTime(other.tokens))
      .find(Boolean) ?? null
  );
}

export interface Sitting {
  audience: Audience;
  time: TimeOfDay;
}

/** Pairs audiences with times: "KS1 at 4.30pm and KS2 at 6pm". */
export function listSittings(source: Source): Sitting[] {
  const mentions = [source.clause, ...listFollowingDetails(source)]
    .filter(({ tags }) => tags.audience && tags.time)
    .flatMap(clause =>
      clause.tokens.filter(({ tags }) => tags.audience || tags.time),
    );
  if (mentions.length === 0) {
    return [];
  }
  const times = mentions.flatMap(token => token.mention?.time ?? []);
  const groups: Audience[][] = [];
  mentions.forEach(({ mention }, index) => {
    if (mention?.audience && getToken(mentions, index - 1).tags.audience) {
      groups[groups.length - 1]!.push(mention.audience);
    } else if (mention?.audience) {
      groups.push([mention.audience]);
    }
  });
  return groups.length === times.length
    ? groups.map((group, index) => ({
        audience: mergeAudiences(group)!,
        time: times[index]!,
      }))
    : [];
}
