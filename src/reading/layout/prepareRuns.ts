import type { TextRun } from '../../services/reader';
import {
  getCenterY,
  getHeight,
  getHorizontalOverlap,
  getWidth,
  toBox,
  type Segment,
} from './geometry';
import { normalizeHeights } from './glyphBoxes';
import { measureBodySize, removeSuperscriptHeights } from './lineMetrics';

const MIN_WATERMARK_SIZE_RATIO = 4;
const MIN_RUNS_UNDER_WATERMARK = 3;

/** Normalizes the ways in which PDF and recognition engines report the same page. */
export function prepareRuns(textRuns: TextRun[]): Segment[] {
  const runs = normalizeHeights(
    textRuns
      .filter(isUsableRun)
      .map(run => ({ ...toBox(levelRun(run)), text: run.text })),
  );
  const bodySize = measureBodySize(runs);
  return removeSuperscriptHeights(
    runs.filter(
      run => !isTableBorder(run, bodySize) && !isWatermark(run, runs, bodySize),
    ),
    bodySize,
  );
}

function isUsableRun({ text, x, y, width, height }: TextRun): boolean {
  return (
    text.trim() !== '' && height > 0 && Number.isFinite(x + y + width + height)
  );
}

/** Shrinks the box of vertical or diagonal text, which would span many lines. */
function levelRun(run: TextRun): TextRun {
  const maxHeight = (8 * run.width) / run.text.length;
  return run.text.length > 3 && run.height > maxHeight && maxHeight > 0
    ? { ...run, height: Math.min(run.width, maxHeight / 4) }
    : run;
}

/** Recognition reads a ruled line as a tall, thin character. */
function isTableBorder(run: Segment, bodySize: number): boolean {
  return (
    /^[|Il1[\]]$/.test(run.text) &&
    getHeight(run) > 1.15 * bodySize &&
    getWidth(run) < 0.2 * getHeight(run)
  );
}

function isWatermark(run: Segment, runs: Segment[], bodySize: number): boolean {
  const liesOnRun = (other: Segment) =>
    getHeight(other) < getHeight(run) / 2 &&
    getCenterY(other) > run.top &&
    getCenterY(other) < run.bottom &&
    getHorizontalOverlap(run, other) > bodySize;
  return (
    getHeight(run) > MIN_WATERMARK_SIZE_RATIO * bodySize &&
    runs.filter(liesOnRun).length >= MIN_RUNS_UNDER_WATERMARK
  );
}
