import { compareDates } from '../../date/localDate';
import type { RecordTime } from '../../date/types';
import { summarizeEntry } from '../entry/listEntryDetails';
import type { NamedSymptomEntry } from '../entry/types';
import type { Photo } from './types';

export interface TimelinePhoto {
  photo: Photo;
  entryId: string;
  /** The time of the entry, because a library photo can be added long after it was taken. */
  time: RecordTime;
  /** `Photo`, or `Photo 2 of 3` if the entry has several. */
  title: string;
  /** `Rash · severity 3 · Skin · plaques` */
  description: string;
}

export interface PhotoPage {
  items: TimelinePhoto[];
  hasNextPage: boolean;
}

export function listTimelinePhotos(entry: NamedSymptomEntry): TimelinePhoto[] {
  const { id: entryId, time, photos } = entry;
  const description = summarizeEntry(entry);
  return photos.map((photo, index) => {
    const title = photos.length > 1 ? `Photo ${index + 1} of ${photos.length}` : 'Photo';
    return { photo, entryId, time, title, description };
  });
}

export function sortOldestFirst(items: readonly TimelinePhoto[]): TimelinePhoto[] {
  return [...items].sort(
    ({ time: left }, { time: right }) => compareDates(left.localDate, right.localDate) || left.instant - right.instant,
  );
}
