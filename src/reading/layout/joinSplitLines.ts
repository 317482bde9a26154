import {
  countWords,
  startsInLowerCase,
  startsWithDate,
} from '../structure/textShape';
import type { ProseLines } from './findTables';
import {
  areAligned,
  getCenterY,
  getHeight,
  sortByLeft,
  sortByTop,
  type Segment,
} from './geometry';
import { findRightNeighbors } from './neighbors';

/** In ems. */
const MIN_TAB_GAP = 1.5;
const BASELINE_TOLERANCE = 0.3;
const GUTTER_SEARCH_RANGE = 5;
const ALIGNMENT_TOLERANCE = 0.5;
const MAX_DIARY_GAP = 8;

const MAX_DATE_WORDS = 4;

type Gap = [left: Segment, right: Segment];

/**
 * Joins segments across the gaps of justified text and tab stops, with a tab
 * for a wide gap. A gap that recurs on a nearby line is a gutter, and stays.
 */
export function joinSplitLines(
  segments: Segment[],
  proseLines: ProseLines,
): Segment[] {
  const gaps = [...findRightNeighbors(segments)];
  const isDiaryEntry = (gap: Gap) =>
    startsWithDate(gap[0].text) &&
    countWords(gap[0].text) <= MAX_DATE_WORDS &&
    !startsWithDate(gap[1].text) &&
    gap[1].left - gap[0].right < MAX_DIARY_GAP * getHeight(gap[0]) &&
    !gap.some(segment => proseLines.has(segment));
  const continuations = new Map(
    gaps.filter(
      gap =>
        isLevel(gap) &&
        (isDiaryEntry(gap) || !gaps.some(other => formGutter(gap, other))),
    ),
  );
  const joined = new Set<Segment>();
  const lines: Segment[] = [];
  for (const segment of sortByLeft(segments)) {
    if (joined.has(segment)) {
      continue;
    }
    const line = { ...segment };
    let next = continuations.get(segment);
    while (next && !joined.has(next)) {
      const isTab =
        next.left - line.right >= MIN_TAB_GAP * getHeight(line) &&
        !startsInLowerCase(next.text);
      line.text += `${isTab ? '\t' : ' '}${next.text}`;
      line.right = next.right;
      joined.add(next);
      next = continuations.get(next);
    }
    lines.push(line);
  }
  return sortByTop(lines);
}

function isLevel([left, right]: Gap): boolean {
  const tolerance =
    BASELINE_TOLERANCE * Math.min(getHeight(left), getHeight(right));
  return (
    Math.abs(left.bottom - right.bottom) <= tolerance &&
    Math.abs(left.top - right.top) <= tolerance
  );
}

function formGutter([left, right]: Gap, [otherLeft, otherRight]: Gap): boolean {
  const em = getHeight(right);
  return (
    Math.abs(getCenterY(right) - getCenterY(otherRight)) <=
      GUTTER_SEARCH_RANGE * em &&
    right !== otherRight &&
    Math.max(left.right, otherLeft.right) <
      Math.min(right.left, otherRight.left) &&
    (right.left - left.right > 3 * em ||
      areAligned(right, otherRight, ALIGNMENT_TOLERANCE * em))
  );
}
