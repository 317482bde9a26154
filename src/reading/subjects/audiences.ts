import { mergeAudiences } from '../mentions/family';
import { getToken } from '../mentions/tokens';
import type { Audience, Token } from '../mentions/types';
import type { Source } from './types';
import { listEarlierInLine } from './neighbours';

const PRESENT_MARKERS = new Set(['current', 'currently', 'now', 'present']);
/** Precede a group that runs an event, or a level that children will move into. */
const NON_ADDRESSEE_MARKERS = new Set(['by', 'except']);
const NEXT_LEVEL_MARKERS = new Set(['into', 'entering', 'rising', 'incoming']);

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
    next.key === 'classroom' ||
    next.key === 'playground'
  ) {
    return null;
  }
  return NEXT_LEVEL_MARKERS.has(previous.key)
    ? {
        ...audience,
        levels: audience.levels.flatMap(level => [level - 1, level]),
      }
    : audience;
}

/** Returns the audience that `tokens` address. "Now Year 5" overrules "Year 6". */
export function findAudience(tokens: Token[]): Audience | null {
  const audiences: Audience[] = [];
  for (let index = 0; index < tokens.length; index++) {
    const audience = tokens[index]!.mention && readAddressee(tokens, index);
    if (audience) {
      const isPresent = [1, 2].some(distance =>
        PRESENT_MARKERS.has(getToken(tokens, index - distance).key),
      );
      if (isPresent || isWholeSchool(audience)) {
        return audience;
      }
      audiences.push(audience);
    }
  }
  return mergeAudiences(audiences);
}

export function isWholeSchool({
  levels,
  classKeys,
  childIds,
}: Audience): boolean {
  return levels.length + classKeys.length + childIds.length === 0;
}

/** Whether one child can be in both audiences. */
export function canOverlap(
  first: Audience | null,
  second: Audience | null,
): boolean {
  const isDisjoint = <Value>(left: Value[], right: Value[]) =>
    left.length > 0 &&
    right.length > 0 &&
    !left.some(value => right.includes(value));
  return (
    !first ||
    !second ||
    !(
      isDisjoint(first.levels, second.levels) ||
      isDisjoint(first.classKeys, second.classKeys) ||
      isDisjoint(first.childIds, second.childIds)
    )
  );
}

/** Returns the audience of a clause, else of its paragraph, else of its heading. */
export function inheritAudience(source: Source): Audience | null {
  const { clause, section } = source;
  const own = clause.tags.audience ? findAudience(clause.tokens) : null;
  if (own || clause.tags.everyone) {
    return own ?? section.audience;
  }
  for (const earlier of listEarlierInLine(source)) {
    const isNews =
      earlier.tags.past &&
      !earlier.tags.nonPast &&
      earlier.tokens[0] !== earlier.line.tokens[0];
    const audience =
      earlier.tags.audience && !isNews ? findAudience(earlier.tokens) : null;
    if (audience) {
      return audience;
    }
  }
  return section.audience;
}
