const toWordSet = (words: string) => new Set(words.trim().split(/\s+/));

const STOP_WORDS = toWordSet(`
  a an and at back by for from in is its of on our s the to with your
  bring complete fill hand make pack pay remember return send sign signed take wear
  child children class due please reminder school year
  canceled cancelled date moved new no postponed rearranged rescheduled
`);

const SYNONYMS = new Map([
  ['excursion', 'trip'],
  ['outing', 'trip'],
  ['visit', 'trip'],
  ['consent', 'form'],
  ['permission', 'form'],
  ['reply', 'form'],
  ['slip', 'form'],
  ['contribution', 'money'],
  ['cost', 'money'],
  ['fee', 'money'],
  ['payment', 'money'],
]);

/** Keywords that many unrelated items share. */
const GENERIC_KEYWORDS = toWordSet('club day event form kit money trip week');

function toKeyword(word: string): string {
  const singular = word.replace(/([a-z]{2}[^s])s$/, '$1');
  return SYNONYMS.get(singular) ?? singular;
}

/** Returns the normalized words of `text` that identify what it concerns. */
export function extractKeywords(text: string): string[] {
  const words = text
    .toLowerCase()
    .replace(/\b(?:year|grade|yr|y) ?\d+\b/g, '')
    .match(/[a-z0-9\u00c0-\u1fff]+/g);
  return (words ?? []).filter(word => !STOP_WORDS.has(word)).map(toKeyword);
}

export function isSpecificKeyword(keyword: string): boolean {
  return !GENERIC_KEYWORDS.has(keyword);
}

/** False when `subset` is empty. */
export function containsKeywords(
  keywords: readonly string[],
  subset: readonly string[],
): boolean {
  return subset.length > 0 && subset.every(word => keywords.includes(word));
}

/** True for "farm visit" and "Trip to Hall Farm", but not "farm trip" and "zoo trip". */
export function areKeywordsNested(
  first: readonly string[],
  second: readonly string[],
): boolean {
  return containsKeywords(first, second) || containsKeywords(second, first);
}

/** Ignores order. False when either list is empty. */
export function areKeywordsEqual(
  first: readonly string[],
  second: readonly string[],
): boolean {
  return containsKeywords(first, second) && containsKeywords(second, first);
}
