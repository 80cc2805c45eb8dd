import { formatCount } from '../text/format';
import { ArchiveError, type ArchiveErrorCode, InsufficientSpaceError } from './ArchiveError';
import { MAX_ARCHIVE_BYTES, MAX_ARCHIVE_FILE_COUNT } from './archiveLimits';
import { formatByteSize } from './formatByteSize';

const LIMITS = `${formatByteSize(MAX_ARCHIVE_BYTES)} and ${formatCount(MAX_ARCHIVE_FILE_COUNT, 'file')}`;

const MESSAGES_BY_ERROR_CODE: Record<ArchiveErrorCode, string> = {
  'wrong-code': 'This code does not open the backup. Check it against your copy.',
  unreadable: 'This file is incomplete, or is not a zip file. Copy or download the backup again.',
  damaged: 'This file has been damaged or changed since Firn made it. Try another copy or an earlier backup.',
  'unrecognized-format':
    'This zip file is not a Firn backup. Choose a file made with “Back up now” or “Export everything”.',
  'newer-format': 'This file was made by a newer version of Firn. Update Firn, then try again.',
  'unexpected-entries':
    'This zip holds files that do not belong in a Firn backup. Choose the file exactly as Firn saved it, and check that Firn is up to date.',
  'stale-preview':
    'What is due has changed since this preview was made. Nothing was restored. Check it again, then restore.',
  'too-large': `This file is too large. Firn restores up to ${LIMITS}.`,
};

function describeMissingSpace({ missingBytes }: InsufficientSpaceError): string {
  return `There is not enough free space on this phone. Free up about ${formatByteSize(missingBytes)}, then try again.`;
}

export function describeRestoreFailure(error: unknown): string {
  if (error instanceof InsufficientSpaceError) return describeMissingSpace(error);
  if (error instanceof ArchiveError) return MESSAGES_BY_ERROR_CODE[error.code];
  return 'Could not restore from this file. Your journal has not been changed, so you can try again.';
}

/** `subject` completes "Could not make the …". */
export function describeArchivingFailure(error: unknown, subject: 'backup' | 'export'): string {
  if (error instanceof InsufficientSpaceError) return describeMissingSpace(error);
  if (error instanceof ArchiveError && error.code === 'too-large') {
    return `Your journal is too large for one ${subject}, which holds up to ${LIMITS}.`;
  }
  return `Could not make the ${subject}. Your journal has not been changed, so you can try again.`;
}
