import { LEXICON } from '../../vocabulary/lexicon';
import { toClassKey } from '../family';
import {
  getToken,
  isAttached,
  isContentWord,
  isListConnector,
  isOrdinalSuffix,
  isRangeConnector,
  isSeparator,
  skipKey,
} from '../tokens';
import type { Audience, ChildKeys, Line, Match, Token } from '../types';
import { parseLevels } from './parseLevels';

/** The names that one letter may use for children and classes, by token key. */
export interface AudienceNames {
  children: ChildKeys[];
  audienceByKey: Map<string, Partial<Audience>>;
}

const MAX_ROOM_COUNT = 40;
const SINGULAR_VERBS = new Set(['is', 'was', 'has', 'needs']);
const UNIT_SUFFIXES = new Set(
  'am pm min h p g kg ml l cm mm m km x d s k oz lb ft hr'.split(' '),
);

/** Whether the word at `index` is defined as a class: "Oak Class", "Oak (Year 6)". */
function isClassDefinition(tokens: Token[], index: number): boolean {
  const next = getToken(tokens, index + 1);
  return Boolean(
    next.tags.classWord ||
      (next.tags.punctuation && parseLevels(tokens, index + 2)) ||
      (index === 0 && next.key === ':'),
  );
}

function isLoneName({ tokens, text }: Line, index: number): boolean {
  const isInOneCase = !/[a-z]/.test(text) || !/[A-Z]/.test(text);
  return (
    (tokens[index]!.isCapitalized || isInOneCase) &&
    [-1, 1].every(offset => !isContentWord(getToken(tokens, index + offset)))
  );
}

export function collectAudienceNames(
  lines: Line[],
  children: ChildKeys[],
): AudienceNames {
  const audienceByKey = new Map<string, Partial<Audience>>();
  const addName = (key: string, audience: Partial<Audience>) =>
    audienceByKey.set(key, audience).set(`${key}s`, audience);
  const usesCommonNames = children.some(({ classKey }) =>
    [classKey, `${classKey}s`].some(
      key => key && LEXICON.get(key)?.tags?.commonClassName,
    ),
  );
  for (const line of lines) {
    line.tokens.forEach((token, index) => {
      if (
        token.tags.commonClassName &&
        (isClassDefinition(line.tokens, index) ||
          (usesCommonNames && isLoneName(line, index)))
      ) {
        const classKey = toClassKey([token.key]);
        addName(classKey, { classKeys: [classKey] });
      }
    });
  }
  for (const { id, nameKey, classKey } of children) {
    if (classKey && /^\D{3}/.test(classKey)) {
      addName(classKey, { classKeys: [classKey] });
    }
    addName(nameKey, { childIds: [id] });
  }
  return { children, audienceByKey };
}

/** Parses "Room 9" or "Rooms 1-4". */
function parseRooms(
  tokens: Token[],
  index: number,
): Match<Partial<Audience>> | null {
  const rooms: number[] = [];
  let cursor = index;
  do {
    const room = getToken(tokens, cursor + 1);
    const next = getToken(tokens, cursor + 2);
    if (
      !room.tags.number ||
      next.tags.month ||
      (isAttached(tokens, cursor + 2) && !next.tags.punctuation)
    ) {
      break;
    }
    const isRange = isRangeConnector(getToken(tokens, cursor));
    let number = isRange ? Math.max(...rooms) + 1 : room.value;
    while (number <= room.value && rooms.length < MAX_ROOM_COUNT) {
      rooms.push(number++);
    }
    cursor += 2;
  } while (
    isListConnector(getToken(tokens, cursor)) ||
    isRangeConnector(getToken(tokens, cursor))
  );
  return rooms.length > 0
    ? { value: { classKeys: rooms.map(String) }, endIndex: cursor }
    : null;
}

/** Parses a class named by its level and initials: "7RW". */
function parseClassCode(
  tokens: Token[],
  index: number,
  children: ChildKeys[],
): Match<Partial<Audience>> | null {
  const level = getToken(tokens, index);
  const initials = getToken(tokens, index + 1).key;
  if (
    level.value > 13 ||
    !isAttached(tokens, index + 1) ||
    !/^[a-z]{1,3}$/.test(initials)
  ) {
    return null;
  }
  const classKey = toClassKey([level.key, initials]);
  const previous = getToken(tokens, index - 1);
  const isClass =
    children.some(child => child.classKey === classKey) ||
    !(
      UNIT_SUFFIXES.has(initials) ||
      (isContentWord(previous) && !previous.tags.classWord) ||
      isOrdinalSuffix(tokens, index + 1) ||
      getToken(tokens, index + 1).tags.month
    );
  return isClass
    ? {
        value: { levels: [level.value], classKeys: [classKey] },
        endIndex: index + 2,
      }
    : null;
}

