import type { IsoDate } from '../../../types/dates';
import type { ScheduleChange } from '../../../types/drafts';
import { findNextWeekday } from '../../mentions/dates/calendarDates';
import { hasIntersection } from '../../mentions/stems';
import { getToken, hasKey } from '../../mentions/tokens';
import type { Clause, Token } from '../../mentions/types';
import { getDateIntroducer } from '../mood';
import { listAfter, listBefore, measureProximity } from '../neighbors';
import type { EventStatement, RequestStatement, Statement } from '../types';
import { findDeniedEvent } from './eventNames';
import { classifyTags } from './eventTypes';

const NEW_DATE_INTRODUCERS = new Set([
  'to',
  'until',
  'for',
  'is',
  'be',
  'take place',
  'held',
]);
/** Mark a former date only directly before it: "not Monday", "from 4 May". */
const WEAK_FORMER_MARKERS = new Set(['not', 'was', 'from']);

function isChangeCue({ tags, isNegated }: Token): boolean {
  return Boolean(tags.moved || tags.cancelled) && !isNegated;
}

/** Whether a clause cancels an event without giving its date. */
export function isUndatedCancellation({
  tags,
  tokens,
  dates,
  sentence,
}: Clause): boolean {
  const isAnnounced =
    tags.cancelled &&
    !sentence.tags.date &&
    !sentence.tags.condition &&
    tokens.some(({ key }) => /^cancell?ed$|^called off$/.test(key));
  return Boolean(
    isAnnounced &&
      dates.length === 0 &&
      classifyTags(tags) &&
      !tags.past &&
      !hasKey(tokens, 'be'),
  );
}

/** Whether the date of `statement` is one that no longer applies. */
function hasFormerDate({ clause, date }: Statement): boolean {
  if (!date || clause.tags.condition) {
    return isUndatedCancellation(clause);
  }
  const introducer = getDateIntroducer(clause, date);
  if (!clause.sentence.tags.moved && !clause.sentence.tags.cancelled) {
    return Boolean(
      (introducer.tags.formerly && introducer.tags.negator) ||
        findDeniedEvent(clause),
    );
  }
  const before = clause.tokens.filter(({ start }) => start < date.token.start);
  const cueIndex = before.findIndex(isChangeCue);
  const isMarked = before.some(
    (token, index) =>
      index > cueIndex &&
      token.tags.formerly &&
      (token === introducer || !WEAK_FORMER_MARKERS.has(token.key)),
  );
  if (isMarked || cueIndex < 0) {
    const sentence = clause.sentence.tokens;
    const next = getToken(
      sentence,
      sentence.indexOf(clause.tokens[0]!) + clause.tokens.length,
    );
    return isMarked || clause.tokens.some(isChangeCue) || isChangeCue(next);
  }
  const cue = before[cueIndex]!;
  return !(
    cue.tags.moved &&
    (introducer === cue ||
      NEW_DATE_INTRODUCERS.has(introducer.key) ||
      cue.key.includes('now'))
  );
}

function moveEvent(former: EventStatement, successor: EventStatement): void {
  successor.change = { type: 'moved', previousDate: former.date?.date ?? null };
  successor.audience ??= former.audience;
  if (former.name && !classifyTags(successor.clause.tags)) {
    const { name, type, stems } = former;
    Object.assign(successor, { name, type, stems });
  }
  successor.isClear = successor.name !== null;
}

/** Whether only the time or place changes: "has moved to the hall". */
function keepsDate({ sentence: { tags, tokens } }: Clause): boolean {
  const cueIndex = tokens.findIndex(isChangeCue);
  return (
    cueIndex >= 0 &&
    !tags.cancelled &&
    !tokens[cueIndex]!.key.startsWith('postpone') &&
    tokens
      .slice(cueIndex)
      .some(token => token.tags.time || token.tags.placeNoun)
  );
}

/** Moves or cancels `former`. Returns the statements that are now obsolete. */
function changeEvent(
  former: EventStatement,
  neighbors: Statement[],
): Statement[] {
  const previousDate = former.date?.date ?? null;
  const events = neighbors.filter(other => other.kind === 'event');
  const restatements = events.filter(
    other =>
      other.date?.date === previousDate &&
      (hasIntersection(other.stems, former.stems) ||
        other.clause.line === other.section.heading),
  );
  const successor = events.find(
    ({ date, clause }) =>
      date?.date !== previousDate &&
      (clause.tags.moved ||
        (clause.sentence === former.clause.sentence &&
          !former.clause.tags.cancelled &&
          !findDeniedEvent(former.clause))),
  );
  if (!successor) {
    const type = keepsDate(former.clause) ? 'moved' : 'cancelled';
    former.change = { type, previousDate };
    return restatements;
  }
  moveEvent(former, successor);
  return [former, ...restatements];
}

/** Gives a request the later date of "extended from 4 May to 11 May". */
function extendDeadline(
  request: RequestStatement,
  neighbors: Statement[],
): Statement[] {
  const successor = neighbors.find(
    ({ clause, date }) =>
      date &&
      clause !== request.clause &&
      clause.sentence === request.clause.sentence,
  );
  if (!successor) {
    return [];
  }
  request.change = { type: 'moved', previousDate: request.date?.date ?? null };
  request.date = successor.date;
  return [successor];
}

/** Returns the move that a statement with no former date of its own announces. */
function findMove(
  { clause, date, schedule, kind }: Statement,
  baseDate: IsoDate,
): ScheduleChange | null {
  const { moved, retimed, condition } = clause.tags;
  // "Wednesdays instead of Tuesdays" negates the former repeat.
  const formerWeekday =
    schedule &&
    clause.tokens.find(token => token.tags.repeat && token.isNegated)?.mention
      ?.repeat?.weekdays[0];
  if (formerWeekday) {
    return {
      type: 'moved',
      previousDate: findNextWeekday(baseDate, formerWeekday),
    };
  }
  const isMoved =
    (moved || retimed) && !condition && (kind === 'event' || date || schedule);
  return isMoved
    ? { type: 'moved', previousDate: retimed ? date?.date ?? null : null }
    : null;
}

/**
 * Applies what the letter moves or cancels. The former date of a moved event is
 * removed, and recorded on the new one.
 */
export function applyScheduleChanges(
  statements: Statement[],
  baseDate: IsoDate,
): Statement[] {
  const formers = new Set(
    statements.filter(
      statement =>
        hasFormerDate(statement) &&
        !(
          statement.kind === 'event' &&
          statement.type === 'closure' &&
          !statement.clause.tags.moved
        ),
    ),
  );
  const obsolete = new Set<Statement>();
  statements.forEach((statement, index) => {
    if (formers.has(statement)) {
      const neighbors = [
        ...listAfter(statements, index),
        ...listBefore(statements, index),
      ].filter(
        other => !formers.has(other) && measureProximity(statement, other) > 0,
      );
      const replaced =
        statement.kind === 'event'
          ? changeEvent(statement, neighbors)
          : extendDeadline(statement, neighbors);
      replaced.forEach(other => obsolete.add(other));
    } else {
      statement.change ??= findMove(statement, baseDate);
    }
  });
  return statements.filter(statement => !obsolete.has(statement));
}
