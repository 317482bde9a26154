import { parseDate } from './parsers/parseDate';
import { parseLevels } from './parsers/parseLevels';
import { tokenizeText } from './tokenize';
import { CELL_SEPARATOR, collectTags, getToken } from './tokens';
import type { Token } from './types';

const MAX_HEADER_CELL_LENGTH = 40;
const MIN_AXIS_LENGTH = 3;
const MAX_CARD_ROW_COUNT = 6;
const BARE_LEVELS = /^[\dkr][\d\s,&/–-]*$/i;
const BARE_DECIMAL = /^\d+\.\d\d$/;

function joinCells(cells: (string | undefined)[]): string {
  return cells.filter(Boolean).join(` ${CELL_SEPARATOR} `);
}

/** Returns no tokens for a cell that is too long to be a header or a key. */
function tokenizeKey(cell: string): Token[] {
  return cell.length <= MAX_HEADER_CELL_LENGTH ? tokenizeText(cell) : [];
}

function isDateCell(cell: string): boolean {
  const tokens = tokenizeKey(cell);
  return parseDate(tokens, 0, false)?.endIndex === tokens.length;
}

function hasDate(cell: string): boolean {
  return tokenizeKey(cell).some(({ tags }) => tags.weekday || tags.month);
}

function isLevelCell(cell: string): boolean {
  const tokens = tokenizeKey(cell);
  return parseLevels(tokens, 0)?.endIndex === tokens.length;
}

export function isMonthName(cell: string): boolean {
  return (
    /^[a-z]{3,9}(?: \d{4})?$/i.test(cell) &&
    getToken(tokenizeText(cell), 0).tags.month === true
  );
}

/** Whether each column under `cells` is one day or one year group. */
function isAxisHeader(cells: string[]): boolean {
  const isAxis = (isKey: (cell: string) => boolean) =>
    cells.every((cell, column) => column === 0 || !cell || isKey(cell)) &&
    cells.filter(isKey).length >= MIN_AXIS_LENGTH;
  return (
    cells.length >= MIN_AXIS_LENGTH &&
    (isAxis(isDateCell) || isAxis(isLevelCell))
  );
}

/**
 * Returns an entry for each cell: its column header, its row label and its text.
 * A row that has lost its empty cells gets no column headers, which would be wrong.
 */
function flattenGrid([header = [], ...rows]: string[][]): string[] {
  const isAxisCell = (cell = '') => isDateCell(cell) || isLevelCell(cell);
  const lacksCorner =
    isAxisCell(header[0]) && rows.some(cells => cells.length > header.length);
  const axis = lacksCorner ? ['', ...header] : header;
  const labelCount = isAxisCell(axis[0]) ? 0 : 1;
  return rows.flatMap(cells => {
    const rowLabel = cells[labelCount - 1]?.slice(0, MAX_HEADER_CELL_LENGTH);
    const titles = cells.length === axis.length ? axis : [];
    return cells.flatMap((cell, column) =>
      cell && column >= labelCount
        ? joinCells([titles[column], rowLabel, cell])
        : [],
    );
  });
}

/** Whether each column is a card: a title with its own date below it. */
function isCardTable([titles = [], ...rows]: string[][]): boolean {
  return (
    rows.length < MAX_CARD_ROW_COUNT &&
    titles.length > 1 &&
    !titles.some(hasDate) &&
    rows.filter(cells => cells.every(hasDate)).length === 1
  );
}

/** Returns a function that writes a column's meaning into each of its cells. */
function createCellLabeler(headerCell: string): (cell: string) => string {
  const tags = collectTags(tokenizeKey(headerCell));
  const isRequest =
    tags.deadline ||
    tags.bringVerb ||
    tags.wearVerb ||
    tags.kitListLabel ||
    tags.need ||
    /\bby$/i.test(headerCell);
  const namesDates =
    (tags.noun && !tags.periodNoun) ||
    tags.closureName ||
    tags.termStart ||
    tags.termEnd;
  return cell => {
    if (tags.levelPrefix && BARE_LEVELS.test(cell)) {
      return `${headerCell.split(/[ (]/)[0]} ${cell}`;
    }
    if (
      tags.instalmentNoun &&
      getToken(tokenizeKey(cell), 0).tags.ordinalName &&
      !cell.includes(' ')
    ) {
      return `${cell} ${headerCell.toLowerCase()}`;
    }
    if (BARE_DECIMAL.test(cell)) {
      return (/[£€$]/.exec(headerCell)?.[0] ?? '') + cell;
    }
    return /\w/.test(cell) &&
      (isRequest || (namesDates && hasDate(cell) && isDateCell(cell)))
      ? `${headerCell}: ${cell}`
      : cell;
  };
}

/** Returns an entry for each row. A date or month in the first column spans empty cells. */
function flattenRows(rows: string[][]): string[] {
  const [first = []] = rows;
  const hasHeader =
    rows.length > 1 &&
    first.every(
      cell =>
        cell.length <= MAX_HEADER_CELL_LENGTH &&
        !/[\d:]/.test(cell) &&
        !hasDate(cell),
    );
  const labelers = hasHeader ? first.map(createCellLabeler) : [];
  let spanningCell = '';
  return rows.slice(hasHeader && isLabelRow(first) ? 1 : 0).flatMap(cells => {
    const [key = '', ...rest] = cells.map(
      (cell, column) => labelers[column]?.(cell) ?? cell,
    );
    spanningCell = key || (hasDate(spanningCell) ? spanningCell : '');
    return isMonthName(spanningCell)
      ? [spanningCell, joinCells(rest)]
      : joinCells([spanningCell, ...rest]);
  });
}

function isLabelRow(cells: string[]): boolean {
  return cells.some(cell =>
    tokenizeKey(cell).every(
      ({ tags }) =>
        tags.detailLabel ||
        tags.subjectLabel ||
        tags.levelPrefix ||
        tags.classWord ||
        tags.functionWord,
    ),
  );
}

/** Rewrites a table as entries that can each be read alone. */
export function flattenTable(rows: string[][]): string[] {
  const [first = []] = rows;
  if (isAxisHeader(first)) {
    return flattenGrid(rows);
  }
  return isCardTable(rows)
    ? first.map((_, column) => joinCells(rows.map(cells => cells[column])))
    : flattenRows(rows);
}
