import type { LocalDate } from '../../date/types';
import type { CatalogItem, RecordSource, TimedRecord } from '../../record/types';
import type { Photo } from '../photo/types';
import type { CoughCharacter, LesionType } from './characteristics';
import type { OrganId } from './organs';

export const MAX_SEVERITY = 10;
export const DEFAULT_SEVERITY = 5;

export interface Symptom extends CatalogItem {
  isRespiratory: boolean;
}

export type Trigger = CatalogItem;

export interface SymptomEntry extends TimedRecord {
  symptomId: string;
  /** Integer in [0, MAX_SEVERITY]. */
  severity: number;
  /** Empty only for a watch or imported entry. */
  organIds: OrganId[];
  /** Integer in [0, 4]. */
  mmrc: number | null;
  /** If `mmrc` was copied from an earlier entry, the day on which the user chose it. Otherwise null. */
  mmrcChosenDate: LocalDate | null;
  coughCharacter: CoughCharacter | null;
  lesionType: LesionType | null;
  /** Integer in [1, 5]. */
  sleepQuality: number | null;
  triggerIds: string[];
  photos: Photo[];
  notes: string;
  source: RecordSource;
  /** The day log that the entry is a rating of, or null for a single entry. */
  dayLogId: string | null;
}

/** An entry together with the current names of its symptom and triggers. */
export interface NamedSymptomEntry extends SymptomEntry {
  symptomName: string;
  triggerNames: string[];
}

/** A "No symptoms today" mark. An entry above 0 on the same day overrides it. */
export type SymptomFreeDay = TimedRecord;
