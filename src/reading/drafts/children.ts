import { isInAudience } from '../mentions/family';
import type { Audience, ChildKeys, LetterMentions } from '../mentions/types';
import { rankSchools } from './schools';

/** Returns the ids of the children in an audience; `null` is the whole letter's. */
export type ChildMatcher = (audience: Audience | null) => string[];

const LAST_PRIMARY_LEVEL = 6;

function isPrimary(level: number): boolean {
  return level <= LAST_PRIMARY_LEVEL;
}

/** Returns the children at the schools whose years or classes the letter mentions. */
function inferRecipients({ children, clauses }: LetterMentions): ChildKeys[] {
  const audiences = clauses
    .filter(clause => clause.tags.audience)
    .flatMap(clause =>
      clause.tokens.flatMap(token => token.mention?.audience ?? []),
    )
    .filter(
      ({ levels, classKeys, childIds }) =>
        levels.length + classKeys.length + childIds.length > 0,
    );
  const mentioned = children.filter(({ id, level, classKey }) =>
    audiences.some(
      ({ childIds, levels, classKeys }) =>
        childIds.includes(id) ||
        (level !== null && levels.includes(level)) ||
        (classKey !== null && classKeys.includes(classKey)),
    ),
  );
  const inPhase = children.filter(({ level }) =>
    audiences.some(
      ({ levels }) =>
        level !== null &&
        levels.some(other => isPrimary(other) === isPrimary(level)),
    ),
  );
  const schoolNames = (mentioned.length > 0 ? mentioned : inPhase).map(
    child => child.schoolName,
  );
  return children.filter(
    child => schoolNames.length === 0 || schoolNames.includes(child.schoolName),
  );
}

/** Returns the children at the school that the letter is for. */
function findRecipients(
  mentions: LetterMentions,
  letterAudience: Audience | null,
): ChildKeys[] {
  const schools = rankSchools(mentions.children, mentions.fullText);
  const [sender] = schools;
  if (!sender) {
    return inferRecipients(mentions);
  }
  if (!letterAudience) {
    return sender;
  }
  // A secondary school may write to a primary's pupils, or be named as a venue.
  const isAddressed = (group: ChildKeys[]) =>
    group.some(child => isInAudience(child, letterAudience));
  const isOtherPhase = sender.every(({ level }) =>
    letterAudience.levels.every(
      other => level !== null && isPrimary(other) !== isPrimary(level),
    ),
  );
  return (
    (isOtherPhase ? [...schools, mentions.children] : [sender]).find(
      isAddressed,
    ) ?? sender
  );
}

export function createChildMatcher(
  mentions: LetterMentions,
  letterAudience: Audience | null,
): ChildMatcher {
  const recipients = findRecipients(mentions, letterAudience);
  return audience => {
    const target = audience ?? letterAudience;
    const candidates = target?.childIds.length ? mentions.children : recipients;
    const matches = candidates.filter(
      child => !target || isInAudience(child, target),
    );
    // A child known to be in the class excludes siblings whose class is unknown.
    const inClass = matches.filter(
      ({ classKey }) => classKey && target?.classKeys.includes(classKey),
    );
    return (
      inClass.length > 0 && target?.levels.length === 0 ? inClass : matches
    ).map(child => child.id);
  };
}
