import {
  startsInLowerCase,
  startsWithBullet,
  startsWithDate,
} from '../structure/textShape';
import {
  areAligned,
  containsCenter,
  doBoxesIntersect,
  getBounds,
  getCenterY,
  getHeight,
  getHorizontalOverlap,
  groupIntoColumns,
  type Box,
  type Segment,
} from './geometry';
import { findRightNeighbors, getLineGap } from './neighbors';
import type { ProseLines } from './proseLines';
import { buildRows, type TableRow } from './tableRows';

/** In ems. */
const MAX_ROW_GAP = 3.5;
const COLUMN_TOLERANCE = 1.4;
const ROW_TOLERANCE = 0.35;

/** One cell of a table row is a short key, such as a date. Prose has none. */
const MAX_KEY_LINES = 3;
const MAX_KEY_LENGTH = 60;

const MIN_KEYED_ROW_SHARE = 0.6;
const MIN_DATED_ROW_SHARE = 0.75;
const MAX_CUT_ROW_SHARE = 0.3;

type ColumnPair = [left: Segment[], right: Segment[]];

/**
 * Returns the rows of each table. Two neighboring columns belong to a table
 * where their cells line up row after row, which columns of prose do not.
 * `segments` is sorted by `top`.
 */
export function findTables(
  segments: Segment[],
  lineGap: number,
  proseLines: ProseLines,
): TableRow[][] {
  const rightNeighbors = findRightNeighbors(segments);
  const visited = new Map<Segment, Set<Segment>>();
  let tables: Box[] = [];
  for (const left of segments) {
    const right = rightNeighbors.get(left);
    if (!right || visited.get(left)?.has(right)) {
      continue;
    }
    const pair = growColumnPair(segments, left, right, lineGap);
    const rightColumn = new Set(pair[1]);
    pair[0].forEach(segment => visited.set(segment, rightColumn));
    for (const rows of findAlignedRanges(
      buildRows(pair, lineGap, proseLines),
    )) {
      if (isDiary(rows) || !cutsProse(rows, proseLines)) {
        tables = mergeBounds(tables, getBounds(rows.flat(2)));
      }
    }
  }
  return tables.map(table => {
    const members = segments.filter(segment => containsCenter(table, segment));
    return buildRows(groupIntoColumns(members), lineGap, proseLines);
  });
}

/** Follows two columns down the page until text spans them or breaks their alignment. */
function growColumnPair(
  segments: Segment[],
  left: Segment,
  right: Segment,
  lineGap: number,
): ColumnPair {
  const em = getHeight(left);
  const pair: ColumnPair = [
    findCellStart(segments, left, right, lineGap),
    findCellStart(segments, right, left, lineGap),
  ];
  const bounds = pair.map(getBounds) as [Box, Box];
  const startIndex = Math.min(segments.indexOf(left), segments.indexOf(right));
  for (const segment of segments.slice(startIndex)) {
    if (
      segment.top - Math.max(bounds[0].bottom, bounds[1].bottom) >
      MAX_ROW_GAP * em
    ) {
      break;
    }
    const isInLeft = getHorizontalOverlap(segment, bounds[0]) > 0;
    const isInRight = getHorizontalOverlap(segment, bounds[1]) > 0;
    if (segment === left || segment === right || (!isInLeft && !isInRight)) {
      continue;
    }
    const side = isInLeft ? 0 : 1;
    if (
      (isInLeft && isInRight) ||
      !pair[side].some(member =>
        areAligned(member, segment, COLUMN_TOLERANCE * em),
      )
    ) {
      break;
    }
    pair[side].push(segment);
    bounds[side] = getBounds([bounds[side], segment]);
  }
  return pair;
}

