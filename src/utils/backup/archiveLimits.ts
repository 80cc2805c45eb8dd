export const MAX_ARCHIVE_BYTES = 20e9;
export const MAX_ARCHIVE_FILE_COUNT = 100_000;
