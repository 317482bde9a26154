import { NAMED_LEVELS } from '../../vocabulary/audiences';
import {
  getToken,
  isAttached,
  isListConnector,
  isOrdinalSuffix,
  isRangeConnector,
  isSeparator,
  skipKey,
} from '../tokens';
import type { Match, Token } from '../types';
import { parseTime } from './parseTime';

const MAX_LEVEL = 14;
/** Scottish S1 follows P7, and Irish 1st Year follows 6th Class. */
const SCOTTISH_SECONDARY_OFFSET = 7;
const IRISH_SECONDARY_OFFSET = 6;
const UPWARDS = new Set(['up', 'upwards', 'above']);
/** Words before "reception" that make it the front desk. */
const DESK_MARKERS = new Set([
  'at',
  'main',
  'student',
  'school',
  'front',
  'via',
]);

function listRange(first: number, last: number): number[] {
  const levels = [];
  for (let level = first; level <= last; level++) {
    levels.push(level);
  }
  return levels;
}

export const ALL_LEVELS = listRange(-1, MAX_LEVEL);

/** Whether a named level is used in another sense, such as a school's name. */
function isOtherSense(tokens: Token[], index: number): boolean {
  const { key } = getToken(tokens, index);
  const previous = getToken(tokens, index - 1);
  const next = getToken(tokens, index + 1);
  if (next.tags.people || next.tags.classWord) {
    return false;
  }
  if (key === 'reception') {
    const isDestination =
      ['to', 'into', 'from'].includes(previous.key) &&
      !getToken(tokens, index + 2).tags.levelPrefix &&
      !getToken(tokens, index - 2).tags.namedLevel &&
      !getToken(tokens, index - 2).tags.permission;
    return (
      DESK_MARKERS.has(previous.key) || isDestination || next.key === 'desk'
    );
  }
  if (key === 'k') {
    return (
      tokens.length > 1 &&
      !previous.tags.levelPrefix &&
      !['-', '/', ','].includes(next.key)
    );
  }
  return next.key === 'school';
}

/** Returns the index after "Year", "Gr." or the label "Year group:". */
function skipPrefix(tokens: Token[], index: number): number {
  const labelEnd = ['group', 'groups', 'level'].reduce(
    (cursor, key) => skipKey(tokens, cursor, key),
    index + 1,
  );
  if (
    isSeparator(getToken(tokens, index - 1)) &&
    getToken(tokens, labelEnd).key === ':'
  ) {
    return labelEnd + 1;
  }
  return tokens[index]!.tags.abbreviation
    ? skipKey(tokens, index + 1, '.')
    : index + 1;
}

/** Parses one level. `prefix` is the prefix of an earlier level in its list. */
function parseLevel(
  tokens: Token[],
  index: number,
  prefix: string | null,
): Match<number[]> | null {
  const first = getToken(tokens, index);
  const hasPrefix = first.tags.levelPrefix;
  const valueIndex = hasPrefix ? skipPrefix(tokens, index) : index;
  const isField = hasPrefix && getToken(tokens, valueIndex - 1).key === ':';
  const { tags, value } = getToken(tokens, valueIndex);
  if (tags.namedLevel) {
    const [, firstLevel, lastLevel] = NAMED_LEVELS[value]!;
    return isOtherSense(tokens, valueIndex)
      ? null
      : { value: listRange(firstLevel, lastLevel), endIndex: valueIndex + 1 };
  }
  if (
    !(tags.number || tags.numberName || tags.ordinalName) ||
    value > MAX_LEVEL
  ) {
    return null;
  }
  const isOrdinal = tags.ordinalName || isOrdinalSuffix(tokens, valueIndex + 1);
  const endIndex = valueIndex + (isOrdinal && tags.number ? 2 : 1);
  const isValid = hasPrefix
    ? (!isOrdinal || (isField && !getToken(tokens, endIndex).tags.month)) &&
      (first.key.length > 1 || isAttached(tokens, valueIndex))
    : (isOrdinal || prefix !== null) &&
      !(
        getToken(tokens, endIndex).tags.month && !isModalMay(tokens, endIndex)
      ) &&
      !parseTime(tokens, valueIndex);
  const offset =
    (hasPrefix ? first.key : prefix) === 's' ? SCOTTISH_SECONDARY_OFFSET : 0;
  return isValid ? { value: [value + offset], endIndex } : null;
}

