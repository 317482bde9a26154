import {
  findTitleRows,
  hasIndependentColumns,
  isDiaryInColumns,
} from './columnTables';
import {
  countCharacters,
  createTextFragment,
  getFragmentText,
  type Fragment,
} from './fragments';
import { readMonthGrid } from './monthGrid';
import {
  continuesText,
  MONTH_PATTERN,
  removeBullet,
  WEEKDAY_PATTERN,
} from './textShape';

export type Cell = Fragment[];

/** Above this, a cell of several paragraphs is a box of a page layout. */
const MAX_DATA_CELL_LENGTH = 300;
const MAX_DATA_CELL_LINES = 30;

const SPLIT_DATE = new RegExp(
  `^(?:${WEEKDAY_PATTERN}|(?:${WEEKDAY_PATTERN},? )?\\d{1,2}(?:st|nd|rd|th)?|${MONTH_PATTERN})$`,
  'i',
);

/**
 * Returns a row fragment for each row of data. A table that only positions
 * boxes or columns of text on the page yields their content instead.
 */
export function flattenTable(rows: Cell[][]): Fragment[] {
  const texts = rows.map(row =>
    row.map(cell => (isTextBox(cell) ? '' : joinCell(cell))),
  );
  if (rows.every(isLayoutRow) || isDiaryInColumns(texts)) {
    return rows.flat(2);
  }
  if (hasIndependentColumns(texts)) {
    const titleIndexes = findTitleRows(texts);
    return titleIndexes.flatMap((titleIndex, index) =>
      readColumns(
        texts[titleIndex]!,
        rows.slice(titleIndex + 1, titleIndexes[index + 1]),
      ),
    );
  }
  return rows.flatMap((row, index): Fragment[] =>
    isLayoutRow(row)
      ? row.flat()
      : [{ type: 'tableRow', cells: texts[index]! }],
  );
}

function readColumns(titles: string[], rows: Cell[][]): Fragment[] {
  const columns = titles.map((_, index) => {
    const endIndex = index < titles.length - 1 ? index + 1 : undefined;
    return rows
      .flatMap(row => row.slice(index, endIndex))
      .flatMap(removeSpaceBeforeLine);
  });
  return (
    readMonthGrid(titles, columns) ??
    columns.flatMap((column, index) => [
      createTextFragment(titles[index]!, 'heading'),
      ...column,
    ])
  );
}

/** One-line cells under a title form a list. */
function removeSpaceBeforeLine(cell: Cell): Cell {
  return cell.length === 1 && cell[0]?.type === 'text'
    ? [{ ...cell[0], hasSpaceBefore: false }]
    : cell;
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
    cell.length > MAX_DATA_CELL_LINES ||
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
