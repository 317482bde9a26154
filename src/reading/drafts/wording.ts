import { hasIntersection, listStems } from '../mentions/stems';
import { LEXICON } from '../vocabulary/lexicon';

export const MAX_DRAFT_TITLE_LENGTH = 60;
const COMMON_WORD_ENDING = /(?:[^aeiou]s|ing|al|ed|tion|ment|ly)$/;

export function capitalizePhrase(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

/** Lower-cases a capital that only marks the start of a sentence or heading. */
export function uncapitalizePhrase(phrase: string): string {
  const firstWord = /^([A-Z][a-z]+)[^A-Z]*$/.exec(phrase)?.[1]?.toLowerCase();
  if (!firstWord) {
    return phrase;
  }
  const node = LEXICON.get(firstWord);
  const isName =
    node?.tags?.month || node?.tags?.weekday || node?.tags?.properName;
  return !isName && (node || COMMON_WORD_ENDING.test(firstWord))
    ? phrase.toLowerCase()
    : phrase;
}

/** Returns the first candidate that fits a title, else the last, shortened. */
export function fitTitle(candidates: Iterable<string>): string {
  let title = '';
  for (title of candidates) {
    if (title.length <= MAX_DRAFT_TITLE_LENGTH) {
      return capitalizePhrase(title);
    }
  }
  const head = capitalizePhrase(title).slice(0, MAX_DRAFT_TITLE_LENGTH);
  const endIndex = head.lastIndexOf(' ');
  return `${head.slice(0, endIndex > 0 ? endIndex : -1)}…`;
}

/** Whether two phrases have a content word in common. */
export function sharesStem(first: string, second: string): boolean {
  return hasIntersection(listStems(first), listStems(second));
}
