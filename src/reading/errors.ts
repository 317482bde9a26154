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

/** Maps a failure of a parser or of the `Reader` to the cause that the user sees. */
export function getUnreadableReason(error: unknown): UnreadableReason {
  if (error instanceof UnreadableFileError) {
    return error.reason;
  }
  const code = (error as { code?: unknown } | null)?.code;
  return code === 'locked' || code === 'tooLarge' ? code : 'corrupt';
}
