import { createTextFragment, type Fragment } from '../structure/fragments';
import { flattenTable } from '../structure/tables';
import { endsSentence } from '../structure/textShape';
import { joinWrappedLines } from '../structure/wraps';
import { findMonthGridColumns } from './calendarGrids';
import { findTables } from './findTables';
import {
  doBoxesIntersect,
  getBounds,
  getCenterX,
  getHeight,
  getTypicalValue,
  groupIntoBands,
  sortByLeft,
  type Box,
  type Segment,
  type SegmentPage,
} from './geometry';
import { joinJustifiedWords, joinTabbedText } from './joinSplitLines';
import { markMergedCells } from './mergedCells';
import { measureLineGap } from './neighbors';
import { splitParagraphs } from './paragraphs';
import { findProseLines } from './proseLines';
import { sortInReadingOrder } from './readingOrder';
import { repairRecognition } from './repairRecognition';
import { buildStacks } from './stacks';
import type { TableRow } from './tableRows';

/** A table, or lines of text with no paragraph spacing between them. */
export interface Region extends Box {
  fragments: Fragment[];
}

const MIN_PROMINENT_SIZE_RATIO = 1.08;
const MAX_TITLE_LENGTH = 50;

/** Parts of the analysis are quadratic. A dense timetable has about 300 segments. */
const MAX_ANALYZED_SEGMENTS = 600;

/** Returns the regions of `page` in reading order. */
export function findRegions(page: SegmentPage, bodySize: number): Region[] {
  if (page.segments.length > MAX_ANALYZED_SEGMENTS) {
    return groupIntoBands(page.segments).map(toRowRegion);
  }
  const gridColumns = findMonthGridColumns(page.segments);
  const segments = joinJustifiedWords(
    markMergedCells(excludeSegments(page.segments, gridColumns.flat())),
  );
  const lineGap = measureLineGap(segments);
  const proseLines = findProseLines(segments, lineGap);
  const tables = findTables(segments, lineGap, proseLines);
  if (gridColumns.length > 0) {
    tables.push([
      gridColumns.map(column => column.slice(0, 1)),
      gridColumns.map(column => column.slice(1)),
    ]);
  }
  const lines = joinTabbedText(
    excludeSegments(segments, tables.flat(3)),
    proseLines,
  );

  const tableRegions = tables.map(rows => toTableRegion(rows, bodySize));
  // Equal margins show how long a line could be on a page of short lines.
  const content = getBounds(segments);
  const pageBoxes = [
    ...lines,
    ...tableRegions,
    { ...content, right: page.width - content.left },
  ];
  const textRegions = buildStacks(lines, lineGap).map(stack => ({
    ...getBounds(stack),
    fragments: readStack(stack, pageBoxes, bodySize),
  }));
  const regions = [...tableRegions, ...textRegions];
  return sortInReadingOrder(
    regions.map(region => clipAtSideBoxes(region, regions)),
    isTitleOrTable,
  );
}

function excludeSegments(segments: Segment[], excluded: Segment[]): Segment[] {
  const excludedSet = new Set(excluded);
  return segments.filter(segment => !excludedSet.has(segment));
}

function toRowRegion(band: Segment[]): Region {
  const cells = sortByLeft(band).map(segment => segment.text);
  return { ...getBounds(band), fragments: [{ type: 'tableRow', cells }] };
}

function toTableRegion(rows: TableRow[], bodySize: number): Region {
  const columns = rows[0]!.map((_, index) => rows.flatMap(row => row[index]!));
  const cells = rows.map(row =>
    row.map((lines, index) => readStack(lines, columns[index]!, bodySize)),
  );
  return { ...getBounds(columns.flat()), fragments: flattenTable(cells) };
}

function readStack(
  stack: Segment[],
  pageBoxes: Box[],
  bodySize: number,
): Fragment[] {
  return splitParagraphs(stack, pageBoxes).map((lines, index) => {
    const isProminent =
      getTypicalValue(lines, getHeight) >= MIN_PROMINENT_SIZE_RATIO * bodySize;
    return createTextFragment(
      repairRecognition(joinWrappedLines(lines.map(line => line.text))),
      isProminent ? 'prominent' : 'plain',
      index === 0,
    );
  });
}

/** Narrows text that flows round a box on its right, so that a gutter shows. */
function clipAtSideBoxes(region: Region, regions: Region[]): Region {
  const sideBoxEdges = regions
    .filter(
      other =>
        other.left > getCenterX(region) && doBoxesIntersect(region, other),
    )
    .map(other => other.left);
  return { ...region, right: Math.min(region.right, ...sideBoxEdges) };
}

function isTitleOrTable({ fragments }: Region): boolean {
  return fragments.every(
    fragment =>
      fragment.type === 'tableRow' ||
      (fragment.text.length < MAX_TITLE_LENGTH && !endsSentence(fragment.text)),
  );
}
