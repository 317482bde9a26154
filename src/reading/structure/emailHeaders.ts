import { isExists } from 'date-fns/isExists';
import type { IsoDate } from '../../types/dates';
import { toIsoDate } from '../../utils/dates';
import {
  createTextFragment,
  getFragmentText,
  type Fragment,
} from './fragments';
import { MONTH_PATTERN } from './textShape';

/** The content of one file, with the metadata that it carries. */
export interface ParsedContent {
  fragments: Fragment[];
  sentDate: IsoDate | null;
  sender: string | null;
}

const HEADER_LINE =
  /^(from|sent|date|to|cc|bcc|subject|reply-to|importance|attachments):\s*(.*)$/i;
const FORWARD_MARKER =
  /^[-_ ]{0,40}(?:begin forwarded message|forwarded message|original message)[-_: ]*$/i;

/** Headers below more text than this are quoted history, not the letter's own. */
const MAX_COVER_NOTE_LENGTH = 300;

const MONTH_PREFIXES = 'jan feb mar apr may jun jul aug sep oct nov dec'.split(
  ' ',
);
const DAY = '\\b(\\d{1,2})(?:st|nd|rd|th)?';
const DAY_FIRST = new RegExp(
  `${DAY}[ -]+(${MONTH_PATTERN})[.,]?[ -]+(\\d{4})`,
  'i',
);
const MONTH_FIRST = new RegExp(`(${MONTH_PATTERN})\\.? ${DAY},? (\\d{4})`, 'i');

export function isHeaderLine(text: string): boolean {
  return HEADER_LINE.test(text);
}

/**
 * Returns the calendar date as the header writes it, whatever its time zone.
 * Returns `null` for "05/06/2027", whose order depends on the rest of the letter.
 */
export function parseHeaderDate(value: string): IsoDate | null {
  const getMonthIndex = (name = '') =>
    MONTH_PREFIXES.indexOf(name.slice(0, 3).toLowerCase());
  const iso = /(\d{4})-(\d\d)-(\d\d)/.exec(value);
  if (iso) {
    return createDate(iso[1], Number(iso[2]) - 1, iso[3]);
  }
  const dayFirst = DAY_FIRST.exec(value);
  if (dayFirst) {
    return createDate(dayFirst[3], getMonthIndex(dayFirst[2]), dayFirst[1]);
  }
  const monthFirst = MONTH_FIRST.exec(value);
  return (
    monthFirst &&
    createDate(monthFirst[3], getMonthIndex(monthFirst[1]), monthFirst[2])
  );
}

function createDate(
  year: string | undefined,
  monthIndex: number,
  day: string | undefined,
): IsoDate | null {
  return isExists(Number(year), monthIndex, Number(day))
    ? toIsoDate(new Date(Number(year), monthIndex, Number(day)))
    : null;
}

export function createSubjectHeading(subject: string): Fragment {
  return createTextFragment(
    subject.replace(/^(?:(?:fwd?|re): ?)+/i, ''),
    'heading',
  );
}

/**
 * Replaces the header lines of a pasted, printed or forwarded email with its
 * subject. A forwarded message's sender and date override those of `content`.
 */
export function extractEmailHeaders(content: ParsedContent): ParsedContent {
  const result: ParsedContent = { ...content, fragments: [] };
  let precedingLength = 0;
  for (let index = 0; index < content.fragments.length; index += 1) {
    const headers = readHeaders(content.fragments, index);
    if (!headers) {
      const fragment = content.fragments[index]!;
      const text = getFragmentText(fragment);
      if (!FORWARD_MARKER.test(text)) {
        result.fragments.push(fragment);
        precedingLength += text.length;
      }
      continue;
    }
    index += headers.size - 1;
    const subject = headers.get('subject');
    const dateText = headers.get('sent') ?? headers.get('date');
    if (precedingLength <= MAX_COVER_NOTE_LENGTH) {
      result.sender = headers.get('from') ?? result.sender;
      if (dateText) {
        result.sentDate = parseHeaderDate(dateText);
        if (!result.sentDate) {
          result.fragments.push(createTextFragment(`Sent: ${dateText}`));
        }
      }
    }
    if (subject) {
      result.fragments.push(createSubjectHeading(subject));
    }
  }
  return result;
}

/** Returns `null` for look-alikes, such as a trip's "Date:", "From:" and "To:". */
function readHeaders(
  fragments: Fragment[],
  startIndex: number,
): Map<string, string> | null {
  const headers = new Map<string, string>();
  for (let index = startIndex; index < fragments.length; index += 1) {
    const match = HEADER_LINE.exec(getFragmentText(fragments[index]!));
    const name = match?.[1]?.toLowerCase();
    if (
      !name ||
      headers.has(name) ||
      (name === 'date' && headers.has('sent'))
    ) {
      break;
    }
    headers.set(name, match?.[2] ?? '');
  }
  const isEmail = headers.has('from')
    ? headers.has('subject') ||
      headers.has('sent') ||
      headers.get('from')!.includes('@')
    : headers.has('subject') && (headers.has('sent') || headers.has('to'));
  return isEmail ? headers : null;
}
