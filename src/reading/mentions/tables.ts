import { parseDate } from './parseDate';
import { parseLevels } from './parseLevels';
import { tokenize } from './tokenize';
import { CELL_SEPARATOR, collectTags, getToken } from './tokens';

const MAX_HEADER_CELL_LENGTH = 40;
const BARE_LEVELS = /^[\dkr][\d\s,&/–-]*$/i;
const BARE_DECIMAL = /^\d+\.\d\d$/;

function joinCells(cells: (string | undefined)[]): string {
  return cells.filter(Boolean).join(` ${CELL_SEPARATOR} `);
}

function isDateCell(cell: string): boolean {
  const tokens = tokenize(cell);
  return parseDate(tokens, 0, false)?.endIndex === tokens.length;
}

function isLevelCell(cell: string): boolean {
  const tokens = tokenize(cell);
  return parseLevels(tokens, 0)?.endIndex === tokens.length;
}

function isMonthCell(cell: string): boolean {
  return (
    cell.length <= MAX_HEADER_CELL_LENGTH &&
    getToken(tokenize(cell), 0).tags.month === true
  );
}

/** Whether each column of the table under `cells` is one day or one year group. */
function isAxisHeader(cells: string[]): boolean {
  const columns = cells.slice(1).filter(Boolean);
  const isAxis = (isKey: (cell: string) => boolean) =>
    columns.every(isKey) &&
    columns.length + (isKey(cells[0] ?? '') ? 1 : 0) >= 3;
  return cells.length >= 3 && (isAxis(isDateCell) || isAxis(isLevelCell));
}

/** Returns a function that writes a column's meaning into each of its cells. */
function createCellLabeller(headerCell: string): (cell: string) => string {
  const tags = collectTags(tokenize(headerCell));
  const currencySymbol = /[£€$]/.exec(headerCell)?.[0];
  return cell => {
    if (tags.levelPrefix && BARE_LEVELS.test(cell)) {
      return `${headerCell.split(/[ (]/)[0]} ${cell}`;
    }
    if (currencySymbol && BARE_DECIMAL.test(cell)) {
      return currencySymbol + cell;
    }
    const isRequest =
      tags.deadline ||
      tags.bringVerb ||
      tags.wearVerb ||
      tags.kitListLabel ||
      tags.need ||
      /\bby$/i.test(headerCell);
    const isLesson = tags.routineNoun || tags.sportLessonNoun || tags.workNoun;
    return /\w/.test(cell) &&
      (isRequest || (isLesson && getToken(tokenize(cell), 0).tags.weekday))
      ? `${headerCell}: ${cell}`
      : cell;
  };
}

/**
 * Rewrites a table as entries that can each be read alone: one for each row,
 * or one for each cell if the columns are days or year groups.
 */
export function flattenTable(rows: string[][]): string[] {
  const entries: string[] = [];
  let axis: string[] | null = null;
  let hasRowLabels = false;
  let labellers: ((cell: string) => string)[] = [];
  let spanningCell = '';
  rows.forEach((cells, rowIndex) => {
    const [firstCell = ''] = cells;
    const mayBeHeader = cells.every(
      cell => cell.length <= MAX_HEADER_CELL_LENGTH,
    );
    if (mayBeHeader && isAxisHeader(cells)) {
      axis = cells;
      hasRowLabels = !isDateCell(firstCell) && !isLevelCell(firstCell);
    } else if (axis) {
      const rowLabel = hasRowLabels
        ? firstCell.slice(0, MAX_HEADER_CELL_LENGTH)
        : '';
      cells.forEach((cell, column) => {
        if (cell && (column > 0 || !hasRowLabels)) {
          entries.push(joinCells([axis?.[column], rowLabel, cell]));
        }
      });
    } else if (
      rowIndex === 0 &&
      rows.length > 1 &&
      mayBeHeader &&
      !cells.some(cell => /\d/.test(cell) || isDateCell(cell))
    ) {
      labellers = cells.map(createCellLabeller);
    } else {
      const labelled = cells.map(
        (cell, column) => labellers[column]?.(cell) ?? cell,
      );
      if (firstCell) {
        spanningCell = firstCell.slice(0, MAX_HEADER_CELL_LENGTH);
      } else if (isMonthCell(spanningCell) || isDateCell(spanningCell)) {
        labelled[0] = spanningCell;
      }
      // A month in its own cell becomes a heading over the row.
      const hasMonthColumn =
        !/\d/.test(labelled[0] ?? '') &&
        isMonthCell(labelled[0] ?? '') &&
        !labelled[0]?.includes(' ');
      if (hasMonthColumn) {
        entries.push(labelled.shift()!);
      }
      entries.push(joinCells(labelled));
    }
  });
  return entries;
}
