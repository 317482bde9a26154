import { countCharacters, getFragmentText, type Fragment } from './fragments';
import {
  continuesText,
  MONTH_PATTERN,
  removeBullet,
  WEEKDAY_PATTERN,
} from './textShape';

export type Cell = Fragment[];

/** Above this, a cell of several paragraphs is a box of a page layout. */
const MAX_DATA_CELL_LENGTH = 300;
const MAX_HEADER_LENGTH = 30;

/** A first row whose cells all match one pattern titles independent columns. */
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

const SPLIT_DATE = new RegExp(
  `^(?:${WEEKDAY_PATTERN}|(?:${WEEKDAY_PATTERN},? )?\\d{1,2}(?:st|nd|rd|th)?|${MONTH_PATTERN})$`,
  'i',
);

/**
 * Returns a row fragment for each row of data. A table that only positions
 * boxes or columns of text on the page yields their content instead.
 */
export function flattenTable(rows: Cell[][]): Fragment[] {
  const [firstRow = [], ...otherRows] = rows;
  if (otherRows.length > 0 && hasColumnTitles(firstRow)) {
    return firstRow.flatMap((title, columnIndex): Fragment[] => [
      {
        type: 'text',
        text: joinCell(title),
        style: 'heading',
        hasSpaceBefore: true,
      },
      ...otherRows.flatMap(row =>
        columnIndex === firstRow.length - 1
          ? row.slice(columnIndex).flat()
          : row[columnIndex] ?? [],
      ),
    ]);
  }
  return rows.flatMap((row): Fragment[] =>
    isLayoutRow(row)
      ? row.flat()
      : [{ type: 'tableRow', cells: row.map(joinCell) }],
  );
}

function hasColumnTitles(row: Cell[]): boolean {
  return COLUMN_TITLES.some(
    ({ pattern, minColumnCount }) =>
      row.length >= minColumnCount &&
      row.every(
        cell =>
          countCharacters(cell) <= MAX_HEADER_LENGTH &&
          pattern.test(joinCell(cell)),
      ),
  );
}

function isLayoutRow([firstCell = [], ...otherCells]: Cell[]): boolean {
  const filledCells = [firstCell, ...otherCells].filter(
    cell => cell.length > 0,
  );
  return (
    otherCells.every(cell => cell.length === 0) ||
    filledCells.some(isTextBox) ||
    filledCells.every(hasOwnTitle)
  );
}

function isTextBox(cell: Cell): boolean {
  return (
    cell.some(fragment => fragment.type === 'tableRow') ||
    (cell.length > 1 && countCharacters(cell) > MAX_DATA_CELL_LENGTH)
  );
}

function hasOwnTitle(cell: Cell): boolean {
  const isTitle = (fragment: Fragment) =>
    fragment.type === 'text' &&
    (fragment.style === 'heading' || fragment.style === 'prominent');
  return isTitle(cell[0]!) && !cell.every(isTitle);
}

/** Separates a cell's lines with commas, unless the text runs on. */
function joinCell(cell: Cell): string {
  const lines = cell.map(fragment =>
    removeBullet(getFragmentText(fragment)).replace(/\t/g, ' '),
  );
  return lines
    .map((line, index) => {
      const next = cell[index + 1];
      const runsOn =
        !next ||
        /[.,;:!?]$/.test(line) ||
        SPLIT_DATE.test(line) ||
        continuesText(line, getFragmentText(next));
      return runsOn ? line : `${line},`;
    })
    .join(' ');
}
