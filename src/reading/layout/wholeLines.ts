import type { TextRun } from '../../services/reader';
import { MONTH_PATTERN, WEEKDAY_PATTERN } from '../structure/textShape';
import { getHeight, getTypicalValue, getWidth, type Segment } from './geometry';

const MIN_LINE_LENGTH = 8;

/** How much wider than its text a run must be to hold the gaps between cells. */
const MIN_STRETCH = 1.15;
const MIN_CERTAIN_STRETCH = 1.5;
const MIN_GAP_EMS = 1.5;

/** The widest common typefaces, relative to `estimateWidth`. */
const MAX_TYPEFACE_WIDTH = 1.15;

const DAY = '\\d{1,2}(?:st|nd|rd|th)?\\b';
const DATE =
  `(?:w/[bc] |${WEEKDAY_PATTERN}[.,]{0,2} )?` +
  `(?:\\d{1,2}(?:[/.]\\d{1,4}){1,2}\\b|${MONTH_PATTERN}\\.? ${DAY}|${DAY}(?: ${MONTH_PATTERN}(?: \\d{4})?)?)`;
const DATE_RANGE = `${DATE}(?: ?(?:[-–&]|to) ?${DATE})?`;
const LEADING_KEY = new RegExp(`^(?:${DATE_RANGE}|[^:]{1,20}:)(?= )`, 'i');
const TRAILING_DATE = new RegExp(` (?=[a-z0-9]{2}.{4})(${DATE_RANGE})$`, 'i');
const YEAR_CELL = /\t(All|\d{1,2}(?:(?:, |-)\d{1,2})*) (?=[A-Z])/;
const AMOUNT_CELL = / ?([£$€][\d,.]+)(?: (?=[A-Z\d])|$|(?=\t))/g;

/** Returns the width of `text`, in ems, in a typical proportional typeface. */
function estimateWidth(text: string): number {
  const countMatches = (pattern: RegExp) => text.match(pattern)?.length ?? 0;
  return (
    0.54 * text.length -
    0.27 * countMatches(/[ fijlrtI.,:;'’!|()/-]/g) +
    0.14 * countMatches(/[A-HJ-Z]/g) +
    0.24 * countMatches(/[mwMW@]/g)
  );
}

/**
 * The box of a recognized line grows in height with any slope or curl of the
 * paper. Resizes each line that has the body's character width, or a table
 * row's gaps, to the body's size.
 */
export function fitLineHeights(runs: TextRun[]): TextRun[] {
  const getEm = (run: TextRun) => run.width / estimateWidth(run.text);
  const isSolid = (run: TextRun) =>
    getEm(run) < MIN_CERTAIN_STRETCH * run.height;
  const solidLines = runs.filter(run => isLine(run.text) && isSolid(run));
  const bodySize = getTypicalValue(solidLines, getEm);
  return runs.map(run => {
    const isLarger =
      isSolid(run) && Math.min(getEm(run), run.height) > MIN_STRETCH * bodySize;
    const height = Math.min(getEm(run), isLarger ? run.height : bodySize);
    return bodySize > 0
      ? { ...run, y: run.y + (run.height - height) / 2, height }
      : run;
  });
}

function isLine(text: string): boolean {
  return text.length >= MIN_LINE_LENGTH && text.includes(' ');
}

/** Puts tabs between the likely cells of runs that span a whole table row. */
export function markMergedCells(runs: Segment[], bodySize: number): Segment[] {
  const getStretch = (run: Segment) =>
    getWidth(run) / (estimateWidth(run.text) * bodySize);
  const lines = runs.filter(
    run => isLine(run.text) && getHeight(run) < 1.05 * bodySize,
  );
  const stretches = new Map(lines.map(run => [run, getStretch(run)]));
  const typefaceWidth = Math.min(
    MAX_TYPEFACE_WIDTH,
    getTypicalValue(lines, run => stretches.get(run)!),
  );
  return runs.map(run => {
    const stretch = (stretches.get(run) ?? 0) / typefaceWidth;
    const hasGaps =
      stretch > MIN_STRETCH &&
      getWidth(run) * (1 - 1 / stretch) > MIN_GAP_EMS * bodySize;
    return hasGaps && /^(?:[A-Z\d£$€]|w\/)/.test(run.text)
      ? { ...run, text: insertTabs(run.text, stretch > MIN_CERTAIN_STRETCH) }
      : run;
  });
}

function insertTabs(text: string, isCertain: boolean): string {
  const cells = text
    .replace(LEADING_KEY, '$&\t')
    .replace(/\t (?=[a-z])/, ' ')
    .replace('\t ', '\t')
    .replace(YEAR_CELL, '\t$1\t')
    .replace(TRAILING_DATE, '\t$1')
    .replace(AMOUNT_CELL, '\t$1\t');
  return isCertain && !cells.includes('\t')
    ? text.replace(/ (?=[A-Z])/g, '\t')
    : cells;
}
