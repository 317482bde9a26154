import {
  continuesText,
  hasFormField,
  MONTH_PATTERN,
  startsInLowerCase,
  WEEKDAY_PATTERN,
} from '../structure/textShape';
import {
  getHeight,
  getTypicalValue,
  getVerticalOverlap,
  type Segment,
} from './geometry';
import { createStretchMeasure, isBodyLine } from './lineMetrics';

/** How much wider than its text a line must be to hold the gaps between cells. */
const MIN_STRETCH = 1.15;
const MIN_CERTAIN_STRETCH = 1.3;

/** Of all stretched lines to those that could be rows. */
const MAX_PROSE_RATIO = 1.25;

/** In ems. */
const MAX_ROW_DISTANCE = 8;
const MARGIN_TOLERANCE = 0.2;

const DAY = '\\d{1,2}(?:st|nd|rd|th)?\\b';
const DATE =
  `(?:w/[bc] |${WEEKDAY_PATTERN}[.,]{0,2} )?` +
  `(?:\\d{1,2}(?:[/.]\\d{1,4}){1,2}\\b|${MONTH_PATTERN}\\.? ${DAY}|${DAY}(?: ${MONTH_PATTERN}(?: \\d{4})?)?)`;
const DATE_RANGE = `${DATE}(?: ?(?:[-–&]|to) ?${DATE})?`;
const LEADING_KEY = new RegExp(
  `^(${DATE_RANGE}|[^:]{1,20}:) (?!${MONTH_PATTERN}|class$|grade$|\\d{4})`,
  'i',
);
const TRAILING_DATE = new RegExp(
  `(^|[ \\t])(?=.{6})(${DATE_RANGE})(?=\\t[£$€]|$)`,
  'i',
);
const YEAR_CELL = /\t(All|\d{1,2}(?:(?:, |-)\d{1,2})*) (?=[A-Za-z])/;
const AMOUNT_CELL = / ([£$€][\d,.]+)(?: (?=[A-Z\d])|$|(?=\t))/g;

/**
 * PDFKit may return a whole table row as one run. Such a line is wider than its
 * text explains; this puts tabs between its likely cells.
 */
export function markMergedCells(segments: Segment[]): Segment[] {
  const bodySize = getTypicalValue(segments, getHeight);
  const getStretch = createStretchMeasure(segments, bodySize);
  const bodyLines = segments.filter(
    line => isBodyLine(line, bodySize) && !hasFormField(line.text),
  );
  const candidates = bodyLines.filter(line => !startsInLowerCase(line.text));
  const stretchedLines = candidates.filter(
    line => getStretch(line) > MIN_STRETCH,
  );
  const isInTable = (line: Segment) =>
    stretchedLines.some(
      other =>
        other !== line &&
        Math.abs(other.left - line.left) < MARGIN_TOLERANCE * bodySize &&
        getVerticalOverlap(other, line) > -MAX_ROW_DISTANCE * bodySize,
    );
  // Justified and monospaced prose is stretched too, but has lower-case starts.
  const hasStretchedProse =
    bodyLines.filter(line => getStretch(line) > MIN_STRETCH).length >
    MAX_PROSE_RATIO * stretchedLines.length;
  const rows = new Set(hasStretchedProse ? [] : candidates.filter(isInTable));
  return segments.map(line =>
    rows.has(line)
      ? { ...line, text: joinCells(splitCells(line.text, getStretch(line))) }
      : line,
  );
}

function splitCells(text: string, stretch: number): string[] {
  let marked = text.replace(LEADING_KEY, '$1\t').replace(YEAR_CELL, '\t$1\t');
  if (stretch > MIN_STRETCH) {
    marked = marked
      .replace(AMOUNT_CELL, '\t$1\t')
      .replace(TRAILING_DATE, '\t$2');
  }
  return stretch > MIN_CERTAIN_STRETCH && marked === text
    ? text.split(/ (?=[A-Z]|\d+[.:]\d)/)
    : marked.split('\t').filter(Boolean);
}

/** Keeps a space where the wording runs on, since no cell ends there. */
function joinCells(cells: string[]): string {
  return cells.reduce(
    (line, cell) => `${line}${continuesText(line, cell) ? ' ' : '\t'}${cell}`,
  );
}
