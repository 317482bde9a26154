import {
  formatOrdinal,
  MONTH_PATTERN,
  WEEKDAY_PATTERN,
} from '../structure/textShape';

const MARK = '"“”\'‘’™*°º®^%';
/** What recognition makes of a raised "st", "nd", "rd" or "th". */
const MISREAD_SUFFIX = `(?:[tsnr]?[${MARK}][!${MARK}]{0,2}(?:[dht49]\\b)?)`;
/** Also digits and stray letters, which only a month after them shows to be a suffix. */
const MISREAD_DAY = `(?:([23]?1)(?:5!|s!|5[${MARK}]!)|([23]1)5t|([0-3]?\\d)(?: ?${MISREAD_SUFFIX}|[tnrsdh&!]|(?:st|nd|rd|th)[\\d!${MARK}])|([12]\\d|3[01])[14579])`;
const NEXT_DAY = '(?: ?(?:[-–—&]|to|and) ?(?:[a-z]{3,9} )?\\d\\S{0,4})';
const AFTER_WEEKDAY_OR_MONTH = new RegExp(
  `\\b((?:${WEEKDAY_PATTERN}|${MONTH_PATTERN})[.,]? )([0-3]?\\d)(?!%)${MISREAD_SUFFIX}`,
  'gi',
);
const BEFORE_MONTH = new RegExp(
  `(^|[\\s(–—-])${MISREAD_DAY}(?=${NEXT_DAY}? (?:of )?(${MONTH_PATTERN}))`,
  'gi',
);
const DAY_WITH_LETTERS = new RegExp(
  `\\b(?:[12li]?s|[123li]o|[li]\\d|[123]?[li])(?=(?:st|th|[${MARK}]) ${MONTH_PATTERN})`,
  'gi',
);
const MISREAD_BULLET = /^(?:[e¢°] |[«»] ?)(?=\w)/;
const MISREAD_CHECKBOX = /^\[[J\]1I] /;
const MISREAD_PRONOUN =
  /^\| (?=(?:give|do|would|have|am|will|enclose|agree|can)\b)/;

/** Corrects the ordinals, bullets and table borders that recognition misreads. */
export function repairRecognition(text: string): string {
  return text
    .replace(DAY_WITH_LETTERS, day =>
      day.replace(/[li]/gi, '1').replace(/o/i, '0').replace(/s/i, '5'),
    )
    .replace(BEFORE_MONTH, restoreDay)
    .replace(
      AFTER_WEEKDAY_OR_MONTH,
      (_, prefix: string, day: string) => prefix + formatOrdinal(Number(day)),
    )
    .replace(MISREAD_BULLET, '• ')
    .replace(MISREAD_CHECKBOX, '☐ ')
    .replace(MISREAD_PRONOUN, 'I ')
    .replace(/^\| | \|$/g, '');
}

/** `groups` starts with the four alternatives of `MISREAD_DAY`, then the month. */
function restoreDay(
  match: string,
  prefix: string,
  ...groups: string[]
): string {
  // In "room 214 may be used", the month is a verb.
  return groups[4] === 'may'
    ? match
    : prefix + formatOrdinal(Number(groups.find(Boolean)));
}
