import type { IsoDate } from '../types/dates';

/**
 * A unit of a letter in reading order. Wrapped lines are rejoined; a line break
 * that the author intended starts a new block. Text has no bullets or markup.
 */
export type Block =
  | { type: 'heading' | 'paragraph' | 'listItem'; text: string }
  /** Consecutive rows form a table. Empty cells are kept, so columns align. */
  | { type: 'tableRow'; cells: string[] };

/** A letter with its file format and page layout resolved. */
export interface LetterDocument {
  /** An email's subject is its first heading; attachments follow its body. */
  blocks: Block[];
  /** From metadata such as an email's Date header, never from body text. */
  sentDate: IsoDate | null;
  /** An email's sender, as "Name <address>". */
  sender: string | null;
}

/** Returns the text of `block` on one line, with " | " between table cells. */
export function getBlockText(block: Block): string {
  return block.type === 'tableRow' ? block.cells.join(' | ') : block.text;
}
