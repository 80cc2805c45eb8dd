import { listEntryDetails } from '../entry/listEntryDetails';
import type { NamedSymptomEntry } from '../entry/types';
import { joinDetails } from '../text/format';
import type { Photo } from './types';

/** A photo is dated by its entry, because a library photo can be added long after it was taken. */
export interface TimelinePhoto {
  photo: Photo;
  entry: NamedSymptomEntry;
}

export interface PhotoPage {
  items: TimelinePhoto[];
  hasNextPage: boolean;
}

/** Returns `Rash · severity 3 · Skin · plaques`. */
export function describeTimelinePhoto({ entry }: TimelinePhoto): string {
  return joinDetails([entry.symptomName, `severity ${entry.severity}`, ...listEntryDetails(entry)]);
}

export function sortOldestFirst(items: readonly TimelinePhoto[]): TimelinePhoto[] {
  return [...items].sort(
    ({ entry: { time: left } }, { entry: { time: right } }) =>
      left.localDate.localeCompare(right.localDate) || left.instant - right.instant,
  );
}
