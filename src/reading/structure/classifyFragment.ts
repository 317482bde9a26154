import type { Block } from '../document';
import { isBetweenRows, type Fragment } from './fragments';
import { isHeading } from './headings';
import {
  hasFormField,
  hasWords,
  removeBullet,
  startsWithBullet,
  WEEKDAY_PATTERN,
} from './textShape';

/** The top row of a timetable, which may arrive as one line. */
const WEEKDAY_HEADER = new RegExp(
  `^${WEEKDAY_PATTERN}(?:[ |]+${WEEKDAY_PATTERN}){2,6}$`,
  'i',
);

/**
 * Returns the block for `fragments[index]`, or `null` if it is only decoration.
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
  if (WEEKDAY_HEADER.test(text)) {
    return { type: 'tableRow', cells: text.split(/[ |]+/) };
  }
  if (fragment.style === 'heading') {
    return { type: 'heading', text };
  }
  if (fragment.style === 'listItem' || startsWithBullet(fragment.text)) {
    return { type: 'listItem', text };
  }
  if (cells.length > 1 && !hasFormField(text)) {
    return { type: 'tableRow', cells };
  }
  if (isHeading(fragment, fragments, index)) {
    return { type: 'heading', text };
  }
  // A row whose cells were not told apart must not split its table in two.
  return isBetweenRows(fragments, index) && !/[.!?:]$/.test(text)
    ? { type: 'tableRow', cells }
    : { type: 'paragraph', text };
}
