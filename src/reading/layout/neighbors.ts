import { getMedian } from '../../utils/collections';
import { startsInLowerCase } from '../structure/textShape';
import {
  getCenterY,
  getHeight,
  getHorizontalOverlap,
  type Segment,
} from './geometry';

/** In ems. Double-spaced lines are about 1.3 apart. */
const MAX_LINE_GAP = 1.5;
const DEFAULT_LINE_GAP = 0.3;

/** Maps each segment to the nearest one beside it. `segments` is sorted by `top`. */
export function findRightNeighbors(segments: Segment[]): Map<Segment, Segment> {
  const neighbors = new Map<Segment, Segment>();
  segments.forEach((segment, index) => {
    for (let next = index + 1; next < segments.length; next += 1) {
      const other = segments[next]!;
      if (other.top >= segment.bottom) {
        break;
      }
      const [left, right] =
        other.left < segment.left ? [other, segment] : [segment, other];
      if (
        left.right <= right.left &&
        right.left < (neighbors.get(left)?.left ?? Infinity)
      ) {
        neighbors.set(left, right);
      }
    }
  });
  return neighbors;
}

/** Maps each segment to the leftmost one on the line below. `segments` is sorted by `top`. */
export function findLowerNeighbors(segments: Segment[]): Map<Segment, Segment> {
  const neighbors = new Map<Segment, Segment>();
  segments.forEach((segment, index) => {
    let maxTop = segment.bottom + MAX_LINE_GAP * getHeight(segment);
    for (let next = index + 1; next < segments.length; next += 1) {
      const other = segments[next]!;
      if (other.top > maxTop) {
        break;
      }
      if (
        other.top > getCenterY(segment) &&
        getHorizontalOverlap(segment, other) > 0 &&
        other.left < (neighbors.get(segment)?.left ?? Infinity)
      ) {
        neighbors.set(segment, other);
        maxTop = Math.min(maxTop, getCenterY(other));
      }
    }
  });
  return neighbors;
}

/** Returns the vertical gap between two lines, in ems of the smaller. */
export function getLineGap(upper: Segment, lower: Segment): number {
  return (
    (lower.top - upper.bottom) / Math.min(getHeight(upper), getHeight(lower))
  );
}

/** Returns the page's usual gap, in ems, between the lines of a paragraph. */
export function measureLineGap(segments: Segment[]): number {
  const gaps = [...findLowerNeighbors(segments)]
    .filter(
      ([upper, lower]) =>
        upper.text.includes(' ') && startsInLowerCase(lower.text),
    )
    .map(([upper, lower]) => getLineGap(upper, lower));
  return getMedian(gaps) ?? DEFAULT_LINE_GAP;
}
