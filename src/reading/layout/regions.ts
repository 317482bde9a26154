import { createTextFragment, type Fragment } from '../structure/fragments';
import { flattenTable } from '../structure/tables';
import { endsSentence } from '../structure/textShape';
import { joinWrappedLines } from '../structure/wraps';
import { findTables } from './findTables';
import {
  getBounds,
  getCenterX,
  getCenterY,
  getHeight,
  getTypicalValue,
  groupIntoColumns,
  type Box,
  type Segment,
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

/** Parts of the analysis are quadratic. A year's calendar has about 600 segments. */
const MAX_ANALYZED_SEGMENTS = 1000;

/** Returns the regions of one page in reading order. `segments` is sorted by `top`. */
export function findRegions(segments: Segment[], bodySize: number): Region[] {
  if (segments.length > MAX_ANALYZED_SEGMENTS) {
    return segments.map(segment => ({
      ...segment,
      fragments: [createTextFragment(segment.text)],
    }));
  }
  const lineGap = measureLineGap(segments);
  const tables = findTables(segments, lineGap);
  const lines = joinSplitLines(
    segments.filter(
      segment => !tables.some(table => containsCenter(table, segment)),
    ),
  );
  const pageBoxes = [...lines, ...tables];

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
  return sortInReadingOrder([...tableRegions, ...textRegions], isTitleOrTable);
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
