import type { TextRun } from '../../services/reader';
import { normalizeText } from '../structure/normalizeText';
import { hasWords } from '../structure/textShape';
import {
  getHeight,
  getTypicalValue,
  getVerticalOverlap,
  getWidth,
  sortByLeft,
  sortByTop,
  type Segment,
} from './geometry';
import { prepareRuns } from './prepareRuns';
import { repairRecognition } from './repairRecognition';

/** Horizontal gaps, in ems. */
const MIN_SPACE = 0.11;
const MAX_WORD_GAP = 0.75;
const MAX_BULLET_GAP = 4;

const MIN_LINE_OVERLAP = 0.4;
const LONE_BULLET = /^\s*(?:[^\w\s£$€&|]|[oe]|\d{1,2}[.)])\s*$/;
const ORDINAL_SUFFIX = /^(?:st|nd|rd|th)$/i;

interface OpenSegment {
  runs: Segment[];
  /** The last full-size run. Following it lets a segment bend with the paper. */
  guide: Segment;
  right: number;
}

/** Joins runs into segments, sorted by `top`. */
export function buildSegments(textRuns: TextRun[]): Segment[] {
  const runs = prepareRuns(textRuns);
  const bodySize = getTypicalValue(runs, getHeight);
  const segments: OpenSegment[] = [];
  let reachable: OpenSegment[] = [];
  for (const run of sortByLeft(runs)) {
    reachable = reachable.filter(
      ({ guide, right }) =>
        run.left - right <=
        MAX_BULLET_GAP * Math.max(bodySize, getHeight(guide)),
    );
    const segment = findSegmentToExtend(reachable, run);
    if (!segment) {
      const newSegment = { runs: [run], guide: run, right: run.right };
      segments.push(newSegment);
      reachable.push(newSegment);
    } else if (!isOverprint(segment.runs.at(-1)!, run)) {
      segment.runs.push(run);
      segment.right = Math.max(segment.right, run.right);
      segment.guide = isFullSize(run) ? run : segment.guide;
    }
  }
  return sortByTop(
    segments.map(closeSegment).filter(({ text }) => hasWords(text)),
  );
}

function isFullSize(run: Segment): boolean {
  return hasWords(run.text) && !ORDINAL_SUFFIX.test(run.text.trim());
}

function findSegmentToExtend(
  segments: OpenSegment[],
  run: Segment,
): OpenSegment | null {
  let best: OpenSegment | null = null;
  let bestOverlap = MIN_LINE_OVERLAP;
  for (const segment of segments) {
    const { guide, runs, right } = segment;
    if (guide.bottom < run.top || guide.top > run.bottom) {
      continue;
    }
    const em = Math.max(getHeight(guide), getHeight(run));
    const overlap =
      getVerticalOverlap(guide, run) /
      Math.min(getHeight(guide), getHeight(run));
    const isBullet = runs.length === 1 && LONE_BULLET.test(guide.text);
    const gap = (run.left - right) / em;
    const isAdjacent =
      gap <= (isBullet ? MAX_BULLET_GAP : MAX_WORD_GAP) &&
      (gap > -1 || isOverprint(runs.at(-1)!, run));
    if (isAdjacent && overlap > bestOverlap) {
      best = segment;
      bestOverlap = overlap;
    }
  }
  return best;
}

/**
 * True for text drawn twice for a shadow or a bold effect, and for a raised
 * suffix that lies within a whole-line run, whose date is complete without it.
 */
function isOverprint(previous: Segment, run: Segment): boolean {
  return (
    (previous.text === run.text &&
      run.left < previous.left + getWidth(previous) / 3) ||
    (ORDINAL_SUFFIX.test(run.text) && run.right < previous.right)
  );
}

function closeSegment({ runs, right }: OpenSegment): Segment {
  const fullSizeRuns = runs.some(isFullSize) ? runs.filter(isFullSize) : runs;
  const em = getTypicalValue(fullSizeRuns, getHeight);
  const bottom = getTypicalValue(fullSizeRuns, run => run.bottom);
  const text = runs
    .map((run, index) => {
      const previous = runs[index - 1];
      const hasSpace = previous && run.left - previous.right > MIN_SPACE * em;
      return hasSpace ? ` ${run.text}` : run.text;
    })
    .join('');
  return {
    text: repairRecognition(normalizeText(text)),
    left: runs[0]!.left,
    right,
    top: bottom - em,
    bottom,
  };
}
