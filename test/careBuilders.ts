import { saveProfile } from '../src/api/care/profile/profileRepository';
import { insertRows } from '../src/api/database/insertRows';
import type { JournalContext } from '../src/api/JournalContext';
import type { HealthEvent } from '../src/utils/care/event/types';
import type { Profile } from '../src/utils/care/profile/types';
import type { TestResult } from '../src/utils/care/testResult/types';
import type { Visit } from '../src/utils/care/visit/types';
import { createId } from '../src/utils/record/createId';

export function buildEvent(startDate: string, overrides: Partial<HealthEvent> = {}): HealthEvent {
  const dates = { datePrecision: 'day', startDate, endDate: startDate } as const;
  return { id: createId(), kind: 'flare', title: '', ...dates, note: '', ...overrides };
}

export function buildTestResult(localDate: string, measureId: string, value: number, unit: string): TestResult {
  return { id: createId(), localDate, measureId, qualifier: null, value, unit };
}

export function buildVisit(localDate: string, specialty: Visit['specialty'], overrides: Partial<Visit> = {}): Visit {
  return {
    id: createId(),
    localDate,
    localTime: null,
    specialty,
    clinician: '',
    questions: '',
    notes: '',
    ...overrides,
  };
}

export function storeProfile({ database, clock }: JournalContext, changes: Partial<Profile>): Promise<void> {
  return database.runTransaction(transaction => saveProfile(transaction, changes, clock.getNow()));
}

/** Stores a prednisone course with `steps`, as if it had been planned long ago. */
export async function storePlan(
  { database }: JournalContext,
  steps: [startDate: string, endDate: string, doseMg: number][],
): Promise<void> {
  const id = createId();
  await insertRows(database, 'treatment_course', [
    { id, updated_at: 1, name: 'Taper', start_date: steps[0]?.[0] ?? null, taper_notes: '' },
  ]);
  await insertRows(
    database,
    'taper_step',
    steps.map(([start_date, end_date, dose_mg]) => ({
      course_id: id,
      start_date,
      end_date,
      drug: 'prednisone',
      dose_mg,
    })),
  );
}
