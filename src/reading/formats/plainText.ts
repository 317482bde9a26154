import { forEachSlice, type Checkpoint } from '../checkpoint';
import {
  isHeaderLine,
  parseHeaderDate,
  type ParsedContent,
} from '../structure/emailHeaders';
import { createTextFragment, type Fragment } from '../structure/fragments';
import { normalizeText } from '../structure/normalizeText';
import {
  containsSentenceEnd,
  continuesText,
  endsSentence,
  endsWithConnective,
  splitsDate,
  startsInLowerCase,
} from '../structure/textShape';
import { canContinueParagraph, joinWrappedLines } from '../structure/wraps';
import {
  isWhollyBold,
  removeEmphasis,
  removeMarkup,
  splitFrontMatter,
  splitPipeRow,
} from './markdown';
import { checkTextLength } from './textLimit';

const LINES_PER_SLICE = 400;

/** The range of line lengths at which mail programs and editors hard-wrap. */
const MIN_WRAP_WIDTH = 36;
const MAX_WRAP_WIDTH = 130;
const MAX_LOOKAHEAD_LINES = 8;

const QUOTE_MARKS = /^\s{0,3}(?:>\s?)+/;
const UNDERLINE = /^(?:-{3,}|={3,})$/;
const HEADING_MARKS = /^#{1,6}\s/;
const COLUMN_GAP = /([^\s.!?,])\s{3,}/g;

export async function parsePlainText(
  text: string,
  checkpoint: Checkpoint,
): Promise<ParsedContent> {
  checkTextLength(text.length);
  const { title, date, body } = splitFrontMatter(
    text.replace(/\r{1,2}\n|[\r\f\v\x85\u2028\u2029]/g, '\n'),
  );
  const lines = removeMarkup(body)
    .replace(/\n{3,}/g, '\n\n')
    .split('\n');
  await forEachSlice(
    lines.length,
    LINES_PER_SLICE,
    checkpoint,
    (start, end) => {
      for (let index = start; index < end; index += 1) {
        lines[index] = normalizeText(
          lines[index]!.replace(QUOTE_MARKS, '').replace(COLUMN_GAP, '$1\t'),
        );
      }
    },
  );

  const fragments: Fragment[] = title
    ? [createTextFragment(normalizeText(title), 'heading')]
    : [];
  let index = 0;
  await forEachSlice(lines.length, LINES_PER_SLICE, checkpoint, (_, end) => {
    while (index < end) {
      const endIndex = findParagraphEnd(lines, index);
      if (lines[index] && !UNDERLINE.test(lines[index]!)) {
        fragments.push(createFragment(lines, index, endIndex));
      }
      index = endIndex;
    }
  });
  return {
    fragments,
    sentDate: date ? parseHeaderDate(date) : null,
    sender: null,
  };
}

function findParagraphEnd(lines: string[], startIndex: number): number {
  let index = startIndex;
  while (
    isHardWrapped(lines, index, startIndex) &&
    canContinueParagraph(lines[startIndex]!, lines[index]!, lines[index + 1]!)
  ) {
    index += 1;
  }
  return index + 1;
}

function isHardWrapped(
  lines: string[],
  index: number,
  startIndex: number,
): boolean {
  const line = lines[index];
  const nextLine = lines[index + 1];
  if (!line || !nextLine || isStandalone(line) || isStandalone(nextLine)) {
    return false;
  }
  if (
    (endsWithConnective(line) || splitsDate(line, nextLine)) &&
    line.length >= MIN_WRAP_WIDTH / 2
  ) {
    return true;
  }
  // In a list typed in lower case, a lower-case start is no sign of a wrap.
  const runsOn =
    continuesText(line, nextLine) &&
    !startsInLowerCase(lines[startIndex]!) &&
    /[A-Z]/.test(lines[startIndex]!);
  return (
    fillsWidth(lines, index) && (runsOn || leadsToSentenceEnd(lines, index + 1))
  );
}

function isStandalone(line: string): boolean {
  return (
    UNDERLINE.test(line) ||
    HEADING_MARKS.test(line) ||
    line.startsWith('|') ||
    isWhollyBold(line) ||
    isHeaderLine(line)
  );
}

/** True if the next line's first word would overrun the neighboring lines. */
function fillsWidth(lines: string[], index: number): boolean {
  const line = lines[index] ?? '';
  const nextLine = lines[index + 1] ?? '';
  const [firstWord = ''] = nextLine.split(' ', 1);
  const previousLength = lines[index - 1]?.length ?? 0;
  const width = Math.max(
    MIN_WRAP_WIDTH,
    nextLine.length,
    previousLength > MAX_WRAP_WIDTH ? 0 : previousLength,
  );
  // Text copied from a proportional font wraps at varying character counts.
  return (
    line.length <= MAX_WRAP_WIDTH &&
    line.length + 1 + firstWord.length > 0.85 * width
  );
}

/** Distinguishes prose from a list whose lines happen to be of similar length. */
function leadsToSentenceEnd(lines: string[], startIndex: number): boolean {
  for (
    let index = startIndex;
    index < startIndex + MAX_LOOKAHEAD_LINES;
    index += 1
  ) {
    const line = lines[index] ?? '';
    if (containsSentenceEnd(line) || line.endsWith(':')) {
      return true;
    }
    if (!fillsWidth(lines, index)) {
      return false;
    }
  }
  return false;
}

function createFragment(
  lines: string[],
  startIndex: number,
  endIndex: number,
): Fragment {
  const text = joinWrappedLines(lines.slice(startIndex, endIndex));
  const cells = splitPipeRow(text);
  if (cells) {
    return { type: 'tableRow', cells };
  }
  const hasSpaceBefore = !/\w/.test(lines[startIndex - 1] ?? '');
  const isHeading =
    HEADING_MARKS.test(text) ||
    (hasSpaceBefore &&
      !endsSentence(text) &&
      UNDERLINE.test(lines[endIndex] ?? ''));
  const bodyStyle = isWhollyBold(text) ? 'prominent' : 'plain';
  return createTextFragment(
    removeEmphasis(text.replace(HEADING_MARKS, '')),
    isHeading ? 'heading' : bodyStyle,
    hasSpaceBefore,
  );
}
