import {
  continuesText,
  endsSentence,
  splitsDate,
  startsWithBullet,
  startsWithDate,
  startsWithLabel,
} from './textShape';

/** Words that keep their hyphen when a line ends after it. */
const HYPHENATED_PREFIX =
  /\b(?:[a-z]|non|pre|mid|half|after|drop|pick|sign|top|self|well|one|two|three|long|short|full|part|\w+-\w+)-$/i;
const UNFINISHED_LINK = /(?:https?:\/\/|www\.)\S*[-_=?&]$/;

/** Cells, a leading emoji, tick box or timestamp, or a calendar's day number. */
const STARTS_ENTRY = /\t|^[\u2600-\u27bf\ud83c-\ud83e]|^\[\d|^\d{1,2}$/;

/**
 * Given that `previousLine` fills its column, returns whether `nextLine` is its
 * continuation, not the next entry in a list that began with `firstLine`.
 */
export function canContinueParagraph(
  firstLine: string,
  previousLine: string,
  nextLine: string,
): boolean {
  if (startsWithBullet(nextLine) || STARTS_ENTRY.test(nextLine)) {
    return false;
  }
  if (
    continuesText(previousLine, nextLine) ||
    splitsDate(previousLine, nextLine)
  ) {
    return true;
  }
  if (startsWithLabel(nextLine)) {
    return !startsWithLabel(firstLine) && !endsSentence(previousLine);
  }
  return !(
    startsWithDate(nextLine) &&
    (startsWithDate(firstLine) || previousLine.endsWith(':'))
  );
}

/** Joins wrapped lines, and the words and links that were split between them. */
export function joinWrappedLines(lines: string[]): string {
  return lines
    .map((line, index) => {
      const nextLine = lines[index + 1];
      const lastWord = line.slice(line.lastIndexOf(' ') + 1).slice(-200);
      if (nextLine === undefined || UNFINISHED_LINK.test(lastWord)) {
        return line;
      }
      if (!/\w-$/.test(lastWord)) {
        return `${line} `;
      }
      const isSplitWord =
        /[a-z]-$/.test(lastWord) &&
        /^[a-z]/.test(nextLine) &&
        !HYPHENATED_PREFIX.test(lastWord);
      return isSplitWord ? line.slice(0, -1) : line;
    })
    .join('');
}
