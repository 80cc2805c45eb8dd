import { formatCount, formatDecimal } from '../text/format';
import { REPORT_SECTIONS, type SectionId } from './sections';

// The report is one HTML string with its photos inline, which the JavaScript heap and the web view both hold.
// These limits keep that string under about 15 MB.
export const MAX_REPORT_PHOTO_COUNT = 24;
const MAX_REPORT_PHOTO_BYTES = 9_000_000;
const MAX_REPORT_NOTE_COUNT = 2000;
const MAX_REPORT_NOTE_CHARACTERS = 300_000;

export interface AppendixSizes {
  noteCount: number;
  noteCharacterCount: number;
  /** Of the chosen photos. */
  photoCount: number;
  /** Of the first MAX_REPORT_PHOTO_COUNT photos. */
  photoBytes: number;
}

/** An appendix exceeds its limit. `message` is user-facing. */
export class AppendixLimitError extends Error {
  override name = 'AppendixLimitError';
}

interface AppendixLimit {
  sectionId: SectionId;
  sizeKey: keyof AppendixSizes;
  maximum: number;
  formatSize(size: number): string;
}

const APPENDIX_LIMITS: AppendixLimit[] = [
  {
    sectionId: 'notes',
    sizeKey: 'noteCount',
    maximum: MAX_REPORT_NOTE_COUNT,
    formatSize: size => formatCount(size, 'note'),
  },
  {
    sectionId: 'notes',
    sizeKey: 'noteCharacterCount',
    maximum: MAX_REPORT_NOTE_CHARACTERS,
    formatSize: size => `${formatCount(size, 'character')} of notes`,
  },
  {
    sectionId: 'photos',
    sizeKey: 'photoCount',
    maximum: MAX_REPORT_PHOTO_COUNT,
    formatSize: size => formatCount(size, 'photo'),
  },
  {
    sectionId: 'photos',
    sizeKey: 'photoBytes',
    maximum: MAX_REPORT_PHOTO_BYTES,
    formatSize: size => `${formatDecimal(Math.ceil(size / 100_000) / 10)} MB of photos`,
  },
];

/** Returns the user-facing error for the first appendix in `sectionIds` that is too large, or undefined. */
export function validateAppendixSizes(sizes: AppendixSizes, sectionIds: readonly SectionId[]): string | undefined {
  const limit = APPENDIX_LIMITS.find(
    ({ sectionId, sizeKey, maximum }) => sectionIds.includes(sectionId) && sizes[sizeKey] > maximum,
  );
  if (!limit) return undefined;
  const { sectionId, sizeKey, maximum, formatSize } = limit;
  const [sizeText, maximumText] = [sizes[sizeKey], maximum].map(formatSize);
  return sectionId === 'photos'
    ? `You chose ${sizeText}, and a report holds up to ${maximumText}. Choose fewer photos or switch off “Photos”.`
    : `These dates have ${sizeText}, and a report holds up to ${maximumText}. Choose fewer days or switch off “${REPORT_SECTIONS[sectionId].label}”.`;
}

export function describePhotoChoice(chosenCount: number, totalCount: number): string {
  return `${chosenCount} of ${formatCount(totalCount, 'photo')}`;
}
