import { formatEventDates, getEventName } from '../care/event/describeEvent';
import { formatTestValue } from '../care/testResult/measureUnits';
import { getVisitTitle } from '../care/visit/specialties';
import type { DateFormatter } from '../date/dateFormatter';
import type { LocalDate } from '../date/types';
import { summarizeDayLog } from '../logging/dayLog/summarizeDayLog';
import { listEntryDetails } from '../logging/entry/listEntryDetails';
import type { NamedSymptomEntry } from '../logging/entry/types';
import { formatFssMean, getFssTotal } from '../logging/scales/fss';
import type { RecordKind } from '../record/recordKinds';
import type { RecordSource } from '../record/types';
import { formatCount, joinDetails } from '../text/format';
import { describeDoseRecord } from '../treatment/dose/describeDose';
import { describePeriod } from '../treatment/medication/describeSchedule';
import type { MedicationChange } from '../treatment/medication/medicationChanges';
import type { IntakeStatus } from '../treatment/medication/types';
import { getItemDate, getItemTime } from './itemIdentity';
import type { HistoryItem } from './types';

/** Everything that a row shows. */
export interface RowDescription {
  icon: RecordKind | 'upcoming' | 'edit';
  /** Replaces the icon. */
  severity?: number;
  title: string;
  details: string;
  /** The user's own text, of any length. */
  note?: string;
  timeText?: string;
  /** Asks for the user's attention. */
  prompt?: string;
}

export interface DescriptionContext {
  dateFormatter: DateFormatter;
  today: LocalDate;
}

type ItemText = Omit<RowDescription, 'icon'>;

/** The titles of the kinds whose records have no name. Search finds them too. */
export const FIXED_TITLES = {
  'day-log': 'Day log',
  'symptom-free-day': 'No symptoms',
  fss: 'FSS check-in',
  'fatigue-rating': 'Fatigue now',
} as const;

export const INTAKE_STATUS_LABELS: Record<IntakeStatus, string> = { taken: 'Taken', skipped: 'Skipped' };

const SOURCE_LABELS: Record<RecordSource, string | null> = { phone: null, watch: 'From watch', import: 'Imported' };

const CHANGE_LABELS: Record<MedicationChange['kind'] | 'course-start' | 'course-end', [past: string, planned: string]> =
  {
    started: ['Started', 'Starts'],
    restarted: ['Restarted', 'Restarts'],
    changed: ['Changed', 'Changes'],
    stopped: ['Stopped', 'Stops'],
    'course-start': ['Course started', 'Course starts'],
    'course-end': ['Course ended', 'Course ends'],
  };

function describeEntry(entry: NamedSymptomEntry): ItemText {
  const hasOrgans = entry.organIds.length > 0;
  return {
    severity: entry.severity,
    title: entry.symptomName,
    details: joinDetails([
      !hasOrgans && SOURCE_LABELS[entry.source],
      ...listEntryDetails(entry),
      entry.triggerNames.join(', '),
      entry.sleepQuality !== null && entry.dayLogId === null && `sleep ${entry.sleepQuality} of 5`,
      entry.photos.length > 0 && formatCount(entry.photos.length, 'photo'),
    ]),
    note: entry.notes,
    prompt: entry.source === 'watch' && !hasOrgans ? 'Add details' : undefined,
  };
}

function describeContent(item: HistoryItem, { dateFormatter, today }: DescriptionContext): ItemText {
  const getChangeLabel = (change: keyof typeof CHANGE_LABELS): string =>
    CHANGE_LABELS[change][getItemDate(item) > today ? 1 : 0];

  switch (item.kind) {
    case 'day-log':
      return {
        severity: item.entries.length > 0 ? Math.max(...item.entries.map(entry => entry.severity)) : undefined,
        title: FIXED_TITLES[item.kind],
        details: summarizeDayLog(item.record, item.entries),
        note: item.record.notes,
        // It covers the whole day.
        timeText: undefined,
      };
    case 'entry':
      return describeEntry(item.record);
    case 'symptom-free-day':
      return {
        title: FIXED_TITLES[item.kind],
        details: item.isOverridden ? 'Replaced by an entry on this day' : 'For the whole day',
      };
    case 'fss': {
      const total = getFssTotal(item.record.items);
      return { title: FIXED_TITLES[item.kind], details: `Mean ${formatFssMean(total)} · total ${total}` };
    }
    case 'fatigue-rating':
      return { title: `Fatigue now: ${item.record.rating} of 5`, details: SOURCE_LABELS[item.record.source] ?? '' };
    case 'dose':
      return describeDoseRecord(item.record, item);
    case 'course':
      return {
        title: item.record.name,
        details: getChangeLabel(item.isEnd ? 'course-end' : 'course-start'),
        note: item.isEnd ? '' : item.record.taperNotes,
      };
    case 'medication': {
      const { kind, period, previousPeriod } = item.change;
      const title = item.record.name;
      if (kind === 'stopped') {
        return { title, details: joinDetails([getChangeLabel(kind), period.dose]), note: period.endReason };
      }
      const replacedPeriod = kind === 'changed' ? previousPeriod : null;
      const details = joinDetails([
        getChangeLabel(kind),
        describePeriod(period, dateFormatter.formatTime),
        replacedPeriod?.dose && replacedPeriod.dose !== period.dose && `Before: ${replacedPeriod.dose}`,
      ]);
      return { title, details, note: replacedPeriod?.endReason };
    }
    case 'intake':
      return {
        title: item.medicationName,
        details: joinDetails([
          INTAKE_STATUS_LABELS[item.record.status],
          item.medicationDose,
          item.record.isExtra && 'Extra dose',
        ]),
      };
    case 'visit': {
      const { specialty, clinician, notes, questions } = item.record;
      return { title: getVisitTitle(specialty), details: clinician, note: joinDetails([notes, questions]) };
    }
    case 'test-result':
      return { title: item.measureName, details: formatTestValue(item.record) };
    case 'event':
      return {
        title: getEventName(item.record),
        details: formatEventDates(item.record, dateFormatter),
        note: item.record.note,
      };
  }
}

export function describeHistoryItem(item: HistoryItem, context: DescriptionContext): RowDescription {
  const localTime = getItemTime(item);
  return {
    icon: item.kind,
    timeText: localTime ? context.dateFormatter.formatTime(localTime) : undefined,
    ...describeContent(item, context),
    ...(item.isFutureDated && { prompt: 'Dated in the future, so not counted' }),
  };
}
