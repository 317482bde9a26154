import { WEEKDAY_PATTERN } from '../structure/textShape';
import {
  getBounds,
  getCenterX,
  getHeight,
  groupIntoBands,
  sortByLeft,
  type Segment,
} from './geometry';

const DAY_NUMBERS_OR_INITIALS = /^(?:(?:\d{1,2}|[MTWFS][ouehra]?)(?:\s|$))+$/;
const LEADING_DAY_NUMBER = /^\d{1,2}(?: |$)/;
const WEEKDAY = new RegExp(`^${WEEKDAY_PATTERN}\\.?$`, 'i');

/** About three months. */
const MIN_PLANNER_CELL_COUNT = 100;
const SCHOOL_DAYS_PER_WEEK = 5;
const MIN_FULL_WEEK_COUNT = 3;

/** Removes a year planner's small month grids, whose meaning is in their shading. */
export function removePlannerGrids(segments: Segment[]): Segment[] {
  const isGridText = ({ text }: Segment) => DAY_NUMBERS_OR_INITIALS.test(text);
  const cellCount = segments
    .filter(isGridText)
    .reduce((count, { text }) => count + text.split(/\s/).length, 0);
  return cellCount < MIN_PLANNER_CELL_COUNT
    ? segments
    : segments.filter(segment => !isGridText(segment));
}

/**
 * Returns the columns of a one-month wall calendar, each starting with its
 * weekday, or no columns. `segments` is sorted by `top`.
 */
export function findMonthGridColumns(segments: Segment[]): Segment[][] {
  const findWeekBands = (pattern: RegExp) =>
    groupIntoBands(segments.filter(({ text }) => pattern.test(text))).filter(
      band => band.length >= SCHOOL_DAYS_PER_WEEK,
    );
  const titleBands = findWeekBands(WEEKDAY);
  const weekTops = findWeekBands(LEADING_DAY_NUMBER).map(
    band => getBounds(band).top,
  );
  if (titleBands.length !== 1 || weekTops.length < MIN_FULL_WEEK_COUNT) {
    return [];
  }
  const titles = sortByLeft(titleBands[0]!);
  const { left, columnWidth } = measureColumns(titles);
  // A partial week may follow the last full one.
  const bottom = weekTops.at(-1)! + 2 * (weekTops[1]! - weekTops[0]!);
  const body = segments.filter(
    ({ top }) => top > titles[0]!.bottom && top < bottom,
  );
  return titles.map((title, index) => [
    title,
    ...body.filter(
      segment =>
        Math.floor((getCenterX(segment) - left) / columnWidth) === index,
    ),
  ]);
}

/** Evenly spaced centers show centered titles; otherwise they are left-aligned. */
function measureColumns(titles: Segment[]): {
  left: number;
  columnWidth: number;
} {
  const getSteps = (values: number[]) =>
    values.slice(1).map((value, index) => value - values[index]!);
  const getSpread = (steps: number[]) =>
    Math.max(...steps) - Math.min(...steps);
  const centerSteps = getSteps(titles.map(getCenterX));
  const leftSteps = getSteps(titles.map(title => title.left));
  const firstTitle = titles[0]!;
  return getSpread(centerSteps) <= getSpread(leftSteps)
    ? {
        left: getCenterX(firstTitle) - centerSteps[0]! / 2,
        columnWidth: centerSteps[0]!,
      }
    : {
        left: firstTitle.left - getHeight(firstTitle) / 2,
        columnWidth: leftSteps[0]!,
      };
}
