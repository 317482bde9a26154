import {
  countWords,
  startsInLowerCase,
  startsWithDate,
} from '../structure/textShape';
import {
  areAligned,
  getCenterX,
  getCenterY,
  getHeight,
  getHorizontalOverlap,
  getVerticalOverlap,
  sortByLeft,
  sortByTop,
  type Segment,
} from './geometry';
import { findRightNeighbors } from './neighbors';
import type { ProseLines } from './proseLines';

/** In ems. */
const MAX_LOOSE_SPACE = 0.95;
const MIN_TAB_GAP = 1.5;
const MAX_IN_LINE_GAP = 8;
const MIN_RAGGED_GUTTER = 3;
const GUTTER_SEARCH_RANGE = 5;
const BASELINE_TOLERANCE = 0.3;
const ALIGNMENT_TOLERANCE = 0.5;
const EDGE_TOLERANCE = 0.15;

const MAX_DATE_WORDS = 4;

type Gap = [left: Segment, right: Segment];

/** Rejoins the widely spaced words of justified text in a narrow column. */
export function joinJustifiedWords(segments: Segment[]): Segment[] {
  const gaps = [...findRightNeighbors(segments)];
  const lowerCaseSegments = segments.filter(({ text }) =>
    startsInLowerCase(text),
  );
  const isNearProse = (word: Segment) =>
    lowerCaseSegments.some(
      other =>
        getVerticalOverlap(word, other) > -2 * getHeight(word) &&
        getHorizontalOverlap(word, other) > -MAX_IN_LINE_GAP * getHeight(word),
    );
  const wordGaps = gaps.filter(gap => {
    const areWords = gap.every(({ text }) => !text.includes(' '));
    return (
      isLevel(gap) &&
      measureGap(gap) < (areWords ? MAX_IN_LINE_GAP : MAX_LOOSE_SPACE) &&
      gap.some(isNearProse) &&
      gaps.filter(other => shareColumnEdge(gap, other)).length < 2
    );
  });
  return joinAcrossGaps(segments, wordGaps, () => ' ');
}

/** Joins text across tab stops. A gap that recurs on a nearby line is a gutter, and stays. */
export function joinTabbedText(
  segments: Segment[],
  proseLines: ProseLines,
): Segment[] {
  const gaps = [...findRightNeighbors(segments)];
  const isDiaryEntry = (gap: Gap) =>
    startsWithDate(gap[0].text) &&
    countWords(gap[0].text) <= MAX_DATE_WORDS &&
    !startsWithDate(gap[1].text) &&
    measureGap(gap) < MAX_IN_LINE_GAP &&
    !gap.some(segment => proseLines.has(segment));
  const tabGaps = gaps.filter(
    gap =>
      isLevel(gap) &&
      (isDiaryEntry(gap) || !gaps.some(other => isGutter(gap, other))),
  );
  return joinAcrossGaps(segments, tabGaps, gap =>
    measureGap(gap) >= MIN_TAB_GAP && !startsInLowerCase(gap[1].text)
      ? '\t'
      : ' ',
  );
}

function joinAcrossGaps(
  segments: Segment[],
  gaps: Gap[],
  getSeparator: (gap: Gap) => string,
): Segment[] {
  const continuations = new Map(gaps);
  const joined = new Set<Segment>();
  const lines: Segment[] = [];
  for (const segment of sortByLeft(segments)) {
    if (joined.has(segment)) {
      continue;
    }
    const line = { ...segment };
    let next = continuations.get(segment);
    while (next && !joined.has(next)) {
      line.text += getSeparator([line, next]) + next.text;
      line.right = next.right;
      joined.add(next);
      next = continuations.get(next);
    }
    lines.push(line);
  }
  return sortByTop(lines);
}

/** In ems. */
function measureGap([left, right]: Gap): number {
  return (right.left - left.right) / getHeight(left);
}

function isLevel([left, right]: Gap): boolean {
  const tolerance =
    BASELINE_TOLERANCE * Math.min(getHeight(left), getHeight(right));
  return (
    Math.abs(left.bottom - right.bottom) <= tolerance &&
    Math.abs(left.top - right.top) <= tolerance
  );
}

/** True if one vertical strip of white space could run through both gaps. */
function areStacked(gap: Gap, other: Gap): boolean {
  return (
    Math.abs(getCenterY(gap[1]) - getCenterY(other[1])) <=
      GUTTER_SEARCH_RANGE * getHeight(gap[1]) &&
    gap[1] !== other[1] &&
    Math.max(gap[0].right, other[0].right) <
      Math.min(gap[1].left, other[1].left)
  );
}

/** Ignores right edges, which the last words of justified lines also share. */
function shareColumnEdge(gap: Gap, other: Gap): boolean {
  const tolerance = EDGE_TOLERANCE * getHeight(gap[1]);
  return (
    areStacked(gap, other) &&
    (Math.abs(gap[1].left - other[1].left) <= tolerance ||
      Math.abs(getCenterX(gap[1]) - getCenterX(other[1])) <= tolerance)
  );
}

function isGutter(gap: Gap, other: Gap): boolean {
  return (
    areStacked(gap, other) &&
    (measureGap(gap) > MIN_RAGGED_GUTTER ||
      areAligned(gap[1], other[1], ALIGNMENT_TOLERANCE * getHeight(gap[1])))
  );
}
