import type { IsoDateTime } from './dates';

export type ReaderMode = 'model' | 'rules';

/** A reviewed and saved letter. The document itself is not kept. */
export interface ImportRecord {
  /** The id of the share that it came from. */
  id: string;
  fileName: string;
  mimeType: string;
  receivedAt: IsoDateTime;
  readerMode: ReaderMode;
  /** The count of items that it created. */
  itemCount: number;
  /** The count of existing items that it changed or cancelled. */
  updatedCount: number;
}
