import { mergeAudiences } from '../mentions/family';
import { ALL_LEVELS } from '../mentions/parsers/parseLevels';
import { hasIntersection } from '../mentions/stems';
import { getToken, hasTag } from '../mentions/tokens';
import type { Audience, Clause, Token } from '../mentions/types';
import { hasDeadline } from './mood';
import { listEarlierInLine } from './neighbors';
import { isProse } from './phrases';
import type { Source } from './types';

const EXCEPTION_MARKERS = new Set(['except', 'excluding']);
const PRESENT_MARKERS = new Set(['current', 'currently', 'now', 'present']);
/** Precede a group that is mentioned and not addressed: "run by Year 6". */
const NON_ADDRESSEE_MARKERS = new Set(['by', 'including']);
const NON_ADDRESSEE_SUFFIXES = new Set([
  'classroom',
  'playground',
  'included',
  'sibling',
  'siblings',
  'block',
  'gate',
  'door',
  'hall',
]);

/** Precede a level that children may not have reached yet. */
const NEXT_LEVEL_MARKERS = new Set(['into', 'entering', 'rising', 'incoming']);

export const WHOLE_SCHOOL: Audience = {
  levels: [],
  classKeys: [],
  childIds: [],
};

function readAddressee(tokens: Token[], index: number): Audience | null {
  const audience = tokens[index]!.mention?.audience;
  if (!audience) {
    return null;
  }
  const previous = getToken(tokens, index - 1);
  const marker = previous.tags.determiner
    ? getToken(tokens, index - 2)
    : previous;
  const next = getToken(tokens, index + 1);
  if (
    NON_ADDRESSEE_MARKERS.has(marker.key) ||
    NON_ADDRESSEE_SUFFIXES.has(next.key)
  ) {
    return null;
  }
  if (
    EXCEPTION_MARKERS.has(marker.key) ||
    (marker.key === 'for' &&
      EXCEPTION_MARKERS.has(getToken(tokens, index - 2).key))
  ) {
    return {
      ...WHOLE_SCHOOL,
      levels: ALL_LEVELS.filter(level => !audience.levels.includes(level)),
    };
  }
  return NEXT_LEVEL_MARKERS.has(previous.key)
    ? {
        ...audience,
        levels: audience.levels.flatMap(level => [level - 1, level]),
      }
    : audience;
}

/** Returns the "Year 5" of "next year's Year 6 (currently Year 5)". */
export function findPresentAudience(tokens: Token[]): Audience | null {
  const token = tokens.find(
    ({ tags }, index) =>
      tags.audience &&
      [1, 2].some(distance =>
        PRESENT_MARKERS.has(getToken(tokens, index - distance).key),
      ),
  );
  return token?.mention?.audience ?? null;
}

/** Returns the audience that `tokens` address. */
export function findAudience(tokens: Token[]): Audience | null {
  const audiences: Audience[] = [];
  for (let index = 0; index < tokens.length; index++) {
    const audience = tokens[index]!.mention && readAddressee(tokens, index);
    if (audience) {
      audiences.push(audience);
    }
  }
  return audiences.length > 1
    ? findPresentAudience(tokens) ??
        audiences.find(isWholeSchool) ??
        mergeAudiences(audiences)
    : audiences[0] ?? null;
}

function isWholeSchool({ levels, classKeys, childIds }: Audience): boolean {
  return levels.length + classKeys.length + childIds.length === 0;
}

/** Whether `audience` is particular years, classes or children. */
export function isSpecific(audience: Audience | null): boolean {
  return audience !== null && !isWholeSchool(audience);
}

/** Whether one child can be in both audiences. */
export function canOverlap(
  first: Audience | null,
  second: Audience | null,
): boolean {
  return (
    !first ||
    !second ||
    first === second ||
    !(
      isDisjoint(first.levels, second.levels) ||
      isDisjoint(first.classKeys, second.classKeys) ||
      isDisjoint(first.childIds, second.childIds)
    )
  );
}

function isDisjoint<Value>(first: Value[], second: Value[]): boolean {
  return (
    first.length > 0 && second.length > 0 && !hasIntersection(first, second)
  );
}

function announcesOwnEvent(clause: Clause): boolean {
  const { eventNoun, closureName, termStart, periodNoun, hypernym } =
    clause.tags;
  return (
    clause.dates.length > 0 &&
    Boolean(eventNoun || closureName || termStart || periodNoun) &&
    !hypernym &&
    !hasDeadline(clause)
  );
}

/** Whether an undated clause follows a date for each of several classes or years. */
function followsAudienceDates(source: Source): boolean {
  if (source.clause.dates.length > 0 || source.clause.tags.repeat) {
    return false;
  }
  const [last = null, previous = null] = listEarlierInLine(source)
    .filter(({ tags, dates }) => tags.audience && dates.length > 0)
    .map(({ tokens }) => findAudience(tokens));
  return !source.clause.sentence.tags.audience && !canOverlap(last, previous);
}

/** Returns the audience of a clause, else of its paragraph, else of its heading. */
export function inheritAudience(source: Source): Audience | null {
  const { clause, section } = source;
  const own = clause.tags.audience ? findAudience(clause.tokens) : null;
  const isForEveryone =
    clause.tags.everyone &&
    (hasTag(clause.tokens.slice(0, 2), 'everyone') || !isProse(clause.tokens));
  if (own || isForEveryone || followsAudienceDates(source)) {
    return own ?? section.audience;
  }
  // A new event ends the reach of an audience, unless it opens the paragraph.
  let hasNewEvent = announcesOwnEvent(clause);
  for (const earlier of listEarlierInLine(source)) {
    const opensParagraph =
      earlier.sentence.tokens[0] === earlier.line.tokens[0];
    const isInReach =
      opensParagraph || earlier.sentence === clause.sentence || !hasNewEvent;
    const isNews =
      earlier.tags.past &&
      !earlier.tags.nonPast &&
      !earlier.line.tokens[0]!.tags.audience;
    const isAside =
      earlier.tags.condition &&
      !opensParagraph &&
      earlier.sentence !== clause.sentence;
    const audience =
      earlier.tags.audience && isInReach && !isNews && !isAside
        ? findAudience(earlier.tokens)
        : null;
    if (audience) {
      return audience;
    }
    hasNewEvent ||= announcesOwnEvent(earlier);
  }
  return section.audience;
}