/** Returns `line`, preceded by the line above and any that wrap into that. */
function findCellStart(
  segments: Segment[],
  line: Segment,
  neighbor: Segment,
  lineGap: number,
): Segment[] {
  const lines = [line];
  for (const segment of segments.slice(0, segments.indexOf(line)).reverse()) {
    const firstLine = lines[0]!;
    if (getHorizontalOverlap(segment, line) <= 0) {
      continue;
    }
    if (
      getHorizontalOverlap(segment, neighbor) > 0 ||
      getLineGap(segment, firstLine) > lineGap + ROW_TOLERANCE ||
      (lines.length > 1 && !startsInLowerCase(firstLine.text))
    ) {
      break;
    }
    lines.unshift(segment);
  }
  return lines;
}

/** Rows with one empty cell, such as month titles, neither extend nor end a range. */
function findAlignedRanges(rows: TableRow[]): TableRow[][] {
  const fullRows = rows.filter(row => row.every(cell => cell.length > 0));
  const ranges: TableRow[][] = [[]];
  for (const row of fullRows) {
    if (areCellsLevel(row)) {
      ranges.at(-1)!.push(row);
    } else {
      ranges.push([]);
    }
  }
  const minKeyCount = ranges.length === 1 ? 2 : 3;
  return ranges.filter(range => {
    if (range.length === 1) {
      return ranges.length === 1 && isCenteredRow(range[0]!);
    }
    const keyCount = range.filter(row => row.some(isKeyCell)).length;
    return (
      keyCount >= minKeyCount && keyCount > MIN_KEYED_ROW_SHARE * range.length
    );
  });
}

/** A row with no others beside it is known by one line centered beside a wrapped cell. */
function isCenteredRow(row: TableRow): boolean {
  const [left, right] = row.map(getBounds) as [Box, Box];
  return (
    row.filter(cell => cell.length === 1).length === 1 &&
    row.some(isKeyCell) &&
    row.flat().every(line => line.text.length > 2) &&
    Math.abs(getCenterY(left) - getCenterY(right)) <
      (ROW_TOLERANCE * getHeight(row[0]![0]!)) / 2
  );
}

function areCellsLevel(row: TableRow): boolean {
  const [left, right] = row.map(getBounds) as [Box, Box];
  const firstLines = row.map(cell => cell[0]!);
  // Recognized boxes are less exact, and single lines cannot be prose.
  const slack = row.every(cell => cell.length === 1) ? 2 : 1;
  const tolerance = slack * ROW_TOLERANCE * getHeight(firstLines[0]!);
  return (
    !firstLines.every(line => startsWithBullet(line.text)) &&
    (Math.abs(left.top - right.top) <= tolerance ||
      Math.abs(getCenterY(left) - getCenterY(right)) <= tolerance)
  );
}

function isDiary(rows: TableRow[]): boolean {
  const datedRows = rows.filter(
    ([key]) => isKeyCell(key!) && startsWithDate(key![0]!.text),
  );
  return (
    datedRows.length > 2 &&
    datedRows.length >= MIN_DATED_ROW_SHARE * rows.length
  );
}

/** True if the rows split paragraphs, as when a side box lines up with prose by chance. */
function cutsProse(rows: TableRow[], proseLines: ProseLines): boolean {
  const isPartOfParagraph = (cell: Segment[]) =>
    [cell[0]!, cell.at(-1)!].some(line =>
      proseLines.get(line)?.some(other => !cell.includes(other)),
    );
  return (
    rows.filter(row => row.some(isPartOfParagraph)).length >
    MAX_CUT_ROW_SHARE * rows.length
  );
}

function isKeyCell(lines: Segment[]): boolean {
  return (
    lines.length <= MAX_KEY_LINES &&
    !startsInLowerCase(lines[0]!.text) &&
    lines.reduce((length, line) => length + line.text.length, 0) <=
      MAX_KEY_LENGTH
  );
}

/** Adds `bounds` to `tables`, uniting it with those that share a column with it. */
function mergeBounds(tables: Box[], bounds: Box): Box[] {
  const touching = tables.filter(table => doBoxesIntersect(table, bounds));
  return touching.length === 0
    ? [...tables, bounds]
    : mergeBounds(
        tables.filter(table => !touching.includes(table)),
        getBounds([bounds, ...touching]),
      );
}
