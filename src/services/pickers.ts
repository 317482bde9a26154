import type { LocalFile } from './files';

/** Each method resolves to temporary copies, or to `[]` when cancelled. */
export interface Pickers {
  pickDocuments(): Promise<LocalFile[]>;
  pickPhotos(): Promise<LocalFile[]>;
  takePhoto(): Promise<LocalFile[]>;
}
