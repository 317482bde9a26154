import type { TextPage } from '../../services/reader';
import { forEachSlice, type Checkpoint } from '../checkpoint';
import { UnreadableFileError } from '../errors';
import type { Fragment } from '../structure/fragments';
import {
  continuesText,
  countWords,
  endsSentence,
  startsWithBullet,
} from '../structure/textShape';
import { joinWrappedLines } from '../structure/wraps';
import { removePlannerGrids } from './calendarGrids';
import { getHeight, getTypicalValue, type SegmentPage } from './geometry';
import { findRegions, type Region } from './regions';
import { removeRunningHeaders } from './runningHeaders';
import { buildSegments } from './segments';

const MIN_INTERRUPTED_WORDS = 5;

/** A dense page given a character at a time has about 8,000 runs. */
const MAX_RUNS_PER_PAGE = 20_000;

/** Converts positioned text into fragments in reading order. */
export async function layOutPages(
  pages: TextPage[],
  checkpoint: Checkpoint,
): Promise<Fragment[]> {
  if (pages.some(page => page.runs.length > MAX_RUNS_PER_PAGE)) {
    throw new UnreadableFileError('tooMuchText');
  }
  const segmentPages: SegmentPage[] = [];
  await forEachSlice(pages.length, 1, checkpoint, index => {
    const { width, height, runs } = pages[index]!;
    segmentPages.push({
      width,
      height,
      segments: removePlannerGrids(buildSegments(runs)),
    });
  });

  const contentPages = removeRunningHeaders(segmentPages);
  const bodySize = getTypicalValue(
    contentPages.flatMap(page => page.segments),
    getHeight,
  );
  const regions: Region[] = [];
  await forEachSlice(pages.length, 1, checkpoint, index => {
    findRegions(contentPages[index]!, bodySize).forEach(region =>
      regions.push(region),
    );
  });
  return joinRegions(regions);
}

/** Concatenates regions, rejoining a paragraph that a column or page break cut. */
function joinRegions(regions: Region[]): Fragment[] {
  const fragments: Fragment[] = [];
  regions.forEach((region, index) => {
    const previous = fragments.at(-1);
    const [first, ...others] = region.fragments;
    const followsBreak =
      region.top < (regions[index - 1]?.top ?? -Infinity) + 1;
    if (
      followsBreak &&
      previous?.type === 'text' &&
      first?.type === 'text' &&
      previous.style === first.style &&
      isInterrupted(previous.text, first.text)
    ) {
      previous.text = joinWrappedLines([previous.text, first.text]);
      fragments.push(...others);
    } else {
      fragments.push(...region.fragments);
    }
  });
  return fragments;
}

function isInterrupted(previous: string, next: string): boolean {
  return (
    countWords(previous) >= MIN_INTERRUPTED_WORDS &&
    !endsSentence(previous) &&
    !`${previous}${next}`.includes('\t') &&
    !startsWithBullet(next) &&
    (continuesText(previous, next) ||
      (endsSentence(next) &&
        /\b(?:is|are|will|be|have|please)\b/i.test(previous)))
  );
}
