import type { TextRun } from '../../services/reader';
import { containsSentenceEnd, startsWithDate } from '../structure/textShape';
import { getHeight, getTypicalValue, getWidth, type Segment } from './geometry';

const MIN_LINE_LENGTH = 8;

/** The widest common typefaces, relative to `estimateWidth`. */
const MAX_TYPEFACE_WIDTH = 1.15;

/** A line wider than this, relative to its height, has gaps in it. */
const MAX_SOLID_STRETCH = 1.5;
const MIN_LARGER_SIZE_RATIO = 1.15;
const SIZE_TOLERANCE = 0.05;
const MAX_SUPERSCRIPT_GROWTH = 1.4;
const ORDINAL = /\d ?(?:st|nd|rd|th)\b/;

/** Returns the width of `text`, in ems, in a typical proportional typeface. */
function estimateWidth(text: string): number {
  const countMatches = (pattern: RegExp) => text.match(pattern)?.length ?? 0;
  return (
    0.54 * text.length -
    0.27 * countMatches(/[ fijlrtI.,:;'’!|()/-]/g) +
    0.14 * countMatches(/[A-HJ-Z]/g) +
    0.24 * countMatches(/[mwMW@]/g)
  );
}

function isLine({ text }: { text: string }): boolean {
  return text.length >= MIN_LINE_LENGTH && text.includes(' ');
}

export function isBodyLine(segment: Segment, bodySize: number): boolean {
  return (
    isLine(segment) &&
    Math.abs(getHeight(segment) / bodySize - 1) < SIZE_TOLERANCE
  );
}

/** Returns a function that gives a line's width relative to the same text in body type. */
export function createStretchMeasure(
  lines: Segment[],
  bodySize: number,
): (line: Segment) => number {
  const getRelativeWidth = (line: Segment) =>
    getWidth(line) / (estimateWidth(line.text) * bodySize);
  const bodyLines = lines.filter(line => isBodyLine(line, bodySize));
  const proseLines = bodyLines.filter(({ text }) => containsSentenceEnd(text));
  const typefaceWidth = Math.min(
    MAX_TYPEFACE_WIDTH,
    getTypicalValue(bodyLines, getRelativeWidth) || 1,
    getTypicalValue(proseLines, getRelativeWidth) || Infinity,
  );
  return line => getRelativeWidth(line) / typefaceWidth;
}

/**
 * The box of a recognized line grows in height with any slope or curl of the
 * paper. On a page of whole lines, sets each height from the characters' width.
 */
export function fitLineHeights(runs: TextRun[]): TextRun[] {
  const getEm = (run: TextRun) => run.width / estimateWidth(run.text);
  const isSolid = (run: TextRun) => getEm(run) < MAX_SOLID_STRETCH * run.height;
  const bodySize = getTypicalValue(runs.filter(isLine).filter(isSolid), getEm);
  if (bodySize === 0) {
    return runs;
  }
  return runs.map(run => {
    const isLarger =
      isSolid(run) && getEm(run) > MIN_LARGER_SIZE_RATIO * bodySize;
    const height = isLarger
      ? getEm(run)
      : Math.min(getEm(run) * (1 + SIZE_TOLERANCE), bodySize);
    return { ...run, y: run.y + (run.height - height) / 2, height };
  });
}

/** Leaves out runs with an ordinal, which may be most of a diary's lines. */
export function measureBodySize(runs: Segment[]): number {
  const plainRuns = runs.filter(
    ({ text }) => /[a-z]{2}/i.test(text) && !ORDINAL.test(text),
  );
  return getTypicalValue(plainRuns.length > 0 ? plainRuns : runs, getHeight);
}

/** A raised ordinal makes a whole-line run look as if it were in larger type. */
export function removeSuperscriptHeights(
  runs: Segment[],
  bodySize: number,
): Segment[] {
  const getStretch = createStretchMeasure(runs, bodySize);
  return runs.map(run => {
    const growth = getHeight(run) / bodySize;
    if (
      growth <= 1 ||
      growth > MAX_SUPERSCRIPT_GROWTH ||
      !ORDINAL.test(run.text)
    ) {
      return run;
    }
    const stretch = getStretch(run);
    const isBodyText =
      !isLine(run) ||
      startsWithDate(run.text) ||
      stretch > growth ||
      Math.abs(stretch - 1) < 2 * SIZE_TOLERANCE;
    return { ...run, top: run.bottom - bodySize * (isBodyText ? 1 : stretch) };
  });
}
