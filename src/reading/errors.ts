import type { UnreadableReason } from '../types/reading';

export class UnreadableFileError extends Error {
  readonly reason: UnreadableReason;

  constructor(reason: UnreadableReason) {
    super(`Unreadable file: ${reason}`);
    this.name = 'UnreadableFileError';
    this.reason = reason;
  }
}

/** Thrown by `loadLetter` once its `signal` is aborted. */
export class ReadingAbortedError extends Error {
  constructor() {
    super('Reading was aborted');
    this.name = 'ReadingAbortedError';
  }
}