/** Parses "Mrs Dalton's class", or a teacher's name that fills a label or cell. */
function parseTeacherClass(
  line: Line,
  index: number,
): Match<Partial<Audience>> | null {
  const { tokens } = line;
  const nameIndex = skipKey(tokens, index + 1, '.');
  const next = getToken(tokens, nameIndex + 1);
  const isCell =
    line.type === 'tableRow' &&
    isSeparator(getToken(tokens, index - 1)) &&
    isSeparator(next);
  return next.tags.classWord || isCell
    ? {
        value: { classKeys: [toClassKey([getToken(tokens, nameIndex).key])] },
        endIndex: Math.min(tokens.length, nameIndex + (isCell ? 1 : 2)),
      }
    : null;
}

/** Parses a child's name or a one-word class name. */
function parseName(
  { tokens }: Line,
  index: number,
  names: AudienceNames,
): Match<Partial<Audience>> | null {
  const token = getToken(tokens, index);
  const previous = getToken(tokens, index - 1);
  const next = getToken(tokens, index + 1);
  // In "Robins class assembly", "class" is part of the event's name.
  const includesClassWord =
    next.tags.classWord && !getToken(tokens, index + 2).tags.eventNoun;
  const endIndex = index + (includesClassWord ? 2 : 1);
  const value = names.audienceByKey.get(token.key);
  if (!value) {
    const isClass =
      token.tags.commonClassName &&
      isSeparator(previous) &&
      (next.tags.functionWord || next.tags.eventNoun);
    return isClass
      ? { value: { classKeys: [toClassKey([token.key])] }, endIndex }
      : null;
  }
  // Only a capital or a following verb tells "Will" and "May" from the words.
  const isOrdinaryWord =
    (token.tags.functionWord || token.tags.month || token.tags.noun) &&
    !next.tags.classWord &&
    (token.tags.month || token.tags.noun || !SINGULAR_VERBS.has(next.key)) &&
    (!token.isCapitalized ||
      (previous.tags.punctuation && previous.key !== ':') ||
      (token.tags.month &&
        !['of', 'for', 'that', ':'].includes(previous.key)) ||
      next.tags.noun ||
      next.tags.number);
  const isOtherName =
    previous.tags.honorific ||
    (previous.key === '.' && getToken(tokens, index - 2).tags.honorific) ||
    next.tags.schoolType ||
    (next.tags.placeNoun && next.key !== 'classroom');
  return isOrdinaryWord || isOtherName ? null : { value, endIndex };
}

function parseAudienceFields(
  line: Line,
  index: number,
  names: AudienceNames,
): Match<Partial<Audience>> | null {
  const { tokens } = line;
  const { tags } = getToken(tokens, index);
  if (tags.wholeSchool) {
    return { value: {}, endIndex: index + 1 };
  }
  if (tags.roomPrefix) {
    return parseRooms(tokens, index);
  }
  if (tags.honorific) {
    return parseTeacherClass(line, index);
  }
  const levels = parseLevels(tokens, index);
  if (levels) {
    const isPlural = isAttached(tokens, levels.endIndex);
    return {
      value: { levels: levels.value },
      endIndex: isPlural
        ? skipKey(tokens, levels.endIndex, 's')
        : levels.endIndex,
    };
  }
  return tags.number
    ? parseClassCode(tokens, index, names.children)
    : parseName(line, index, names);
}

/** Parses a child's name, a class, a list of levels or "whole school". */
export function parseAudience(
  line: Line,
  index: number,
  names: AudienceNames,
): Match<Audience> | null {
  const match = parseAudienceFields(line, index, names);
  if (!match) {
    return null;
  }
  const { levels = [], classKeys = [], childIds = [] } = match.value;
  return { value: { levels, classKeys, childIds }, endIndex: match.endIndex };
}
