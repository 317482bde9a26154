import {
  containsSentenceEnd,
  continuesText,
  countWords,
  endsWithConnective,
  splitsDate,
  startsInLowerCase,
  startsWithBullet,
  startsWithDate,
} from '../structure/textShape';
import { canContinueParagraph } from '../structure/wraps';
import {
  getCenterX,
  getHeight,
  getVerticalOverlap,
  getWidth,
  type Box,
  type Segment,
} from './geometry';

/** In ems. Character widths are estimated, so a word may be this much wider. */
const WORD_WIDTH_TOLERANCE = 1.2;
const MAX_INDENT = 3;

const MAX_STACKED_TITLE_WORDS = 2;
const MAX_LOOKAHEAD_LINES = 12;

/**
 * Splits a stack of lines where the author ended a line, as opposed to where it
 * wrapped. `pageBoxes` holds all text on the page, which shows the margins.
 */
export function splitParagraphs(
  stack: Segment[],
  pageBoxes: Box[],
): Segment[][] {
  const paragraphs: Segment[][] = [];
  stack.forEach((line, index) => {
    const paragraph = paragraphs.at(-1);
    if (
      paragraph &&
      !isOutdented(paragraph[0]!, line) &&
      canContinueParagraph(
        paragraph[0]!.text,
        paragraph.at(-1)!.text,
        line.text,
      ) &&
      isWrapped(stack, index - 1, pageBoxes)
    ) {
      paragraph.push(line);
    } else {
      paragraphs.push([line]);
    }
  });
  return paragraphs;
}

/** True if `line` starts left of a list item's bullet, or under a row's first cell. */
function isOutdented(firstLine: Segment, line: Segment): boolean {
  const indent = (line.left - firstLine.left) / getHeight(line);
  return firstLine.text.includes('\t')
    ? indent < 1 && !continuesText(firstLine.text, line.text)
    : indent < -0.5 && startsWithBullet(firstLine.text);
}

function isWrapped(stack: Segment[], index: number, pageBoxes: Box[]): boolean {
  const line = stack[index]!;
  const next = stack[index + 1]!;
  if (endsWithConnective(line.text) || splitsDate(line.text, next.text)) {
    return true;
  }
  // In a list typed in lower case, a lower-case start is no sign of a wrap.
  const runsOn =
    continuesText(line.text, next.text) && !startsInLowerCase(stack[0]!.text);
  if (areCentered(line, next)) {
    return (
      runsOn ||
      [line, next].every(
        ({ text }) => countWords(text) <= MAX_STACKED_TITLE_WORDS,
      ) ||
      isInsideProse(stack, index, pageBoxes)
    );
  }
  if (isInsideProse(stack, index, pageBoxes)) {
    return true;
  }
  return runsOn
    ? fillsColumn(line, next, stack, pageBoxes)
    : countWords(line.text) > MAX_STACKED_TITLE_WORDS &&
        !startsWithDate(next.text) &&
        fillsColumn(line, next, pageBoxes, pageBoxes);
}

function areCentered(line: Segment, next: Segment): boolean {
  const tolerance = getHeight(line) / 4;
  return (
    Math.abs(getCenterX(line) - getCenterX(next)) <
    Math.min(tolerance, Math.abs(line.left - next.left) / 2)
  );
}

/** True if full lines lead from `stack[index]` to the end of a sentence. */
function isInsideProse(
  stack: Segment[],
  startIndex: number,
  pageBoxes: Box[],
): boolean {
  const endIndex = Math.min(stack.length - 1, startIndex + MAX_LOOKAHEAD_LINES);
  for (let index = startIndex; index < endIndex; index += 1) {
    const line = stack[index]!;
    const next = stack[index + 1]!;
    const nearbyLines = stack.slice(Math.max(0, index - 2), index + 3);
    if (!fillsColumn(line, next, nearbyLines, pageBoxes)) {
      return false;
    }
    if (containsSentenceEnd(next.text) || next.text.endsWith(':')) {
      return true;
    }
  }
  return false;
}

/**
 * True if the first word of `next` would not fit on `line`. The column is as
 * wide as the longest of `references` that clears the text to the right.
 */
function fillsColumn(
  line: Segment,
  next: Segment,
  references: Box[],
  pageBoxes: Box[],
): boolean {
  const em = getHeight(line);
  const [firstWord = ''] = next.text.split(' ', 1);
  const wordWidth =
    (getWidth(next) * (firstWord.length + 1)) / next.text.length;
  const neededRight = line.right + wordWidth + WORD_WIDTH_TOLERANCE * em;
  const longerLines = references.filter(
    box => box.right > neededRight && box.left <= line.left + MAX_INDENT * em,
  );
  if (longerLines.length === 0) {
    return true;
  }
  const obstacleLeft = pageBoxes.reduce(
    (left, box) =>
      box.left >= line.right && getVerticalOverlap(box, line) > -2 * em
        ? Math.min(left, box.left)
        : left,
    Infinity,
  );
  return (
    longerLines.every(box => box.right > obstacleLeft) &&
    neededRight + MAX_INDENT * em > obstacleLeft
  );
}
