import { tokenize } from '../mentions/tokenize';
import type { ChildKeys } from '../mentions/types';

/** The letterhead and the sender are within this many characters of the start. */
const HEADER_LENGTH = 600;

function toSearchText(text: string): string {
  return text
    .toLowerCase()
    .normalize('NFD')
    .replace(/[^a-z]+/g, '');
}

/**
 * Scores the evidence that a letter is from `schoolName`: 0 if it is not named.
 * The header outweighs the body, a full name a partial one, and earlier later.
 */
function scoreSchool(schoolName: string, searchText: string): number {
  const distinctiveWords = tokenize(schoolName).filter(
    ({ tags }) => !tags.schoolType && !tags.namedLevel,
  );
  const partialName = toSearchText(
    distinctiveWords.map(word => word.key).join(''),
  );
  const fullName = toSearchText(schoolName).replace(/s$/, '');
  const fullIndex = fullName ? searchText.indexOf(fullName) : -1;
  const partialIndex = partialName ? searchText.indexOf(partialName) : -1;
  const scoreIndex = (index: number, weight: number) =>
    index < 0 ? 0 : weight + (index < HEADER_LENGTH ? 2 : 0) + 1 / (index + 2);
  return Math.max(scoreIndex(fullIndex, 2), scoreIndex(partialIndex, 1));
}

/** Groups the children whose schools the letter names, likeliest sender first. */
export function rankSchools(
  children: ChildKeys[],
  fullText: string,
): ChildKeys[][] {
  const schoolNames = new Set(
    children.flatMap(child => child.schoolName ?? []),
  );
  const searchText = schoolNames.size > 0 ? toSearchText(fullText) : '';
  return [...schoolNames]
    .map(name => ({ name, score: scoreSchool(name, searchText) }))
    .filter(({ score }) => score > 0)
    .sort((first, second) => second.score - first.score)
    .map(({ name }) => children.filter(child => child.schoolName === name));
}
