export interface LocalFile {
  /** An absolute path with no URI scheme. Never derived from `name`. */
  path: string;
  /** The sender's file name or subject; empty if none. For display only. */
  name: string;
  /** As declared by the sender. The format is detected from the content. */
  mimeType: string;
}

export interface FileStore {
  getSize(path: string): Promise<number>;
  /** Reads the whole file, or its first `maxBytes` bytes. */
  readBytes(path: string, maxBytes?: number): Promise<Uint8Array>;
  /** Returns the new file's path. The caller deletes it. */
  writeTemporaryFile(bytes: Uint8Array): Promise<string>;
  deleteFile(path: string): Promise<void>;
  /** Returns a URI that `Image` can load. */
  getUri(path: string): Promise<string>;
}
