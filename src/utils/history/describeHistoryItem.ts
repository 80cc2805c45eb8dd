import { formatEventDates, getEventName } from '../care/event/describeEvent';
import { formatTestValue } from '../care/testResult/measureUnits';
import { SPECIALTIES } from '../care/visit/specialties';
import type { DateFormatter } from '../date/dateFormatter';
import { getLocalTime } from '../date/recordTime';
import type { LocalDate, LocalTime } from '../date/types';
import { summarizeDayLog } from '../logging/dayLog/summarizeDayLog';
import { listEntryDetails } from '../logging/entry/listEntryDetails';
import type { NamedSymptomEntry } from '../logging/entry/types';
import { formatFssMean, getFssTotal } from '../logging/scales/fss';
import type { RecordSource } from '../record/types';
import { capitalizeFirstLetter, formatCount, joinDetails } from '../text/format';
import { describeDoseRecord } from '../treatment/dose/describeDose';
import type { HistoryItem } from './types';

const SOURCE_LABELS: Record<RecordSource, string | null> = { phone: null, watch: 'From watch', import: 'Imported' };

export function getItemDate({ record }: HistoryItem): LocalDate {
  if ('time' in record) return record.time.localDate;
  if ('periods' in record) return record.periods[0].startDate;
  return 'localDate' in record ? record.localDate : record.startDate;
}

export function getItemTime({ record }: HistoryItem): LocalTime | null {
  if ('time' in record) return getLocalTime(record.time);
  return 'localTime' in record ? record.localTime : null;
}

function describeEntry(entry: NamedSymptomEntry): string {
  return joinDetails([
    entry.organIds.length === 0 && SOURCE_LABELS[entry.source],
    ...listEntryDetails(entry),
    entry.triggerNames.join(', '),
    entry.sleepQuality !== null && `sleep ${entry.sleepQuality} of 5`,
    entry.photos.length > 0 && formatCount(entry.photos.length, 'photo'),
  ]);
}

export function describeHistoryItem(
  item: HistoryItem,
  dateFormatter: DateFormatter,
): { title: string; details: string } {
  switch (item.kind) {
    case 'day-log':
      return { title: 'Day log', details: summarizeDayLog(item.record, item.entries) };
    case 'entry':
      return { title: item.record.symptomName, details: describeEntry(item.record) };
    case 'symptom-free-day':
      return {
        title: 'No symptoms',
        details: item.isOverridden ? 'Replaced by an entry on this day' : 'For the whole day',
      };
    case 'fss': {
      const total = getFssTotal(item.record.items);
      return { title: 'FSS check-in', details: `Mean ${formatFssMean(total)} · total ${total}` };
    }
    case 'fatigue-rating':
      return { title: `Fatigue now: ${item.record.rating} of 5`, details: SOURCE_LABELS[item.record.source] ?? '' };
    case 'dose':
      return describeDoseRecord(item.record, item.isReplaced);
    case 'course':
      return { title: item.record.name, details: 'Course start' };
    case 'medication':
      return { title: item.record.name, details: joinDetails(['Started', item.record.periods[0].dose]) };
    case 'intake':
      return {
        title: item.medicationName,
        details: joinDetails([capitalizeFirstLetter(item.record.status), item.medicationDose]),
      };
    case 'visit':
      return {
        title: SPECIALTIES[item.record.specialty].label,
        details: joinDetails(['Visit', item.record.clinician]),
      };
    case 'test-result':
      return { title: item.measureName, details: formatTestValue(item.record) };
    case 'event':
      return { title: getEventName(item.record), details: formatEventDates(item.record, dateFormatter) };
  }
}
