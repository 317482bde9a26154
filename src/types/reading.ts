import type { IsoDate } from './dates';
import type { Draft } from './drafts';
import type { ReaderMode } from './imports';

export type UnreadableReason =
  | 'empty'
  | 'locked'
  | 'corrupt'
  | 'unknownFormat'
  | 'tooLarge'
  | 'tooMuchText'
  | 'linkOnly';

export type ReadingNotice =
  | { type: 'pagesOmitted'; readCount: number; totalCount: number }
  | { type: 'draftsOmitted'; keptCount: number; totalCount: number }
  /** One file or attachment of several could not be read. */
  | { type: 'fileOmitted'; fileName: string; reason: UnreadableReason };

export interface ReadingProgress {
  stage: 'extracting' | 'recognizing' | 'model';
  completedCount: number;
  totalCount: number;
}

export interface ReadingResult {
  drafts: Draft[];
  notices: ReadingNotice[];
  readerMode: ReaderMode;
  /** The letter's own date, or `null` if it states none. */
  sentDate: IsoDate | null;
}
