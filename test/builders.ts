import type { RecordRepository } from '../src/api/database/recordRepository';
import type { JournalContext } from '../src/api/JournalContext';
import { insertEntries } from '../src/api/logging/entry/entryRepository';
import { createRecordTime } from '../src/utils/date/recordTime';
import type { RecordTime } from '../src/utils/date/types';
import { createEmptyDetails } from '../src/utils/logging/entry/createEmptyDetails';
import type { SymptomEntry } from '../src/utils/logging/entry/types';
import type { FssCheckIn } from '../src/utils/logging/scales/types';
import { createId } from '../src/utils/record/createId';
import { DOSE_DEFAULTS } from '../src/utils/treatment/dose/createDose';
import type { SteroidDose } from '../src/utils/treatment/dose/types';

/** Accepts `2027-01-07`, `2027-01-07T08:05` or `2027-01-07T08:05-05:00`. The defaults are noon and UTC. */
export function buildTime(text: string): RecordTime {
  const [, date, time = '12:00', offset = 'Z'] = /^(.{10})(?:T(.{5})(.+)?)?$/.exec(text) ?? [];
  const instant = Date.parse(`${date}T${time}${offset}`);
  return createRecordTime(instant, (Date.parse(`${date}T${time}Z`) - instant) / 60_000);
}

export function buildEntry(time: string, overrides: Partial<SymptomEntry> = {}): SymptomEntry {
  return {
    id: createId(),
    time: buildTime(time),
    symptomId: 'joint-pain',
    severity: 5,
    ...createEmptyDetails(),
    organIds: ['joints'],
    source: 'phone',
    ...overrides,
  };
}

export function buildCough(time: string, severity: number, mmrc: SymptomEntry['mmrc'] = null): SymptomEntry {
  return buildEntry(time, { symptomId: 'cough', organIds: ['lungs'], severity, mmrc });
}

export function buildDose(time: string, doseMg: number, overrides: Partial<SteroidDose> = {}): SteroidDose {
  return {
    id: createId(),
    time: buildTime(time),
    drug: 'prednisone',
    doseMg,
    alternateDoseMg: null,
    ...DOSE_DEFAULTS,
    ...overrides,
  };
}

export function buildFssCheckIn(time: string, itemValue: number): FssCheckIn {
  return { id: createId(), time: buildTime(time), items: Array(9).fill(itemValue) };
}

export function storeEntries({ database, clock }: JournalContext, entries: SymptomEntry[]): Promise<void> {
  return database.runTransaction(transaction => insertEntries(transaction, entries, clock.getNow()));
}

export function storeRecords<Value>(
  { database, clock }: JournalContext,
  repository: Pick<RecordRepository<Value, unknown>, 'insertRecords'>,
  records: readonly Value[],
): Promise<void> {
  return database.runTransaction(transaction => repository.insertRecords(transaction, records, clock.getNow()));
}
