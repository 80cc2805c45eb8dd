export type ArchiveErrorCode =
  | 'wrong-code'
  | 'unreadable'
  | 'damaged'
  | 'unrecognized-format'
  | 'newer-format'
  | 'unexpected-entries'
  | 'too-large'
  | 'stale-preview';

export class ArchiveError extends Error {
  override name = 'ArchiveError';
  readonly code: ArchiveErrorCode;

  constructor(code: ArchiveErrorCode, message: string) {
    super(message);
    this.code = code;
  }
}

export class InsufficientSpaceError extends Error {
  override name = 'InsufficientSpaceError';
  readonly missingBytes: number;

  constructor(requiredBytes: number, freeBytes: number) {
    super(`freeBytes must be at least ${requiredBytes}, received ${freeBytes}`);
    this.missingBytes = requiredBytes - freeBytes;
  }
}

export function isWrongCodeError(error: unknown): boolean {
  return error instanceof ArchiveError && error.code === 'wrong-code';
}
