import {
  collectTags,
  findTagIndex,
  getToken,
  isContentWord,
  isSeparator,
} from '../mentions/tokens';
import type { Clause, Token } from '../mentions/types';
import {
  findPhraseStart,
  getNounPhrase,
  getObjectPhrase,
  isProse,
  renderPhrase,
  splitSegments,
  trimPhrase,
} from './phrases';

export interface EventName {
  text: string;
  /**
   * "entry" is the text of a diary line, "destination" a place to visit, and
   * "generic" a lone noun such as "meeting".
   */
  form: 'entry' | 'phrase' | 'destination' | 'generic';
}

const COMPLEMENT_PREPOSITIONS = new Set(['to', 'of', 'about']);

export function isEventWord({ tags }: Token): boolean {
  return Boolean(
    tags.eventNoun ||
      tags.outingNoun ||
      tags.routineNoun ||
      tags.sportLessonNoun,
  );
}

function isCalendarWord({ tags }: Token): boolean {
  return Boolean(
    tags.periodNoun ||
      tags.closureName ||
      tags.earlyFinish ||
      tags.termEnd ||
      tags.termStart,
  );
}

/** Names a diary entry: "Fri 21 May · Viking showcase, 11am". */
function nameEntry(clause: Clause): EventName | null {
  const { tokens, line, dates, tags } = clause;
  const dateIndex = dates[0]
    ? tokens.indexOf(dates[0].token)
    : findTagIndex(tokens, 'repeat');
  const isDateSetApart =
    isSeparator(getToken(tokens, dateIndex - 1)) &&
    isSeparator(getToken(tokens, dateIndex + 1));
  const isSentence =
    isProse(tokens) ||
    tags.permission ||
    (getToken(tokens, dateIndex - 1).tags.preposition &&
      (tags.generalVerb ||
        tags.start ||
        tags.people ||
        tags.determiner ||
        tokens[0] !== line.tokens[0]));
  if (
    isSentence &&
    !isDateSetApart &&
    !(dateIndex === 0 && tokens[0] === line.tokens[0])
  ) {
    return null;
  }
  const segments = splitSegments(tokens).filter(
    segment =>
      !isProse(segment) &&
      trimPhrase(segment).some(
        token =>
          isContentWord(token) &&
          !token.tags.detailLabel &&
          !token.tags.number &&
          !token.tags.closed &&
          token.key !== 'school',
      ),
  );
  const segment =
    segments.find(candidate =>
      candidate.some(token => isEventWord(token) || isCalendarWord(token)),
    ) ?? segments[0];
  if (!segment) {
    return null;
  }
  const phrase = trimPhrase(segment);
  const isPlace =
    getToken(phrase, phrase.length - 1).tags.placeNoun &&
    !phrase.some(token => isEventWord(token) && !token.tags.placeNoun);
  if (segment[0]!.key === 'in' || segment[0]!.key === 'at') {
    return null;
  }
  const isDestination =
    segment[0]!.key === 'to' ||
    (isPlace && phrase.every(isContentWord) && !collectTags(phrase).venueNoun);
  return isPlace && !isDestination && phrase.every(isContentWord)
    ? null
    : {
        text: renderPhrase(line, phrase),
        form: isDestination ? 'destination' : 'entry',
      };
}

/** Returns the event noun at `index` with its modifiers and complement. */
function getEventPhrase(tokens: Token[], index: number): Token[] {
  const phrase = getNounPhrase(tokens, index);
  const startIndex = tokens.indexOf(phrase[0]!);
  const endIndex = startIndex + phrase.length;
  const { key } = getToken(tokens, endIndex);
  const takesComplement =
    COMPLEMENT_PREPOSITIONS.has(key) &&
    (key !== 'to' || tokens[endIndex - 1]!.tags.outingNoun);
  const complement = takesComplement ? getObjectPhrase(tokens, endIndex) : [];
  return complement.length > 0
    ? tokens.slice(
        startIndex,
        tokens.indexOf(complement[complement.length - 1]!) + 1,
      )
    : phrase;
}

function nameDestination({ tokens, tags, line }: Clause): EventName | null {
  const verbIndex = tags.travelVerb ? findTagIndex(tokens, 'travelVerb') : -1;
  const isNoun = getToken(tokens, verbIndex - 1).tags.determiner;
  const place =
    verbIndex >= 0 && !isNoun ? getObjectPhrase(tokens, verbIndex) : [];
  return place.length > 0 && place[0]!.key !== 'school'
    ? { text: renderPhrase(line, place), form: 'destination' }
    : null;
}

/** Names the event of a sentence by its most specific event noun. */
export function nameEventInProse(clause: Clause): EventName | null {
  const { tokens, line, tags } = clause;
  let generic: Token | null = null;
  for (let index = 0; tags.noun && index < tokens.length; index++) {
    const token = tokens[index]!;
    if (
      !token.tags.noun ||
      token.isNegated ||
      !(isEventWord(token) || token.tags.periodNoun)
    ) {
      continue;
    }
    const phrase = getEventPhrase(tokens, index);
    const head = getNounPhrase(tokens, index).pop()!;
    const before = getToken(tokens, findPhraseStart(tokens, index) - 1);
    const isVenue = token.tags.placeNoun && before.tags.determiner;
    if (isVenue || !(isEventWord(head) || head.tags.periodNoun)) {
      continue;
    }
    const isQualified = phrase.some(
      word =>
        word !== token &&
        isContentWord(word) &&
        !word.tags.numberName &&
        !word.tags.ordinalName &&
        !word.tags.number,
    );
    if (isQualified || token.key.includes(' ')) {
      return { text: renderPhrase(line, phrase), form: 'phrase' };
    }
    generic ??= token.tags.periodNoun ? null : token;
  }
  return (
    nameDestination(clause) ??
    (generic && { text: renderPhrase(line, [generic]), form: 'generic' })
  );
}

/** Returns the name that a clause gives its own event. */
export function nameEvent(clause: Clause): EventName | null {
  return nameEntry(clause) ?? nameEventInProse(clause);
}

/** Returns the grammatical subject of "Book Bonanza is on 4 May". */
export function nameSentenceSubject({ tokens, line }: Clause): string | null {
  const verbIndex = tokens.findIndex(({ tags }) => tags.nonPast || tags.start);
  const subject = splitSegments(tokens.slice(0, Math.max(0, verbIndex)))
    .map(trimPhrase)
    .find(phrase => phrase.length > 0);
  return subject && !isProse(subject) && !subject[0]!.tags.people
    ? renderPhrase(line, subject)
    : null;
}
