import { getToken, hasTag, isContentWord } from '../../mentions/tokens';
import type { Clause, Token } from '../../mentions/types';
import {
  addPairedModifier,
  getNounPhrase,
  getObjectPhrase,
  renderPhrase,
} from '../phrases';
import type { EventName } from '../types';
import { isDiaryEntry, nameEntry } from './entryNames';
import { classifySchoolDay, classifyTags } from './eventTypes';
import { isEventWord, isNameWord } from './eventWords';

const COMPLEMENT_PREPOSITIONS = new Set(['to', 'of', 'about']);

/** Returns `phrase` with its complement: "trip to the zoo". */
function addComplement(tokens: Token[], phrase: Token[]): Token[] {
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

function isTravelVerb(tokens: Token[], index: number): boolean {
  const previous = getToken(tokens, index - 1);
  return Boolean(
    tokens[index]!.tags.travelVerb &&
      !previous.tags.determiner &&
      !isContentWord(previous) &&
      getToken(tokens, index + 1).key !== 'to',
  );
}

/** Names an outing by the object of the travel verb at `index`. */
function nameDestination(
  { tokens, line }: Clause,
  index: number,
): EventName | null {
  const place = getObjectPhrase(tokens, index);
  const isEvent = isEventWord(getToken(place, place.length - 1));
  const areChildrenTravelling = tokens
    .slice(0, index)
    .some(({ tags }) => tags.audience || tags.people);
  // It is visitors, such as nurses, who visit a school.
  const isVisitToSchool = hasTag(place, 'schoolType') && !areChildrenTravelling;
  return place.some(isNameWord) && !isVisitToSchool
    ? {
        text: renderPhrase(line, place),
        form: isEvent ? 'phrase' : 'destination',
      }
    : null;
}

/** Whether an event noun is a room ("the library"), a verb or a numbered lesson. */
function hasOtherSense(
  tokens: Token[],
  index: number,
  phrase: Token[],
): boolean {
  const { tags } = tokens[index]!;
  const before = getToken(tokens, tokens.indexOf(phrase[0]!) - 1);
  const next = getToken(tokens, index + 1);
  const isVenue =
    (tags.placeNoun && before.tags.determiner) || next.tags.venueNoun;
  const isVerb =
    phrase[0] === tokens[index] &&
    (before.key === 'will' || before.tags.pronoun);
  return Boolean(isVenue || (tags.routineNoun ? next.tags.number : isVerb));
}

function isQualifier(token: Token): boolean {
  const { number, numberName, ordinalName } = token.tags;
  return (
    isContentWord(token) &&
    !number &&
    !numberName &&
    !ordinalName &&
    token.key !== 'school'
  );
}

/** Names the event whose noun or verb is at `index`. */
function nameEventAt(clause: Clause, index: number): EventName | null {
  const { tokens, line } = clause;
  if (isTravelVerb(tokens, index)) {
    return nameDestination(clause, index);
  }
  const token = tokens[index]!;
  const nounPhrase = getNounPhrase(tokens, index);
  const head = nounPhrase[nounPhrase.length - 1]!;
  if (
    !(isEventWord(head) || head.tags.periodNoun) ||
    hasOtherSense(tokens, index, nounPhrase)
  ) {
    return null;
  }
  const phrase = addComplement(tokens, addPairedModifier(tokens, nounPhrase));

  if (
    token.key.includes(' ') ||
    phrase.some(word => word !== token && isQualifier(word))
  ) {
    return { text: renderPhrase(line, phrase), form: 'phrase' };
  }
  return token.tags.periodNoun
    ? null
    : { text: renderPhrase(line, [token]), form: 'generic' };
}

/** Names the event of a sentence by its first specific noun, else its first noun. */
export function nameEventInProse(clause: Clause): EventName | null {
  const { tokens, tags, dates } = clause;
  const dateStart = dates[0]?.token.start ?? Infinity;
  let generic: EventName | null = null;
  for (
    let index = 0;
    (tags.noun || tags.travelVerb) && index < tokens.length;
    index++
  ) {
    const token = tokens[index]!;
    if (generic && token.start > dateStart) {
      break;
    }
    const isCue =
      token.tags.travelVerb ||
      (token.tags.noun && (isEventWord(token) || token.tags.periodNoun));
    const name = isCue && !token.isNegated ? nameEventAt(clause, index) : null;
    if (name && name.form !== 'generic') {
      return name;
    }
    generic ??= name;
  }
  return generic ?? namePlace(clause) ?? nameAppointment(clause);
}

/** Names "your appointment is confirmed for 4 May at 4.20pm". */
function nameAppointment({ tokens, tags, line }: Clause): EventName | null {
  const noun =
    tags.time &&
    tokens.find(
      ({ key }, index) =>
        key === 'appointment' && getToken(tokens, index - 1).key === 'your',
    );
  return noun ? { text: renderPhrase(line, [noun]), form: 'generic' } : null;
}

/** Names an outing by where it is: "we will be at Hill Farm". */
function namePlace({ tokens, tags, line }: Clause): EventName | null {
  for (let index = 0; tags.placeNoun && index < tokens.length; index++) {
    const place = ['at', 'to'].includes(tokens[index]!.key)
      ? getObjectPhrase(tokens, index)
      : [];
    const head = getToken(place, place.length - 1);
    if (head.tags.placeNoun && !head.tags.venueNoun && !head.isNegated) {
      const isOwnEvent = getToken(tokens, index + 1).key === 'our';
      return {
        text: renderPhrase(line, place),
        form: isOwnEvent ? 'phrase' : 'place',
      };
    }
  }
  return null;
}

/** Returns the event that a clause says is not on: "No swimming on 4 May". */
export function findDeniedEvent(clause: Clause): Token[] | undefined {
  const { tokens, tags } = clause;
  if (!tags.negator) {
    return undefined;
  }
  const namesOtherEvent =
    classifyTags(tags) || tags.periodNoun || classifySchoolDay(clause);
  return !namesOtherEvent
    ? tokens
        .map(({ key }, index) =>
          key === 'no' ? getObjectPhrase(tokens, index) : [],
        )
        .find(phrase => phrase.some(isEventWord))
    : undefined;
}

/** Returns the name that a clause gives its own event. */
export function nameEvent(clause: Clause): EventName | null {
  const denied = findDeniedEvent(clause);
  if (denied) {
    return { text: renderPhrase(clause.line, denied), form: 'phrase' };
  }
  return (
    (isDiaryEntry(clause) ? nameEntry(clause) : null) ??
    nameEventInProse(clause)
  );
}
