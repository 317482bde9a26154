import type { ChildProfile } from '../../types/drafts';
import { parseLevels } from './parsers/parseLevels';
import { splitWords } from './splitWords';
import { tokenizeText } from './tokenize';
import { replaceTokens } from './tokens';
import type { Audience, ChildKeys, Line } from './types';

const CLASS_NAME_FILLER =
  /^(?:the|class|room|rm|division|div|dosbarth|mrs?|ms|miss|mx|dr|mme|madame|whaea|matua)$/;

/** Drops a plural or possessive "s", so that "Otter class" matches "Otters". */
export function toClassKey(keys: string[]): string {
  const key = keys.join('');
  return key.length > 3 ? key.replace(/s+$/, '') : key;
}

function parseYearGroup(text: string): number | null {
  const tokens = tokenizeText(text);
  const levels = tokens
    .map((_, index) => parseLevels(tokens, index))
    .find(Boolean);
  const bareNumber = tokens[0]?.tags.number ? tokens[0].value : null;
  return levels ? Math.max(...levels.value) : bareNumber;
}

export function toChildKeys(child: ChildProfile): ChildKeys {
  const classKeys = splitWords(child.className ?? '')
    .filter(
      ({ key, tags }) => !tags.punctuation && !CLASS_NAME_FILLER.test(key),
    )
    .map(word => word.key);
  return {
    id: child.id,
    nameKey: splitWords(child.name)[0]?.key ?? '',
    level: parseYearGroup(child.yearGroup ?? child.className ?? ''),
    classKey: toClassKey(classKeys) || null,
    schoolName: child.schoolName,
  };
}

/** Removes the "Oakfield:" that starts a text message, so that it is not read as a topic. */
export function removeSchoolLabel(line: Line, children: ChildKeys[]): Line {
  const labelLength = line.index === 0 ? line.text.indexOf(':') : -1;
  const label = line.text.slice(0, Math.max(0, labelLength)).toLowerCase();
  const isSchool =
    labelLength > 0 &&
    children.some(({ schoolName }) =>
      `${schoolName ?? ''} `.toLowerCase().startsWith(`${label} `),
    );
  return isSchool
    ? replaceTokens(
        line,
        line.tokens.filter(({ start }) => start > labelLength),
      )
    : line;
}

function isNumbered(classKey: string): boolean {
  return /^\d/.test(classKey);
}

/**
 * A name overrules a class, and a class overrules a level. A child whose
 * profile lacks the level or class cannot be excluded by it.
 */
export function isInAudience(child: ChildKeys, audience: Audience): boolean {
  const { childIds, classKeys, levels } = audience;
  if (childIds.length > 0) {
    return childIds.includes(child.id);
  }
  // "Room 12" says nothing about a child whose class is known by its teacher.
  const { classKey } = child;
  if (
    classKey &&
    classKeys.some(other => isNumbered(other) === isNumbered(classKey))
  ) {
    return classKeys.includes(classKey);
  }
  return (
    levels.length === 0 || child.level === null || levels.includes(child.level)
  );
}

/** Returns the union of `audiences`, or `null` if there are none. */
export function mergeAudiences(audiences: Audience[]): Audience | null {
  if (audiences.length <= 1) {
    return audiences[0] ?? null;
  }
  return {
    levels: [...new Set(audiences.flatMap(audience => audience.levels))],
    classKeys: [...new Set(audiences.flatMap(audience => audience.classKeys))],
    childIds: [...new Set(audiences.flatMap(audience => audience.childIds))],
  };
}
