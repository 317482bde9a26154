import {
  collectTags,
  getToken,
  hasKey,
  isContentWord,
} from '../../mentions/tokens';
import type { Line, Token } from '../../mentions/types';
import { isEventWord } from '../events/eventWords';
import { takeWhile } from '../neighbors';
import {
  getNounPhrase,
  isProse,
  renderPhrase,
  splitSegments,
  trimPhrase,
} from '../phrases';

export function isLabelWord(token: Token): boolean {
  const {
    detailLabel,
    kitListLabel,
    subjectLabel,
    sentLabel,
    number,
    month,
    periodNoun,
  } = token.tags;
  return (
    !isContentWord(token) ||
    Boolean(
      detailLabel ||
        kitListLabel ||
        subjectLabel ||
        sentLabel ||
        number ||
        month ||
        periodNoun,
    )
  );
}

/** Whether `phrase` names a part of a letter, a person or a school, and no subject. */
function isGeneric(phrase: Token[]): boolean {
  if (phrase.every(isLabelWord)) {
    return true;
  }
  const tags = collectTags(phrase);
  const namesEvent = tags.eventNoun || tags.outingNoun || tags.routineNoun;
  const namesSchool =
    phrase.length > 1 &&
    tags.schoolType &&
    !tags.closed &&
    !phrase[0]!.tags.schoolType &&
    (!tags.noun || phrase[phrase.length - 1]!.tags.schoolType);
  return Boolean(
    tags.salutation ||
      tags.signOff ||
      tags.kitListLabel ||
      tags.bringVerb ||
      (!namesEvent &&
        (tags.newsletter ||
          tags.diaryHeading ||
          tags.timetable ||
          namesSchool ||
          ((tags.organization || tags.paymentMethod) && !tags.noun))),
  );
}

/** Returns the subject of a heading's segment: "Picture Day" in "Picture Day is coming". */
function getSubjectPhrase(segment: Token[]): Token[] {
  const verbIndex = segment.findIndex(
    ({ tags }) => tags.auxiliary || tags.moved || tags.cancelled,
  );
  const subject = verbIndex > 0 ? segment.slice(0, verbIndex) : segment;
  const tags = collectTags(subject);
  const isNonTopic =
    isProse(subject) ||
    (!tags.noun &&
      (tags.honorific ||
        tags.subordinator ||
        subject[0]!.tags.preposition ||
        subject[0]!.tags.generalVerb ||
        subject[0]!.tags.idiom ||
        (tags.preposition && hasKey(subject, 'our', 'your'))));
  const eventIndex = segment.findIndex(isEventWord);
  const isAboutEvent =
    eventIndex >= 0 && (isNonTopic || eventIndex >= subject.length);
  const phrase = isAboutEvent
    ? getNounPhrase(segment, eventIndex)
    : trimPhrase(isNonTopic ? [] : subject);
  // "Camp information" and "Disco reminder" are about the camp and the disco.
  const suffix = takeWhile(
    [...phrase].reverse(),
    token =>
      token.tags.noticeNoun === true &&
      (!token.tags.formNoun || eventIndex >= 0),
  );
  return trimPhrase(phrase.slice(0, phrase.length - suffix.length));
}

/** Whether the token at `index` closes "(HPV)", which modifies the noun after it. */
function isAcronymBracket(tokens: Token[], index: number): boolean {
  return (
    tokens[index]!.key === ')' &&
    getToken(tokens, index - 1).tags.acronym === true
  );
}

/** Returns the words of a heading that name its subject. */
export function findTopic(line: Line, tokens: Token[]): string | null {
  if (
    tokens[0]!.tags.deliverVerb ||
    (tokens[0]!.tags.completeVerb && !tokens[0]!.tags.noun) ||
    tokens[0]!.tags.payVerb ||
    tokens.every(isLabelWord)
  ) {
    return null;
  }
  const phrases = splitSegments(
    tokens.filter((_, index) => !isAcronymBracket(tokens, index)),
  )
    .map(getSubjectPhrase)
    .filter(phrase => !isGeneric(phrase));
  const phrase =
    phrases.find(candidate =>
      candidate.some(token => isEventWord(token) || token.tags.periodNoun),
    ) ?? phrases[0];
  if (!phrase) {
    return null;
  }
  // In "Excursion: Science Museum", the other segment says which excursion.
  const qualifier =
    phrase.every(({ tags }) => tags.outingNoun || tags.plainModifier) &&
    phrases.find(other => other !== phrase);
  return qualifier
    ? `${renderPhrase(line, qualifier)} ${renderPhrase(
        line,
        phrase.slice(-1),
      ).toLowerCase()}`
    : renderPhrase(line, phrase);
}