function isModalMay(tokens: Token[], index: number): boolean {
  const { tags } = getToken(tokens, index + 1);
  return (
    getToken(tokens, index).key === 'may' &&
    tags.functionWord === true &&
    !tags.preposition
  );
}

/** Extends the level at `index` over the lists and ranges that follow it. */
function parseLevelList(
  tokens: Token[],
  index: number,
  isOrdinal: boolean,
): Match<number[]> | null {
  const head = getToken(tokens, index);
  const list = parseLevel(tokens, index, null);
  for (let count = 0; list && count < MAX_LEVEL; count++) {
    const connector = getToken(tokens, list.endIndex);
    // A composite class such as "P1/4" holds every level between its ends.
    const isRange = isRangeConnector(connector) || connector.key === '/';
    const nextIndex = skipKey(tokens, list.endIndex + 1, 'and');
    const isDate =
      head.tags.levelPrefix && isOrdinalSuffix(tokens, nextIndex + 1);
    const next =
      (isRange || isListConnector(connector)) &&
      !isDate &&
      parseLevel(tokens, nextIndex, isOrdinal ? null : head.key);
    if (!next) {
      break;
    }
    const between = isRange
      ? listRange(Math.max(...list.value) + 1, next.value[0]! - 1)
      : [];
    list.value.push(...between, ...next.value);
    list.endIndex = next.endIndex;
  }
  return list;
}

/** Reads what follows ordinals: "grade", "class", "year", or in "for 5th and 6th" nothing. */
function parseOrdinalSuffix(
  tokens: Token[],
  index: number,
  list: Match<number[]>,
): Match<number[]> | null {
  const previous = getToken(tokens, index - 1);
  const suffixIndex = skipKey(tokens, list.endIndex, '-');
  const { tags, key } = getToken(tokens, suffixIndex);
  if (!tags.levelSuffix) {
    const isSubjectOfVerb =
      (tags.travelVerb || tags.nonPast || tags.start || tags.auxiliary) &&
      suffixIndex === list.endIndex;
    return list.value.length > 1 &&
      isSubjectOfVerb &&
      (previous.tags.punctuation || previous.key === 'for')
      ? list
      : null;
  }
  // "Their first year" is a period of time.
  if (
    key === 'year' &&
    previous.tags.determiner &&
    !getToken(tokens, suffixIndex + 1).tags.people
  ) {
    return null;
  }
  const offset = key.startsWith('year') ? IRISH_SECONDARY_OFFSET : 0;
  return {
    value: list.value.map(level => level + offset),
    endIndex: suffixIndex + 1,
  };
}

/** Parses "Years 3, 4 and 5", "P2-4", "K-2" or "2nd grade and up" as levels. */
export function parseLevels(
  tokens: Token[],
  index: number,
): Match<number[]> | null {
  const { levelPrefix, namedLevel } = getToken(tokens, index).tags;
  const isOrdinal = !levelPrefix && !namedLevel;
  const list = parseLevelList(tokens, index, isOrdinal);
  const levels =
    list && isOrdinal ? parseOrdinalSuffix(tokens, index, list) : list;
  const upwardsIndex = levels ? skipKey(tokens, levels.endIndex, 'and') : -1;
  return levels && UPWARDS.has(getToken(tokens, upwardsIndex).key)
    ? {
        value: listRange(levels.value[0]!, MAX_LEVEL),
        endIndex: upwardsIndex + 1,
      }
    : levels;
}
