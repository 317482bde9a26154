import type { TextRange } from '../../types/drafts';

interface TextSegment {
  text: string;
  isHighlighted: boolean;
}

/** Splits `text` into consecutive segments. `ranges` may overlap, in any order. */
export function splitByHighlights(
  text: string,
  ranges: readonly TextRange[],
): TextSegment[] {
  const segments: TextSegment[] = [];
  let offset = 0;
  function appendSegment(end: number, isHighlighted: boolean) {
    if (end > offset) {
      segments.push({ text: text.slice(offset, end), isHighlighted });
      offset = end;
    }
  }

  for (const range of [...ranges].sort(
    (first, second) => first.start - second.start,
  )) {
    appendSegment(range.start, false);
    appendSegment(range.end, true);
  }
  appendSegment(text.length, false);
  return segments;
}
