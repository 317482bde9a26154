import { continuesText } from '../structure/textShape';
import {
  getBounds,
  getHeight,
  getTypicalValue,
  groupIntoBands,
  type Segment,
} from './geometry';

/** The lines of each cell, by column. */
export type TableRow = Segment[][];

/** In ems. A gap this much wider than the line gap is cell padding. */
const MIN_PADDING = 0.18;

interface Band {
  cells: TableRow;
  /** Whether a wider gap than a line's separates it from the band above. */
  isSeparated: boolean;
}

/** Splits the lines of `columns` into rows, keeping wrapped cells whole. */
export function buildRows(columns: Segment[][], lineGap: number): TableRow[] {
  const bands = buildBands(columns, lineGap);
  const separatedCount = bands.filter(band => band.isSeparated).length;
  const unseparatedCount = bands.filter(
    (band, index) =>
      !band.isSeparated && startsRow(bands[index - 1]!.cells, band.cells),
  ).length;
  const hasPadding = separatedCount > unseparatedCount + 1;

  const rows: TableRow[] = [];
  bands.forEach(({ cells, isSeparated }, index) => {
    const row = rows.at(-1);
    const nextCells = bands[index + 1]?.cells;
    if (
      !row ||
      isSeparated ||
      repeatsKey(row, cells) ||
      (!hasPadding &&
        (startsRow(row, cells) || startsCenteredRow(row, cells, nextCells)))
    ) {
      rows.push(cells.map(cell => [...cell]));
    } else {
      cells.forEach((cell, columnIndex) => row[columnIndex]!.push(...cell));
    }
  });
  return rows;
}

function buildBands(columns: Segment[][], lineGap: number): Band[] {
  const columnIndexes = new Map(
    columns.flatMap((column, index) =>
      column.map(segment => [segment, index] as const),
    ),
  );
  const em = getTypicalValue(columns.flat(), getHeight);
  const groups = groupIntoBands(columns.flat(), 0.15 * em);
  const bounds = groups.map(getBounds);
  const gaps = bounds.map(
    ({ top }, index) => (top - (bounds[index - 1]?.bottom ?? -Infinity)) / em,
  );
  const minGap = Math.max(0.15, Math.min(lineGap, ...gaps));
  return groups.map((group, index) => ({
    cells: columns.map((_, columnIndex) =>
      group.filter(segment => columnIndexes.get(segment) === columnIndex),
    ),
    isSeparated: gaps[index]! > minGap + MIN_PADDING,
  }));
}

/** Returns, by column, whether `cells` starts new text, continues `row` or is empty. */
function compareCells(
  row: TableRow,
  cells: TableRow,
): ('new' | 'continued' | 'empty')[] {
  return cells.map(([line], columnIndex) => {
    const lineAbove = row[columnIndex]!.at(-1);
    if (!line) {
      return 'empty';
    }
    return lineAbove && continuesText(lineAbove.text, line.text)
      ? 'continued'
      : 'new';
  });
}

/** True if both start with a label such as "Cost:". */
function repeatsKey(row: TableRow, cells: TableRow): boolean {
  const keys = [row, cells].map(([firstCell]) => firstCell?.at(-1)?.text ?? '');
  return (
    cells.slice(1).some(cell => cell.length > 0) &&
    keys.every(key => key.endsWith(':'))
  );
}

function startsRow(row: TableRow, cells: TableRow): boolean {
  const states = compareCells(row, cells);
  const newCount = states.filter(state => state === 'new').length;
  const hasSecondKey = states[0] === 'new' && row[0]!.length > 0;
  return hasSecondKey
    ? newCount > 1 || !states.includes('continued')
    : newCount > 1 && !states.includes('continued');
}

/** True for the first line of a tall cell whose key is centred beside its second. */
function startsCenteredRow(
  row: TableRow,
  cells: TableRow,
  nextCells?: TableRow,
): boolean {
  if (
    !nextCells ||
    cells[0]!.length > 0 ||
    compareCells(row, cells).includes('continued')
  ) {
    return false;
  }
  const nextStates = compareCells(cells, nextCells);
  return nextStates[0] === 'new' && nextStates.includes('continued');
}
