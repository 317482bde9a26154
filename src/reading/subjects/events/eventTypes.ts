import {
  findTagIndex,
  getToken,
  hasKey,
  isContentWord,
} from '../../mentions/tokens';
import type { Clause, Token } from '../../mentions/types';
import type { Tag, Tags } from '../../vocabulary/tags';
import { findPhraseStart, getPhraseIntroducer } from '../phrases';
import type { EventType } from '../types';
import { isEventWord } from './eventWords';

const FINISHING_VERBS = new Set([
  'close',
  'closes',
  'closing',
  'finish',
  'finishes',
  'finishing',
  'dismiss',
  'released',
]);

function isClosureWord(tokens: Token[], index: number): boolean {
  const { tags, key } = tokens[index]!;
  return Boolean(
    tags.closureName ||
      (key === 'break' && getToken(tokens, index - 1).tags.month),
  );
}

/** Returns the name of a closure, unless it only locates: "after half term". */
export function findClosureName({ tokens, tags }: Clause): Token[] | null {
  for (
    let index = 0;
    (tags.closureName || tags.month) && index < tokens.length;
    index++
  ) {
    if (
      isClosureWord(tokens, index) &&
      !isEventWord(getToken(tokens, index + 1))
    ) {
      const phrase = tokens.slice(findPhraseStart(tokens, index), index + 1);
      const introducer = getPhraseIntroducer(tokens, phrase);
      if (!introducer.tags.preposition || introducer.key === 'for') {
        return phrase;
      }
    }
  }
  return null;
}

/** Classifies an event by the tags of its clause or heading. */
export function classifyTags(tags: Tags): EventType | null {
  if (tags.outingNoun || tags.travelVerb) {
    return 'outing';
  }
  if (tags.eventNoun) {
    return 'occasion';
  }
  return tags.routineNoun || tags.sportLessonNoun ? 'routine' : null;
}

/** True for "the car park", but not for "Mill Lane Primary". */
export function namesFacility({ tokens }: Clause): boolean {
  return tokens.some(
    ({ tags, isNegated }, index) =>
      tags.facilityNoun &&
      !isNegated &&
      !getToken(tokens, index + 1).tags.schoolType,
  );
}

/** Returns the type of a change to the school day or term, if `clause` states one. */
export function classifySchoolDay(clause: Clause): EventType | null {
  const { tags, tokens } = clause;
  const finishesAtTime =
    (tags.time || hasKey(tokens, 'early')) &&
    !classifyTags(tags) &&
    !tags.bookingNoun &&
    !tags.formNoun &&
    tokens.some(({ key }) => FINISHING_VERBS.has(key));
  const modifiesNoun = (tag: Tag) => {
    const next = getToken(tokens, findTagIndex(tokens, tag) + 1);
    return isContentWord(next) && !next.tags.number;
  };
  if (
    tags.termEnd &&
    !tags.eventNoun &&
    !tags.outingNoun &&
    !modifiesNoun('termEnd')
  ) {
    return 'termEnd';
  }
  if (tags.earlyFinish || finishesAtTime) {
    return 'earlyFinish';
  }
  if (tags.nonEvent && !tags.closed && !hasKey(tokens, 'staff only')) {
    return null;
  }
  if (tags.closed && !tags.bookingNoun && !namesFacility(clause)) {
    return 'closure';
  }
  const isOtherReturn =
    !tags.people &&
    !tags.everyone &&
    !tags.schoolType &&
    hasKey(tokens, 'returns');
  const { termEnd, closed } = clause.sentence.tags;
  const isReturnFromBreak =
    (termEnd || closed) &&
    !tags.closureName &&
    hasKey(tokens, 'return', 'returning', 'back', 'come back', 'be back');
  if (
    (tags.termStart || isReturnFromBreak) &&
    !classifyTags(tags) &&
    !isOtherReturn
  ) {
    return 'termStart';
  }
  return findClosureName(clause) ? 'closure' : null;
}
