import { getDayDifference } from '../../date/localDate';
import type { LocalDate } from '../../date/types';
import type { OrganId } from '../entry/organs';
import { DEFAULT_SEVERITY, type NamedSymptomEntry, type Symptom } from '../entry/types';

const MAX_PREFILL_AGE_DAYS = 3;

/** These happen and are over, so that repeating one by default would invent an episode. */
const ONE_TIME_SYMPTOM_IDS = ['fainting', 'dizziness-or-fainting', 'nosebleeds'];

/** A symptom is listed only if its name implies the organ. Assigning any other would be a diagnosis. */
const SYMPTOM_IDS_BY_IMPLIED_ORGAN: [OrganId, string[]][] = [
  ['lungs', ['cough', 'breathlessness', 'wheezing']],
  ['joints', ['joint-pain', 'joint-swelling']],
  ['eyes', ['red-or-painful-eyes', 'dry-eyes', 'blurred-vision', 'floaters', 'light-sensitivity']],
  ['skin', ['rash', 'skin-lumps', 'skin-sores']],
  ['lymph-nodes', ['swollen-lymph-nodes']],
];

/** What the journal holds about one symptom before the day that is being logged. */
export interface SymptomHistory {
  symptom: Symptom;
  /** True if it was present on one of the latest logged days. */
  isRecent: boolean;
  /** The last day with an entry, and the highest severity of that day. */
  lastRating: { date: LocalDate; severity: number } | null;
  /** The last day log that rated it. */
  lastLogDate: LocalDate | null;
  lastOrganIds: OrganId[];
}

export interface RowValues {
  isChecked: boolean;
  severity: number;
  organIds: OrganId[];
}

export interface DayLogRow extends Pick<SymptomHistory, 'symptom' | 'lastRating'> {
  /** False for a symptom that appears only through "Add symptoms". */
  isListed: boolean;
  /** True if "Same as last time" checks it. */
  isRepeatable: boolean;
  initialValues: RowValues;
  /** The rating in the stored log of this day. */
  storedEntry: NamedSymptomEntry | null;
  /** The most severe entry of this day besides `storedEntry`. The log never changes it. */
  separateEntry: NamedSymptomEntry | null;
}

export interface DayLogSources {
  date: LocalDate;
  isStored: boolean;
  /** The last earlier day with a day log or "No symptoms today". */
  previousLogDate: LocalDate | null;
  histories: SymptomHistory[];
  /** Every entry of `date`, most severe first. */
  entries: NamedSymptomEntry[];
}

function getImpliedOrganId(symptomId: string): OrganId {
  return SYMPTOM_IDS_BY_IMPLIED_ORGAN.find(([, symptomIds]) => symptomIds.includes(symptomId))?.[0] ?? 'whole-body';
}

/** Returns one row for each of `histories`, in their order. */
export function createDayLogRows({ date, isStored, previousLogDate, histories, entries }: DayLogSources): DayLogRow[] {
  const isPreviousLogRecent =
    previousLogDate !== null && getDayDifference(previousLogDate, date) <= MAX_PREFILL_AGE_DAYS;
  const lastRatedLogDate = histories.reduce(
    (latest, { lastLogDate }) => (lastLogDate && lastLogDate > latest ? lastLogDate : latest),
    '',
  );

  return histories.map(({ symptom, isRecent, lastRating, lastLogDate, lastOrganIds }) => {
    const ownEntries = entries.filter(entry => entry.symptomId === symptom.id);
    const storedEntry = ownEntries.find(entry => entry.dayLogId !== null) ?? null;
    const separateEntry = ownEntries.find(entry => entry !== storedEntry) ?? null;
    const isListed = ownEntries.length > 0 || (isRecent && !symptom.isHidden);
    const isRepeatable =
      isListed &&
      !isStored &&
      !separateEntry &&
      !ONE_TIME_SYMPTOM_IDS.includes(symptom.id) &&
      lastRating !== null &&
      lastRating.date >= lastRatedLogDate;
    const initialValues = {
      isChecked: storedEntry !== null || (isRepeatable && isPreviousLogRecent && lastLogDate === previousLogDate),
      severity: (storedEntry ?? separateEntry ?? lastRating)?.severity ?? DEFAULT_SEVERITY,
      organIds: storedEntry?.organIds ?? (lastOrganIds.length > 0 ? lastOrganIds : [getImpliedOrganId(symptom.id)]),
    };
    return { symptom, lastRating, isListed, isRepeatable, initialValues, storedEntry, separateEntry };
  });
}
