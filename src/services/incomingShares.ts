import type { IsoDateTime } from '../types/dates';
import type { Unsubscribe } from '../types/subscriptions';
import type { LocalFile } from './files';

/** One letter awaiting review. Several files are the parts of that letter. */
export interface IncomingShare {
  id: string;
  receivedAt: IsoDateTime;
  files: LocalFile[];
  /** Set when the share receiver could not store an attachment. */
  failure: 'tooLarge' | 'copyFailed' | null;
}

/** The on-disk queue of letters that were shared, picked or pasted in. */
export interface IncomingShares {
  /** Returns the queue, oldest first. */
  listShares(): Promise<IncomingShare[]>;
  /** Moves `files` into the queue as one share. */
  addFiles(files: LocalFile[]): Promise<IncomingShare>;
  addText(text: string): Promise<IncomingShare>;
  /** Deletes the share and its files. Idempotent. */
  deleteShare(shareId: string): Promise<void>;
  /** Deletes picker copies, temporary files and incomplete shares. */
  deleteOrphanedFiles(): Promise<void>;
  /** Calls `listener` when another app may have added a share. */
  subscribe(listener: () => void): Unsubscribe;
}
