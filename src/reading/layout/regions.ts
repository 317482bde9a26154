import { createTextFragment, type Fragment } from '../structure/fragments';
import { flattenTable } from '../structure/tables';
import { countWords, endsSentence } from '../structure/textShape';
import { joinWrappedLines } from '../structure/wraps';
import { findTables, type ProseLines } from './findTables';
import {
  doBoxesIntersect,
  getBounds,
  getCenterX,
  getCenterY,
  getHeight,
  getTypicalValue,
  groupIntoColumns,
  type Box,
  type Segment,
  type SegmentPage,
} from './geometry';
import { joinSplitLines } from './joinSplitLines';
import { measureLineGap } from './neighbors';
import { splitParagraphs } from './paragraphs';
import { sortInReadingOrder } from './readingOrder';
import { repairRecognition } from './repairRecognition';
import { buildStacks } from './stacks';
import { buildRows } from './tableRows';

/** A table, or lines of text with no paragraph spacing between them. */
export interface Region extends Box {
  fragments: Fragment[];
}

const MIN_PROMINENT_SIZE_RATIO = 1.08;
const MIN_PROSE_LINE_WORDS = 5;

/** Parts of the analysis are quadratic. A year's calendar has about 600 segments. */
const MAX_ANALYZED_SEGMENTS = 1000;

/** Returns the regions of one page in reading order.  */
export function findRegions(
  { segments, width }: SegmentPage,
  bodySize: number,
): Region[] {
  if (segments.length > MAX_ANALYZED_SEGMENTS) {
    return segments.map(segment => ({
      ...segment,
      fragments: [createTextFragment(segment.text)],
    }));
  }
  const lineGap = measureLineGap(segments);
  const proseLines = findProseLines(segments, lineGap);
  const tables = findTables(segments, lineGap, proseLines);
  const lines = joinSplitLines(
    segments.filter(
      segment => !tables.some(table => containsCenter(table, segment)),
    ),
    proseLines,
  );
  // Equal margins show how long a line could be on a page of short lines.
  const content = getBounds(segments);
  const pageBoxes = [
    ...lines,
    ...tables,
    { ...content, right: width - content.left },
  ];

  const tableRegions = tables.map(table => ({
    ...table,
    fragments: readTable(
      segments.filter(segment => containsCenter(table, segment)),
      lineGap,
      bodySize,
    ),
  }));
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

function findProseLines(segments: Segment[], lineGap: number): ProseLines {
  return new Map(
    buildStacks(segments, lineGap)
      .flatMap(stack => splitParagraphs(stack, segments))
      .filter(
        lines =>
          lines.length > 1 &&
          countWords(lines[0]!.text) >= MIN_PROSE_LINE_WORDS &&
          lines.some(line => /\w[.!?](?: |$)/.test(line.text)),
      )
      .flatMap(lines => lines.map(line => [line, lines] as const)),
  );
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

function containsCenter(bounds: Box, box: Box): boolean {
  const x = getCenterX(box);
  const y = getCenterY(box);
  return (
    x >= bounds.left &&
    x <= bounds.right &&
    y >= bounds.top &&
    y <= bounds.bottom
  );
}

function readTable(
  segments: Segment[],
  lineGap: number,
  bodySize: number,
): Fragment[] {
  const columns = groupIntoColumns(segments);
  return flattenTable(
    buildRows(columns, lineGap).map(row =>
      row.map((cell, index) => readStack(cell, columns[index]!, bodySize)),
    ),
  );
}

function readStack(
  stack: Segment[],
  pageBoxes: Box[],
  bodySize: number,
): Fragment[] {
  return splitParagraphs(stack, pageBoxes).map((lines, index) =>
    createTextFragment(
      repairRecognition(joinWrappedLines(lines.map(line => line.text))),
      getTypicalValue(lines, getHeight) >= MIN_PROMINENT_SIZE_RATIO * bodySize
        ? 'prominent'
        : 'plain',
      index === 0,
    ),
  );
}

function isTitleOrTable({ fragments }: Region): boolean {
  return fragments.every(
    fragment =>
      fragment.type === 'tableRow' ||
      (fragment.text.length < 50 && !endsSentence(fragment.text)),
  );
}
