import {
  containsSentenceEnd,
  continuesText,
  countWords,
  endsSentence,
} from '../structure/textShape';
import type { Segment } from './geometry';
import { splitParagraphs } from './paragraphs';
import { buildStacks } from './stacks';

/** Maps each line of a wrapped paragraph of sentences to all of its lines. */
export type ProseLines = Map<Segment, Segment[]>;

const MIN_PROSE_LINE_WORDS = 5;

export function findProseLines(
  segments: Segment[],
  lineGap: number,
): ProseLines {
  return new Map(
    buildStacks(segments, lineGap)
      .flatMap(stack => splitParagraphs(stack, segments))
      .filter(isProse)
      .flatMap(lines => lines.map(line => [line, lines] as const)),
  );
}

function isProse(lines: Segment[]): boolean {
  return (
    lines
      .slice(0, -1)
      .some(line => countWords(line.text) >= MIN_PROSE_LINE_WORDS) &&
    lines.some(line => containsSentenceEnd(line.text))
  );
}

export function continuesLine(
  upper: Segment,
  lower: Segment,
  proseLines: ProseLines,
): boolean {
  return (
    continuesText(upper.text, lower.text) ||
    (!endsSentence(upper.text) &&
      proseLines.get(upper)?.includes(lower) === true)
  );
}
