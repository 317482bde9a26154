import {
  MONTH_PATTERN,
  startsWithDate,
  WEEKDAY_PATTERN,
} from '../structure/textShape';
import {
  getBounds,
  getHeight,
  getTypicalValue,
  groupIntoBands,
  sortByTop,
  type Segment,
} from './geometry';
import { continuesLine, type ProseLines } from './proseLines';

/** The lines of each cell, by column. */
export type TableRow = Segment[][];

/** In ems. A gap this much wider than the line gap is cell padding. */
const MIN_PADDING = 0.18;
const MIN_LINE_GAP = 0.15;

const WEEKDAY_THEN_DATE = new RegExp(
  `^${WEEKDAY_PATTERN},?\\n(?:\\d|${MONTH_PATTERN}\\.? \\d)`,
  'i',
);
const DAY_THEN_MONTH = new RegExp(
  `\\d(?:st|nd|rd|th)?\\n${MONTH_PATTERN}(?: \\d{4})?$`,
  'i',
);
const MONTH = new RegExp(`\\b${MONTH_PATTERN}`, 'i');

/** Where fewer of a column's lines name a month, a month alone is a title. */
const MIN_INLINE_MONTH_SHARE = 0.4;

/** The lines that lie side by side across the table. */
interface Band {
  cells: TableRow;
  /** By column, how the cell relates to the line above it. */
  states: ('new' | 'continued' | 'empty')[];
  /** Whether a wider gap than a line's separates it from the band above. */
  isSeparated: boolean;
}

/** Splits the lines of `columns` into rows, keeping wrapped cells whole. */
export function buildRows(
  columns: Segment[][],
  lineGap: number,
  proseLines: ProseLines,
): TableRow[] {
  const bands = buildBands(columns, lineGap, proseLines);
  const separatedCount = bands.filter(band => band.isSeparated).length;
  const unseparatedCount = bands.filter(
    (band, index) =>
      !band.isSeparated && startsRow(band, bands[index - 1]!.cells),
  ).length;
  const hasPadding = separatedCount > unseparatedCount + 1;

  const rows: TableRow[] = [];
  bands.forEach((band, index) => {
    const row = rows.at(-1);
    if (
      !row ||
      band.isSeparated ||
      repeatsKey(band, row, key => key.endsWith(':')) ||
      repeatsDatedEntry(band, row) ||
      (index === 1 && followsHeader(band, row)) ||
      (!hasPadding &&
        !isCenteredKey(bands, index) &&
        (startsRow(band, row) || startsCenteredRow(band, bands[index + 1])))
    ) {
      rows.push(band.cells.map(cell => [...cell]));
    } else {
      band.cells.forEach((cell, columnIndex) =>
        row[columnIndex]!.push(...cell),
      );
    }
  });
  return rows;
}

function buildBands(
  columns: Segment[][],
  lineGap: number,
  proseLines: ProseLines,
): Band[] {
  const columnSets = columns.map(column => new Set(column));
  const continuations = new Set(
    columns.flatMap(column => findContinuations(column, proseLines)),
  );
  const em = getTypicalValue(columns.flat(), getHeight);
  const groups = groupIntoBands(columns.flat(), MIN_LINE_GAP * em);
  const bounds = groups.map(getBounds);
  const gaps = bounds.map(
    ({ top }, index) => (top - (bounds[index - 1]?.bottom ?? -Infinity)) / em,
  );
  const minGap = Math.max(MIN_LINE_GAP, Math.min(lineGap, ...gaps));
  return groups.map((group, index) => {
    const cells = columnSets.map(column =>
      group.filter(segment => column.has(segment)),
    );
    return {
      cells,
      states: cells.map(([line]) => {
        if (!line) {
          return 'empty';
        }
        return continuations.has(line) ? 'continued' : 'new';
      }),
      isSeparated: index === 0 || gaps[index]! > minGap + MIN_PADDING,
    };
  });
}

/** Returns the lines of `column` that carry on the sentence or date above them. */
function findContinuations(
  column: Segment[],
  proseLines: ProseLines,
): Segment[] {
  const lines = sortByTop(column);
  const hasInlineMonths =
    lines.filter(line => MONTH.test(line.text)).length >=
    MIN_INLINE_MONTH_SHARE * lines.length;
  return lines.slice(1).filter((line, index) => {
    const upper = lines[index]!;
    const text = `${upper.text}\n${line.text}`;
    return (
      continuesLine(upper, line, proseLines) ||
      WEEKDAY_THEN_DATE.test(text) ||
      (hasInlineMonths && DAY_THEN_MONTH.test(text))
    );
  });
}

/** True if the first cells of `band` and `row` both satisfy `isKey`. */
function repeatsKey(
  band: Band,
  row: TableRow,
  isKey: (text: string) => boolean,
): boolean {
  return (
    band.states[0] === 'new' &&
    [row, band.cells].every(([firstCell]) => isKey(firstCell?.[0]?.text ?? ''))
  );
}

/** True if every cell of `band` is new, and one has a date as the row's does. */
function repeatsDatedEntry({ cells, states }: Band, row: TableRow): boolean {
  return (
    states.every(state => state === 'new') &&
    cells.some((cell, index) =>
      [cell, row[index]!].every(lines => MONTH.test(lines[0]?.text ?? '')),
    )
  );
}

/** True if `band` has figures in two columns whose cells in `row` have none. */
function followsHeader({ cells, states }: Band, row: TableRow): boolean {
  const hasFigure = (cell: Segment[]) =>
    cell.some(({ text }) => /\d/.test(text));
  return (
    states[0] === 'new' &&
    !row.some(hasFigure) &&
    cells.filter(hasFigure).length > 1
  );
}

function startsRow(band: Band, row: TableRow): boolean {
  const { states } = band;
  const newCount = states.filter(state => state === 'new').length;
  const hasSecondKey = states[0] === 'new' && row[0]!.length > 0;
  return hasSecondKey
    ? newCount > 1 ||
        !states.includes('continued') ||
        repeatsKey(band, row, startsWithDate)
    : newCount > 1 && !states.includes('continued');
}

/** True for the first line of a tall cell whose key is centered beside its second. */
function startsCenteredRow(
  { states }: Band,
  nextBand: Band | undefined,
): boolean {
  return (
    states[0] === 'empty' &&
    !states.includes('continued') &&
    nextBand?.states[0] === 'new' &&
    nextBand.states.includes('continued')
  );
}

/** True for the only key of a three-line table, beside its middle line. */
function isCenteredKey(bands: Band[], index: number): boolean {
  return (
    bands.length === 3 &&
    index === 1 &&
    bands.every(
      (band, other) => (band.states[0] !== 'empty') === (other === index),
    )
  );
}
