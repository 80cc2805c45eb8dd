import { eventRepository } from '../../src/api/care/event/eventRepository';
import { saveProfile } from '../../src/api/care/profile/profileRepository';
import type { SqlExecutor } from '../../src/api/database/Database';
import type { HealthEvent } from '../../src/utils/care/event/types';
import type { Profile } from '../../src/utils/care/profile/types';
import { addDays } from '../../src/utils/date/localDate';
import type { Instant } from '../../src/utils/date/types';
import type { Timeline } from './timeline';

type EventContent = Pick<HealthEvent, 'kind' | 'startDate' | 'endDate'> & Partial<HealthEvent>;

const DIAGNOSIS_YEARS_AGO = 11;
const DEVICE_YEARS_AGO = 5;

function listEventContents({ today, flarePeaks }: Timeline, diagnosisYear: number, deviceYear: number): EventContent[] {
  const getDates = (startDaysAgo: number, endDaysAgo: number): Pick<HealthEvent, 'startDate' | 'endDate'> => ({
    startDate: addDays(today, -startDaysAgo),
    endDate: addDays(today, -endDaysAgo),
  });
  const [latestPeak = 0] = flarePeaks;
  return [
    {
      kind: 'procedure',
      title: 'lymph node biopsy',
      datePrecision: 'year',
      startDate: `${diagnosisYear}-01-01`,
      endDate: `${diagnosisYear}-12-31`,
    },
    {
      kind: 'procedure',
      title: 'ICD implanted',
      datePrecision: 'month',
      startDate: `${deviceYear}-03-01`,
      endDate: `${deviceYear}-03-31`,
    },
    ...flarePeaks.map((peak): EventContent => ({ kind: 'flare', ...getDates(peak + 19, peak + 6) })),
    {
      kind: 'hospital-stay',
      title: 'two ICD shocks',
      note: 'Admitted through the emergency department. Device checked and settings changed.',
      ...getDates(latestPeak + 5, latestPeak - 2),
    },
    { kind: 'flare', title: 'left eye', note: 'Red and sore in bright light.', ...getDates(39, 32) },
  ];
}

/** Inserts the events, and a profile that names no person. */
export async function insertSampleEvents(transaction: SqlExecutor, timeline: Timeline, now: Instant): Promise<void> {
  const { today, createId } = timeline;
  const diagnosisYear = parseInt(today, 10) - DIAGNOSIS_YEARS_AGO;
  const deviceYear = parseInt(today, 10) - DEVICE_YEARS_AGO;
  const events = listEventContents(timeline, diagnosisYear, deviceYear).map((content): HealthEvent => ({
    id: createId(content.startDate),
    title: '',
    datePrecision: 'day',
    note: '',
    ...content,
  }));
  const profile: Partial<Profile> = {
    birthDate: '1974-05-12',
    diagnosis: 'Sarcoidosis',
    diagnosisYear: String(diagnosisYear),
    diagnosisBasis: 'Lymph node biopsy',
    organIds: ['lungs', 'heart', 'eyes'],
    otherConditions: ['osteopenia'],
    devices: [`ICD, ${deviceYear}`],
    allergies: ['penicillin'],
    careTeam: ['Sarcoidosis clinic, 020 7946 0123', 'Device clinic, 020 7946 0456'],
  };
  await eventRepository.insertRecords(transaction, events, now);
  await saveProfile(transaction, profile, now, () => createId(today));
}
