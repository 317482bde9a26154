import { tokenize } from '../mentions/tokenize';
import { isContentWord } from '../mentions/tokens';

export const MAX_DRAFT_TITLE_LENGTH = 60;
const STEM_LENGTH = 5;

export function capitalize(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

/** Lower-cases a capital that only marks the start of a sentence or heading. */
export function uncapitalize(phrase: string): string {
  if (!/^[A-Z][^A-Z]+$/.test(phrase)) {
    return phrase;
  }
  const tags = tokenize(phrase)[0]?.tags;
  const isCommonWord =
    tags &&
    Object.keys(tags).length > 0 &&
    !tags.month &&
    !tags.weekday &&
    !tags.commonClassName &&
    !/^(?:Christmas|Easter)/.test(phrase);
  return isCommonWord
    ? phrase.charAt(0).toLowerCase() + phrase.slice(1)
    : phrase;
}

/** Returns the first candidate that fits a title, else the last, shortened. */
export function fitTitle(candidates: (() => string)[]): string {
  let title = '';
  for (const createCandidate of candidates) {
    title = createCandidate();
    if (title.length <= MAX_DRAFT_TITLE_LENGTH) {
      return capitalize(title);
    }
  }
  const head = title.slice(0, MAX_DRAFT_TITLE_LENGTH);
  const endIndex = head.lastIndexOf(' ');
  return `${capitalize(head.slice(0, endIndex > 0 ? endIndex : -1))}…`;
}

/** Returns the stems of the content words of `text`. */
export function listStems(text: string): string[] {
  return tokenize(text)
    .filter(isContentWord)
    .flatMap(token => token.key.split(' '))
    .filter(
      word =>
        word.length > 1 &&
        !['day', 'school', 'the', 'and', 'of'].includes(word),
    )
    .map(word => word.replace(/(?:ie)?s$|y$/, '').slice(0, STEM_LENGTH));
}

export function sharesStem(first: string, second: string): boolean {
  const stems = listStems(first);
  return listStems(second).some(stem => stems.includes(stem));
}
