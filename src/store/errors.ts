/** Thrown by a command that read-only mode does not allow. */
export class ReadOnlyError extends Error {
  constructor() {
    super('Command rejected: purchases.isReadOnly is true');
    this.name = 'ReadOnlyError';
  }
}
