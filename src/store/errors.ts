import type { ValidationCode } from '../planner/validation';

/** Thrown by a command that read-only mode does not allow. */
export class ReadOnlyError extends Error {
  constructor() {
    super('Command rejected: purchases.isReadOnly is true');
    this.name = 'ReadOnlyError';
  }
}

/** Thrown by `createCore`. The database file is left as it was. */
export class DatabaseOpenError extends Error {
  constructor(
    readonly reason: 'unreadable' | 'newerVersion',
    readonly cause: unknown,
  ) {
    super(`Could not open the database: reason=${reason}`);
    this.name = 'DatabaseOpenError';
  }
}

/** Thrown by a command whose input breaks a rule. Never holds the input's text. */
export class ValidationError extends Error {
  constructor(readonly field: string, readonly code: ValidationCode) {
    super(`Invalid command input: field=${field}, code=${code}`);
    this.name = 'ValidationError';
  }
}

/** Thrown by a command whose target does not exist. */
export class NotFoundError extends Error {
  constructor(entityName: string, id: string) {
    super(`No ${entityName} has id=${id}`);
    this.name = 'NotFoundError';
  }
}
