import type { Block } from '../document';
import { getFragmentText, type Fragment, type TextFragment } from './fragments';
import {
  countWords,
  endsSentence,
  hasWords,
  MONTH_PATTERN,
  removeBullet,
  startsInLowerCase,
  startsWithBullet,
  startsWithDate,
  startsWithLabel,
} from './textShape';

const MAX_PROMINENT_HEADING_LENGTH = 100;
const MAX_PLAIN_HEADING_LENGTH = 70;
const MAX_PLAIN_HEADING_WORDS = 13;
const MAX_LIST_TITLE_WORDS = 5;
const MAX_LIST_LENGTH = 25;

const GREETING =
  /^(?:dear|hi|hello|good (?:morning|afternoon|evening)|kia ora|to the parents?)\b/i;
const SIGN_OFF =
  /^(?:yours \w+|(?:kind|best|warm)\w* (?:regards|wishes)|regards|sincerely|(?:many |with )?thanks|thank you)[,.]?$/i;
const STAFF_NAME = /^(?:Mr|Mrs|Ms|Miss|Dr)\.? (?![^,]*['’]s )/;
const MONTH_TITLE = new RegExp(`^${MONTH_PATTERN}$`, 'i');
const FORM_FIELD = /\.{5}|_{3}|^[☐□]/;
const SUBJECT_LINE = /^(?:re|subject):\s/i;

/**
 * Returns the block for `fragments[index]`, or `null` if it is only decoration.
 * Neighbouring fragments decide whether a short plain line is a heading.
 */
export function classifyFragment(
  fragments: Fragment[],
  index: number,
): Block | null {
  const fragment = fragments[index]!;
  if (fragment.type === 'tableRow') {
    return fragment.cells.some(hasWords) ? fragment : null;
  }
  const cells = removeBullet(fragment.text).split('\t');
  const text = cells.join(' ');
  if (!hasWords(text)) {
    return null;
  }
  if (fragment.style === 'heading') {
    return { type: 'heading', text };
  }
  if (fragment.style === 'listItem' || startsWithBullet(fragment.text)) {
    return { type: 'listItem', text };
  }
  if (cells.length > 1 && !FORM_FIELD.test(text)) {
    return { type: 'tableRow', cells };
  }
  return {
    type: isHeading(fragment, fragments, index) ? 'heading' : 'paragraph',
    text,
  };
}

function isHeading(
  { text, style, hasSpaceBefore }: TextFragment,
  fragments: Fragment[],
  index: number,
): boolean {
  if (!canBeHeading(text)) {
    return false;
  }
  if (
    style === 'prominent' ||
    SUBJECT_LINE.test(text) ||
    MONTH_TITLE.test(text)
  ) {
    return true;
  }
  const next = fragments[index + 1];
  if (
    !next ||
    !(hasSpaceBefore || followsSentence(fragments[index - 1])) ||
    !hasTitleShape(text) ||
    isInsideListOrSignature(fragments, index)
  ) {
    return false;
  }
  if (
    next.type === 'text' &&
    next.style !== 'plain' &&
    next.style !== 'listItem'
  ) {
    return false;
  }
  if (hasCells(fragments[index - 1]) && hasCells(next)) {
    return (
      countWords(text) < MAX_LIST_TITLE_WORDS && !/^\d|\d[.:]\d/.test(text)
    );
  }
  return (
    !isBareLine(next) ||
    text === text.toUpperCase() ||
    (countWords(text) <= MAX_LIST_TITLE_WORDS &&
      next.text.length > 1.4 * text.length)
  );
}

function canBeHeading(text: string): boolean {
  return (
    text.length <= MAX_PROMINENT_HEADING_LENGTH &&
    /[a-z][\w.]/i.test(text) &&
    !/(?:\w\w\.|[,;])$/.test(text) &&
    !GREETING.test(text) &&
    !isSignOff(text) &&
    !FORM_FIELD.test(text)
  );
}

function hasTitleShape(text: string): boolean {
  const maxWordCount = endsSentence(text) ? 3 : MAX_PLAIN_HEADING_WORDS;
  return (
    text.length <= MAX_PLAIN_HEADING_LENGTH &&
    countWords(text) <= maxWordCount &&
    !startsInLowerCase(text) &&
    !startsWithLabel(text) &&
    !startsWithDate(text) &&
    !STAFF_NAME.test(text) &&
    !/:$|[£$€@]|https?:|\d{5}|[a-z]{3}[.!?] |\b(?:please|will|must|I)\b/i.test(
      text,
    )
  );
}

function hasCells(fragment: Fragment | undefined): boolean {
  return fragment !== undefined && getFragmentText(fragment).includes('\t');
}

function followsSentence(previous: Fragment | undefined): boolean {
  return (
    previous?.type !== 'text' ||
    endsSentence(previous.text) ||
    GREETING.test(previous.text)
  );
}

/** A bare line has no bullet, no cells and no final punctuation. */
function isBareLine(fragment: Fragment): fragment is TextFragment {
  return (
    fragment.type === 'text' &&
    fragment.style === 'plain' &&
    fragment.text.length <= MAX_PLAIN_HEADING_LENGTH &&
    !/[.!?:]$|\t/.test(fragment.text) &&
    !startsWithBullet(fragment.text) &&
    !GREETING.test(fragment.text)
  );
}

function isSignOff(text: string): boolean {
  return SIGN_OFF.test(text) || (text.endsWith(',') && !GREETING.test(text));
}

/** True if only evenly spaced bare lines lie between it and a colon or sign-off. */
function isInsideListOrSignature(
  fragments: Fragment[],
  index: number,
): boolean {
  const { hasSpaceBefore } = fragments[index] as TextFragment;
  const preceding = fragments.slice(
    Math.max(0, index - MAX_LIST_LENGTH),
    index,
  );
  for (const fragment of preceding.reverse()) {
    if (fragment.type !== 'text') {
      return false;
    }
    if (fragment.text.endsWith(':') || isSignOff(fragment.text)) {
      return true;
    }
    if (fragment.hasSpaceBefore !== hasSpaceBefore || !isBareLine(fragment)) {
      return false;
    }
  }
  return false;
}
