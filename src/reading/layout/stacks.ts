import { continuesText, splitsDate } from '../structure/textShape';
import { areAligned, getHeight, type Segment } from './geometry';
import { findLowerNeighbors, getLineGap } from './neighbors';

/** In ems. */
const LINE_GAP_TOLERANCE = 0.22;
const MAX_INDENT = 4;

const MAX_SIZE_RATIO = 1.14;

/** Groups lines that follow one another with no paragraph spacing, in one type size. */
export function buildStacks(lines: Segment[], lineGap: number): Segment[][] {
  const lowerNeighbors = findLowerNeighbors(lines);
  const stacked = new Set<Segment>();
  const stacks: Segment[][] = [];
  for (const firstLine of lines) {
    if (stacked.has(firstLine)) {
      continue;
    }
    const stack = [firstLine];
    let line = firstLine;
    let next = lowerNeighbors.get(line);
    while (next && !stacked.has(next)) {
      const localGap = Math.max(
        lineGap,
        getWrapGap(stack.at(-2), line),
        getWrapGap(next, lowerNeighbors.get(next)),
      );
      if (!isNextLine(line, next, localGap)) {
        break;
      }
      stack.push(next);
      stacked.add(next);
      line = next;
      next = lowerNeighbors.get(line);
    }
    stacks.push(stack);
  }
  return stacks;
}

/** Returns the gap between two lines if the text runs on between them, else 0. */
function getWrapGap(
  upper: Segment | undefined,
  lower: Segment | undefined,
): number {
  return upper && lower && continuesText(upper.text, lower.text)
    ? getLineGap(upper, lower)
    : 0;
}

function isNextLine(line: Segment, next: Segment, lineGap: number): boolean {
  const heights = [getHeight(line), getHeight(next)];
  const sizeRatio = Math.max(...heights) / Math.min(...heights);
  // A hanging line, as in a row's last cell, may be indented by any amount.
  const isHanging =
    next.left > line.left && continuesText(line.text, next.text);
  if (!isHanging && !areAligned(line, next, MAX_INDENT * getHeight(line))) {
    return false;
  }
  return continuesText(line.text, next.text) || splitsDate(line.text, next.text)
    ? sizeRatio <= MAX_SIZE_RATIO ** 2
    : sizeRatio <= MAX_SIZE_RATIO &&
        getLineGap(line, next) <= lineGap + LINE_GAP_TOLERANCE;
}
