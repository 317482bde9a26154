import type { Clause } from '../mentions/types';
import { NO_TAGS, type Tags } from '../vocabulary/tags';
import { isProse } from './phrases';
import type { Source } from './types';

/** Rules look no further than this, so reading time is linear in the text. */
const MAX_NEIGHBOR_COUNT = 16;

/** Returns the elements before `index`, nearest first. */
export function listBefore<Element>(
  elements: Element[],
  index: number,
): Element[] {
  return elements
    .slice(Math.max(0, index - MAX_NEIGHBOR_COUNT), index)
    .reverse();
}

export function listAfter<Element>(
  elements: Element[],
  index: number,
): Element[] {
  return elements.slice(index + 1, index + 1 + MAX_NEIGHBOR_COUNT);
}

/** Returns the elements before `index` and then those after it, each nearest first. */
export function listAround<Element>(
  elements: Element[],
  index: number,
): Element[] {
  return listBefore(elements, index).concat(listAfter(elements, index));
}

/** Returns the earlier clauses of the same paragraph, nearest first. */
export function listEarlierInLine({
  clause,
  section,
  index,
}: Source): Clause[] {
  return listBefore(section.clauses, index).filter(
    other => other.line === clause.line,
  );
}

/** Returns the leading elements that satisfy `predicate`. */
export function takeWhile<Element>(
  elements: Element[],
  predicate: (element: Element) => boolean,
): Element[] {
  const endIndex = elements.findIndex(element => !predicate(element));
  return endIndex < 0 ? elements : elements.slice(0, endIndex);
}

/** Returns the clauses of the section after `source`, up to the next date or the sign-off. */
export function listFollowingDetails({
  clause,
  section,
  index,
}: Source): Clause[] {
  return takeWhile(
    listAfter(section.clauses, index),
    ({ dates, tags, sentence }) =>
      !tags.signOff &&
      !(tags.sameDay && tags.eventNoun && tags.time) &&
      ((tags.nonEvent && sentence === clause.sentence) ||
        dates.every(date => date.precision === 'reference')),
  );
}

/** Returns the tags of "Our PE days are:" for each entry of the list under it. */
export function getListTags({ section, index }: Source): Tags {
  const introduction = listBefore(section.clauses, index + 1).find(
    ({ tokens }) => isProse(tokens),
  );
  return introduction?.tokens.at(-1)?.key === ':' ? introduction.tags : NO_TAGS;
}

export const SAME_SENTENCE = 4;
export const SAME_LINE = 3;
const SAME_SECTION = 2;
export const SAME_SUBJECT = 1;

/** Returns the smallest unit that holds both sources, or 0 if they are unrelated. */
export function measureProximity(first: Source, second: Source): number {
  if (first.clause.line === second.clause.line) {
    return first.clause.sentence === second.clause.sentence
      ? SAME_SENTENCE
      : SAME_LINE;
  }
  if (first.section === second.section) {
    return SAME_SECTION;
  }
  return first.section.subject === second.section.subject ? SAME_SUBJECT : 0;
}

/** Returns the first of `candidates` with the greatest proximity to `source`. */
export function findClosest<Other extends Source>(
  source: Source,
  candidates: Other[],
): Other | null {
  let closest: Other | null = null;
  let closestProximity = 0;
  for (const candidate of candidates) {
    const proximity = measureProximity(source, candidate);
    if (proximity > closestProximity) {
      closest = candidate;
      closestProximity = proximity;
    }
  }
  return closest;
}
