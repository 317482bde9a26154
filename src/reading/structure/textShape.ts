export const WEEKDAY_PATTERN =
  '(?:(?:mon|tues|wednes|thurs|fri|satur|sun)days?|mon|tues?|weds?|thu(?:rs?)?|fri|sat|sun)\\b';
export const MONTH_PATTERN =
  '(?:jan(?:uary)?|feb(?:ruary)?|mar(?:ch)?|apr(?:il)?|may|june?|july?|aug(?:ust)?|sep(?:t|tember)?|oct(?:ober)?|(?:nov|dec)(?:ember)?)\\b';

const BULLET = /^(?:[•●○◦▪▫■◆♦❖►▶➢➤→✓✔★·‣⁃∙]\s*|(?:[-–—*+o]|\d{1,2}\))\s+)/;
const LIST_NUMBER = /^\d\.\s+(?=[A-Z])/;
const SENTENCE_END = /[.!?]["'’”)]?$/;
const ABBREVIATION =
  /\b(?:mon|tues?|weds?|thu|thurs?|fri|jan|feb|mar|apr|aug|sept?|oct|nov|dec|mrs?|ms|dr|st|approx|ext)\. /gi;
const LABEL = /^[A-Z0-9][^:.!?]{0,28}:\s/;
const LEADING_DATE = new RegExp(
  `^(?:${WEEKDAY_PATTERN}|${MONTH_PATTERN}\\.? ?\\d|w/[bc]|\\d+[a-z]{2} ?[-–] ?\\d+[a-z]{2}(?! grade)|\\d{1,2}[/.]\\d{1,2}\\b|` +
    `\\d{1,2}(?:st|nd|rd|th)?(?: ?[-–&] ?\\d{1,2}(?:st|nd|rd|th)?)? ${MONTH_PATTERN})`,
  'i',
);
const ORDINAL = '\\d{1,2}(?:st|nd|rd|th)\\b';
const SPLIT_DATE = new RegExp(
  [
    `\\b(?:on|by|the|from|until|to|${WEEKDAY_PATTERN},?) \\d{1,2}(?:st|nd|rd|th)?\\n${MONTH_PATTERN}`,
    `[a-z,] ${MONTH_PATTERN}\\.?\\n${ORDINAL}[.,]`,
    `\\b${WEEKDAY_PATTERN},\\n(?:\\d|${MONTH_PATTERN})`,
  ].join('|'),
  'i',
);
const CONNECTIVES = new Set(
  'a an and are at be by for from in is of on or our that the their to will with your & - –'.split(
    ' ',
  ),
);

export function startsWithBullet(text: string): boolean {
  return BULLET.test(text) || LIST_NUMBER.test(text);
}

export function removeBullet(text: string): string {
  return text.replace(BULLET, '').replace(LIST_NUMBER, '');
}

export function endsSentence(text: string): boolean {
  return SENTENCE_END.test(text.slice(-2));
}

/** Ignores the full stops of "Mar. 9" and "Mrs. Boyd". */
export function containsSentenceEnd(text: string): boolean {
  return /[a-z\d][.!?]["'’”)]?(?: [A-Za-z]|$)|[.!?]$/.test(
    text.replace(ABBREVIATION, ''),
  );
}

/** Matches "Cost: £5". */
export function startsWithLabel(text: string): boolean {
  return LABEL.test(text);
}

export function startsWithDate(text: string): boolean {
  return LEADING_DATE.test(text);
}

export function startsInLowerCase(text: string): boolean {
  return /^\(?[a-z]/.test(text) && !/^(?:w\/[bc]|o\s)/.test(text);
}

/** True if `text` ends in a word, such as "the", that cannot end a phrase. */
export function endsWithConnective(text: string): boolean {
  const lastWord = text.slice(text.lastIndexOf(' ') + 1);
  const isInCapitals = lastWord.length > 1 && !/[a-z]/.test(text);
  return CONNECTIVES.has(isInCapitals ? lastWord.toLowerCase() : lastWord);
}

/** True if the wording alone shows that `next` carries on from `previous`. */
export function continuesText(previous: string, next: string): boolean {
  return (
    !startsWithBullet(next) &&
    (startsInLowerCase(next) ||
      /^(?:AND|BE|OF|OR) /.test(next) ||
      (previous.includes(' ') && endsWithConnective(previous)))
  );
}

export function countWords(text: string): number {
  return text.split(' ').length;
}

export function hasWords(text: string): boolean {
  return /[a-z0-9\u00c0-\u1fff\u3040-\ud7af]/i.test(text);
}

/** True if a line break falls inside a date, as in "by 31st / October". */
export function splitsDate(previous: string, next: string): boolean {
  return SPLIT_DATE.test(`${previous.slice(-20)}\n${next.slice(0, 20)}`);
}

export function formatOrdinal(day: number): string {
  const suffix =
    day > 10 && day < 20 ? 'th' : ['st', 'nd', 'rd'][(day % 10) - 1];
  return `${day}${suffix ?? 'th'}`;
}

/** True for a reply slip's line, with a blank to fill in or a box to tick. */
export function hasFormField(text: string): boolean {
  return /\.{5}|_{3}|[☐□]/.test(text);
}
