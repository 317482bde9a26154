import {
  formatOrdinal,
  MONTH_PATTERN,
  WEEKDAY_PATTERN,
} from '../structure/textShape';

/** What recognition makes of a raised "st", "nd", "rd" or "th". */
const MISREAD_SUFFIX = `(?:[tsnr]?["“”'‘’™*°º®^%][!"“”'‘’™*°º®^%]{0,2}(?:[dh]\\b|t\\b)?)`;
const AFTER_WEEKDAY_OR_MONTH = new RegExp(
  `\\b((?:${WEEKDAY_PATTERN}|${MONTH_PATTERN})[.,]? )([0-3]?\\d)(?!%)${MISREAD_SUFFIX}`,
  'gi',
);
const BEFORE_MONTH = new RegExp(
  `(^|[\\s(–-])([0-3]?\\d) ?${MISREAD_SUFFIX}(?=(?: ?(?:[-–&]|to|and) ?\\d\\S{0,4})? (?:of )?${MONTH_PATTERN})`,
  'gi',
);
const MISREAD_BULLET = /^(?:[e¢°] |[«»] ?)(?=\w)/;
const MISREAD_PRONOUN =
  /^\| (?=(?:give|do|would|have|am|will|enclose|agree|can)\b)/;

/** Corrects the ordinals, bullets and table borders that recognition misreads. */
export function repairRecognition(text: string): string {
  return text
    .replace(BEFORE_MONTH, restoreOrdinal)
    .replace(AFTER_WEEKDAY_OR_MONTH, restoreOrdinal)
    .replace(MISREAD_BULLET, '• ')
    .replace(MISREAD_PRONOUN, 'I ')
    .replace(/^\| | \|$/g, '');
}

function restoreOrdinal(_match: string, prefix: string, day: string): string {
  return prefix + formatOrdinal(Number(day));
}
