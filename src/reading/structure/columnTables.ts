import {
  endsSentence,
  MONTH_PATTERN,
  startsWithDate,
  WEEKDAY_PATTERN,
} from './textShape';

const MAX_TITLE_LENGTH = 30;
const MAX_CARD_ROWS = 5;

/** A row whose cells all match one pattern titles independent columns. */
const COLUMN_TITLES = [
  { pattern: new RegExp(`^${WEEKDAY_PATTERN}`, 'i'), minColumnCount: 3 },
  {
    pattern: new RegExp(`^${MONTH_PATTERN}( \\d{4})?$`, 'i'),
    minColumnCount: 2,
  },
  {
    pattern: /^(autumn|fall|winter|spring|summer) term|^term \d/i,
    minColumnCount: 2,
  },
  {
    pattern:
      /^(?:(?:years?|yr|y|p|ks|grades?) ?\d|\d\w\w (?:grade|class)|reception|nursery|kindergarten)/i,
    minColumnCount: 2,
  },
];

const DATE = new RegExp(
  `\\b${MONTH_PATTERN}\\.? \\d|\\d(?:st|nd|rd|th)? ${MONTH_PATTERN}`,
  'i',
);

function findTitleKind(cells: string[]) {
  return COLUMN_TITLES.find(
    ({ pattern, minColumnCount }) =>
      cells.length >= minColumnCount &&
      cells.every(
        cell => cell.length <= MAX_TITLE_LENGTH && pattern.test(cell),
      ),
  );
}

/** True if each column is a list or a card of its own, and rows mean nothing. */
export function hasIndependentColumns([
  titles = [],
  ...rows
]: string[][]): boolean {
  if (rows.length === 0 || titles.length < 2 || titles.includes('')) {
    return false;
  }
  const datedRows = rows.filter(row => row.some(cell => DATE.test(cell)));
  const areDatedCards =
    titles.length > 2 &&
    rows.length < MAX_CARD_ROWS &&
    datedRows.length === 1 &&
    datedRows[0]!.every(cell => DATE.test(cell));
  const areTitledParagraphs = rows.length === 1 && rows[0]!.every(endsSentence);
  return (
    findTitleKind(titles) !== undefined || areDatedCards || areTitledParagraphs
  );
}

/** Returns the index of the first row, and of each later row with titles like its. */
export function findTitleRows(rows: string[][]): number[] {
  const titleKind = findTitleKind(rows[0] ?? []);
  return rows.flatMap((row, index) =>
    index === 0 || (titleKind && findTitleKind(row) === titleKind) ? index : [],
  );
}

/** True for a diary set in columns, where each cell has its own date and event. */
export function isDiaryInColumns(rows: string[][]): boolean {
  return rows.flat().every(cell => {
    const event = cell
      .split(/ [-–] |: /)
      .slice(1)
      .at(-1);
    return (
      !cell ||
      (startsWithDate(cell) && event !== undefined && !startsWithDate(event))
    );
  });
}
