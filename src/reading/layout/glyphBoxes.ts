import { getMedian } from '../../utils/collections';
import { getHeight, type Segment } from './geometry';

/** Typical Latin font metrics, in ems. */
const CAP_HEIGHT = 0.73;
const X_HEIGHT = 0.54;
const DESCENDER_DEPTH = 0.21;

const ASCENDER = /[A-Z0-9bdfhijklt£$€&/()!?'’"]/;
const DESCENDER = /[gjpqy()]/;

/**
 * Some engines fit each box to its ink, so that "one" is half as high as "play".
 * On such a page, resizes every box to 1 em, as the other engines report it.
 */
export function normalizeHeights(runs: Segment[]): Segment[] {
  return hasInkBoxes(runs) ? runs.map(resizeToEm) : runs;
}

function hasInkBoxes(runs: Segment[]): boolean {
  const words = runs.filter(run => /[a-z]{2}/.test(run.text));
  const getMedianHeight = (hasDescender: boolean) =>
    getMedian(
      words
        .filter(({ text }) => !/^(?:st|nd|rd|th)$/.test(text))
        .filter(({ text }) => DESCENDER.test(text) === hasDescender)
        .map(getHeight),
    );
  const areRunsWords = words.every(run => !run.text.trim().includes(' '));
  return (
    areRunsWords &&
    (getMedianHeight(false) ?? Infinity) < 0.88 * (getMedianHeight(true) ?? 0)
  );
}

function resizeToEm(run: Segment): Segment {
  if (!/[a-z0-9]/i.test(run.text)) {
    return run;
  }
  const ascent = ASCENDER.test(run.text) ? CAP_HEIGHT : X_HEIGHT;
  const commaDepth = /[,;]/.test(run.text) ? DESCENDER_DEPTH / 1.5 : 0;
  const descent = DESCENDER.test(run.text) ? DESCENDER_DEPTH : commaDepth;
  const em = getHeight(run) / (ascent + descent);
  const bottom = run.bottom + (DESCENDER_DEPTH - descent) * em;
  return { ...run, top: bottom - em, bottom };
}
