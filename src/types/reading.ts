import type { LetterDocument } from '../reading/document';
import type { LocalFile } from '../services/files';
import type { IsoDate } from './dates';
import type { Draft } from './drafts';
import type { ReaderMode } from './imports';
import type { ItemKind } from './items';

export type FileFormat = 'pdf' | 'image' | 'word' | 'email' | 'html' | 'text';

export type UnreadableReason =
  | 'empty'
  | 'locked'
  | 'corrupt'
  | 'unknownFormat'
  | 'unknownEncoding'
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

export interface ReadingOptions {
  signal?: AbortSignal;
  onProgress?(progress: ReadingProgress): void;
}

export interface LoadedFile extends LocalFile {
  format: FileFormat;
}

export interface LoadedLetter {
  document: LetterDocument;
  notices: ReadingNotice[];
  /** The shared files that could be read, in order. Excludes attachments. */
  files: LoadedFile[];
}

/** An item as the language model returned it, not yet checked against the letter. */
export interface ModelItem {
  title: string;
  kind: ItemKind;
  /** As the letter writes it, or formatted `YYYY-MM-DD`. */
  date: string | null;
  /** A name, year group or class. */
  child: string | null;
  /** In major units, such as 12.5. */
  amount: number | null;
}

export interface ReadingResult {
  drafts: Draft[];
  notices: ReadingNotice[];
  readerMode: ReaderMode;
  /** The letter's own date, or `null` if it states none. */
  sentDate: IsoDate | null;
}
