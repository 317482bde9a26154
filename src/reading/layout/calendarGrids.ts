import type { Segment } from './geometry';

const DAY_NUMBERS_OR_INITIALS = /^(?:(?:\d{1,2}|[MTWFS][ouehra]?)(?:\s|$))+$/;

/** About three months. One month's grid may hold events, and is read as a table. */
const MIN_GRID_CELL_COUNT = 100;

/** Removes a year planner's small month grids, whose meaning is in their shading. */
export function removeCalendarGrids(segments: Segment[]): Segment[] {
  const isGridText = ({ text }: Segment) => DAY_NUMBERS_OR_INITIALS.test(text);
  const cellCount = segments
    .filter(isGridText)
    .reduce((count, { text }) => count + text.split(/\s/).length, 0);
  return cellCount < MIN_GRID_CELL_COUNT
    ? segments
    : segments.filter(segment => !isGridText(segment));
}
