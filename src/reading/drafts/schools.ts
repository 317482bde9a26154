import { removeAccents } from '../mentions/removeAccents';
import type { ChildKeys } from '../mentions/types';
import { LEXICON } from '../vocabulary/lexicon';

/** The letterhead and the sender are within this many characters of the start. */
const HEADER_LENGTH = 700;

function toSearchText(text: string): string {
  return removeAccents(text).toLowerCase();
}

/** Returns the index of `words` in `searchText`, however they are punctuated, or -1. */
function findWords(words: string[], searchText: string): number {
  const pattern = words
    .map(word => word.replace(/s$/, '.?s?'))
    .join('\\W{0,3}');
  return pattern ? searchText.search(new RegExp(pattern)) : -1;
}

/**
 * Scores the evidence that a letter is from `schoolName`: 0 if it is not named.
 * The header outweighs the body, a full name a partial one, and earlier later.
 */
function scoreSchool(schoolName: string, searchText: string): number {
  const words =
    toSearchText(schoolName)
      .replace(/['’.]/g, '')
      .match(/[a-z\d]+/g) ?? [];
  const distinctiveWords = words.filter(
    word => !LEXICON.get(word)?.tags?.schoolType,
  );
  const scoreWords = (phrase: string[], weight: number) => {
    const index = findWords(phrase, searchText);
    return index < 0
      ? 0
      : weight + (index < HEADER_LENGTH ? 2 : 0) + 1 / (index + 2);
  };
  return Math.max(scoreWords(words, 2), scoreWords(distinctiveWords, 1));
}

/** Groups the children whose schools the letter names, likeliest sender first. */
export function rankSchools(
  children: ChildKeys[],
  fullText: string,
): ChildKeys[][] {
  const schoolNames = [
    ...new Set(children.map(child => child.schoolName ?? '')),
  ];
  if (schoolNames.length === 1) {
    return [children];
  }
  const searchText = toSearchText(fullText);
  return schoolNames
    .map(name => ({ name, score: scoreSchool(name, searchText) }))
    .filter(({ score }) => score > 0)
    .sort((first, second) => second.score - first.score)
    .map(({ name }) => children.filter(child => child.schoolName === name));
}
