import { intersects, listStems } from '../mentions/stems';
import { tokenize } from '../mentions/tokenize';

export const MAX_DRAFT_TITLE_LENGTH = 60;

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

/** Whether two phrases have a content word in common. */
export function sharesStem(first: string, second: string): boolean {
  return intersects(listStems(first), listStems(second));
}
