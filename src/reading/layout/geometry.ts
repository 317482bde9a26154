import type { TextRun } from '../../services/reader';

export interface Box {
  left: number;
  top: number;
  right: number;
  bottom: number;
}

/** Text on one line with no wide gap. Its height is its font size, or 1 em. */
export interface Segment extends Box {
  text: string;
}

export interface SegmentPage {
  width: number;
  height: number;
  /** Sorted by `top`. */
  segments: Segment[];
}

export function toBox({ x, y, width, height }: TextRun): Box {
  return { left: x, top: y, right: x + width, bottom: y + height };
}

export function toRun({ text, left, top, right, bottom }: Segment): TextRun {
  return { text, x: left, y: top, width: right - left, height: bottom - top };
}

export const getWidth = (box: Box) => box.right - box.left;
export const getHeight = (box: Box) => box.bottom - box.top;
export const getCenterX = (box: Box) => (box.left + box.right) / 2;
export const getCenterY = (box: Box) => (box.top + box.bottom) / 2;

/** A negative overlap is the size of the gap. */
export function getHorizontalOverlap(first: Box, second: Box): number {
  return (
    Math.min(first.right, second.right) - Math.max(first.left, second.left)
  );
}

/** A negative overlap is the size of the gap. */
export function getVerticalOverlap(first: Box, second: Box): number {
  return (
    Math.min(first.bottom, second.bottom) - Math.max(first.top, second.top)
  );
}

export function doBoxesIntersect(first: Box, second: Box): boolean {
  return (
    getHorizontalOverlap(first, second) > 0 &&
    getVerticalOverlap(first, second) > 0
  );
}

export function containsCenter(bounds: Box, box: Box): boolean {
  const x = getCenterX(box);
  const y = getCenterY(box);
  return (
    x >= bounds.left &&
    x <= bounds.right &&
    y >= bounds.top &&
    y <= bounds.bottom
  );
}

export function areOnSameLine(first: Box, second: Box): boolean {
  return (
    getVerticalOverlap(first, second) >
    0.5 * Math.min(getHeight(first), getHeight(second))
  );
}

/** True if the left edges, centers or right edges are within `tolerance`. */
export function areAligned(
  first: Box,
  second: Box,
  tolerance: number,
): boolean {
  return (
    Math.abs(first.left - second.left) <= tolerance ||
    Math.abs(getCenterX(first) - getCenterX(second)) <= tolerance ||
    Math.abs(first.right - second.right) <= tolerance
  );
}

export function getBounds(boxes: Box[]): Box {
  const bounds = {
    left: Infinity,
    top: Infinity,
    right: -Infinity,
    bottom: -Infinity,
  };
  for (const box of boxes) {
    bounds.left = Math.min(bounds.left, box.left);
    bounds.top = Math.min(bounds.top, box.top);
    bounds.right = Math.max(bounds.right, box.right);
    bounds.bottom = Math.max(bounds.bottom, box.bottom);
  }
  return bounds;
}

export function sortByTop<Item extends Box>(boxes: Item[]): Item[] {
  return [...boxes].sort((first, second) => first.top - second.top);
}

export function sortByLeft<Item extends Box>(boxes: Item[]): Item[] {
  return [...boxes].sort((first, second) => first.left - second.left);
}

/** Groups boxes, top to bottom, that overlap vertically by more than `tolerance`. */
export function groupIntoBands<Item extends Box>(
  boxes: Item[],
  tolerance = 0,
): Item[][] {
  return groupByOverlap(sortByTop(boxes), 'top', 'bottom', tolerance);
}

/** Groups boxes, left to right, that overlap horizontally. */
export function groupIntoColumns<Item extends Box>(boxes: Item[]): Item[][] {
  return groupByOverlap(sortByLeft(boxes), 'left', 'right', 0);
}

function groupByOverlap<Item extends Box>(
  sortedBoxes: Item[],
  startEdge: keyof Box,
  endEdge: keyof Box,
  tolerance: number,
): Item[][] {
  const groups: Item[][] = [];
  let end = -Infinity;
  for (const box of sortedBoxes) {
    if (groups.length === 0 || box[startEdge] >= end - tolerance) {
      groups.push([]);
    }
    groups.at(-1)!.push(box);
    end = Math.max(end, box[endEdge]);
  }
  return groups;
}

/** Returns the median of `getValue`, counting each segment once per character. */
export function getTypicalValue<Item extends { text: string }>(
  segments: Item[],
  getValue: (segment: Item) => number,
): number {
  const entries = segments
    .map(segment => ({ value: getValue(segment), weight: segment.text.length }))
    .sort((first, second) => first.value - second.value);
  let remaining = entries.reduce((sum, { weight }) => sum + weight, 0) / 2;
  return entries.find(({ weight }) => (remaining -= weight) < 0)?.value ?? 0;
}
