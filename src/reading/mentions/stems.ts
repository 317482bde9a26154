import { LEXICON } from '../vocabulary/lexicon';

const STEM_LENGTH = 5;
const UNINFORMATIVE_WORDS = new Set(['day', 'days', 'week', 'school', 'class']);

/** Returns the stems of the content words of `text`. */
export function listStems(text: string): string[] {
  return (text.toLowerCase().match(/[\da-zß-ž]{2,}/g) ?? [])
    .filter(word => {
      const tags = LEXICON.get(word)?.tags;
      return (
        !tags ||
        !(
          UNINFORMATIVE_WORDS.has(word) ||
          (tags.functionWord && !tags.noun && !tags.people)
        )
      );
    })
    .map(word =>
      (word.length > STEM_LENGTH + 3
        ? word
        : word.replace(/(?:ies|s|y|m?ing)$/, '')
      ).slice(0, STEM_LENGTH),
    );
}

export function hasIntersection<Value>(
  first: Value[],
  second: Value[],
): boolean {
  return first.some(value => second.includes(value));
}
