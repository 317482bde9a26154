import {
  getBounds,
  groupIntoBands,
  sortByLeft,
  type Segment,
  type SegmentPage,
} from './geometry';

/** The share of the page's height in which headers and footers lie. */
const MARGIN_SHARE = 0.12;

const PAGE_NUMBER = /\bpage \d+(?: of \d+)?|^\d+ of \d+$|^[- ]*\d{1,2}[- ]*$/gi;
const PAGE_TURN =
  /^\W*(?:p\.?t\.?o|(?:please )?(?:see|turn) over(?:leaf)?|continued(?: over(?:leaf)?| on next page)?)\W*$/i;

/**
 * Removes page numbers and repeated headers and footers, which would interrupt
 * paragraphs and tables. The first header and the last footer are kept.
 */
export function removeRunningHeaders(pages: SegmentPage[]): SegmentPage[] {
  const removed = new Set<Segment>();
  const removeRepeats = (bands: Segment[][]) => {
    const seenTexts = new Set<string>();
    for (const band of bands) {
      const text = sortByLeft(band)
        .map(segment => segment.text)
        .join(' ')
        .replace(PAGE_NUMBER, '');
      if (!text || seenTexts.has(text)) {
        band.forEach(segment => removed.add(segment));
      }
      seenTexts.add(text);
    }
  };
  const findMarginBands = (
    isInMargin: (band: Segment[], height: number) => boolean,
  ) =>
    pages.flatMap(({ segments, height }) =>
      groupIntoBands(segments).filter(band => isInMargin(band, height)),
    );

  if (pages.length > 1) {
    removeRepeats(
      findMarginBands(
        (band, height) => getBounds(band).bottom < MARGIN_SHARE * height,
      ),
    );
    removeRepeats(
      findMarginBands(
        (band, height) => getBounds(band).top > (1 - MARGIN_SHARE) * height,
      ).reverse(),
    );
  }
  return pages.map(page => ({
    ...page,
    segments: page.segments.filter(
      segment => !removed.has(segment) && !PAGE_TURN.test(segment.text),
    ),
  }));
}
