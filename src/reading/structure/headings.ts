import {
  getFragmentText,
  isBetweenRows,
  type Fragment,
  type TextFragment,
} from './fragments';
import {
  countWords,
  endsSentence,
  hasFormField,
  MONTH_PATTERN,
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
const DATELINE_LABEL =
  /^(?:date|sent|from|to|tel|(?:our )?ref|head ?teacher|principal)\b|^\w+ to:/i;
const SUBJECT_LINE = /^(?:re|subject):\s/i;

/** With no font data, a heading is known by its wording and its neighbors. */
export function isHeading(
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
  if (startsWithLabel(text)) {
    return isLetterTitle(text, fragments, index);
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
  if (isBetweenRows(fragments, index)) {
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
    !hasFormField(text)
  );
}

function hasTitleShape(text: string): boolean {
  const maxWordCount = endsSentence(text) ? 3 : MAX_PLAIN_HEADING_WORDS;
  return (
    text.length <= MAX_PLAIN_HEADING_LENGTH &&
    countWords(text) <= maxWordCount &&
    !startsInLowerCase(text) &&
    !startsWithDate(text) &&
    !STAFF_NAME.test(text) &&
    !/^\[|:$|[£$€@]|https?:|\d{5}|[a-z]{3}[.!?] |\b(?:please|will|must|I)\b/i.test(
      text,
    )
  );
}

/** True for "School Tour: 3rd Class" beside the greeting, unless other labels adjoin it. */
function isLetterTitle(
  text: string,
  fragments: Fragment[],
  index: number,
): boolean {
  const neighbors = [fragments[index - 1], fragments[index + 1]].map(fragment =>
    fragment ? getFragmentText(fragment) : '',
  );
  return (
    hasTitleShape(text) &&
    !DATELINE_LABEL.test(text) &&
    neighbors.some(neighbor => GREETING.test(neighbor)) &&
    !neighbors.some(startsWithLabel)
  );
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
