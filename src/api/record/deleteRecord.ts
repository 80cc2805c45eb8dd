import type { Instant } from '../../utils/date/types';
import type { RecordKind, RecordReference } from '../../utils/record/recordKinds';
import { eventRepository } from '../care/event/eventRepository';
import { testResultRepository } from '../care/testResult/testResultRepository';
import { visitRepository } from '../care/visit/visitRepository';
import type { SqlExecutor } from '../database/Database';
import type { JournalContext } from '../JournalContext';
import { deleteDayLog } from '../logging/dayLog/deleteDayLog';
import { deleteEntry } from '../logging/entry/deleteEntry';
import { symptomFreeDayRepository } from '../logging/entry/symptomFreeDayRepository';
import { fssRepository } from '../logging/fss/fssRepository';
import { courseRepository } from '../treatment/course/courseRepository';
import { doseRepository } from '../treatment/dose/doseRepository';
import { intakeRepository } from '../treatment/medication/intakeRepository';
import { deleteMedication } from '../treatment/medication/medicationRepository';
import { fatigueRatingRepository } from '../watch/fatigueRatingRepository';

type RecordDeleter = (context: JournalContext, id: string) => Promise<void>;

function createDeleter(
  deleteById: (transaction: SqlExecutor, id: string, now: Instant) => Promise<void>,
): RecordDeleter {
  return ({ clock, database }, id) =>
    database.runTransaction(transaction => deleteById(transaction, id, clock.getNow()));
}

const DELETERS_BY_KIND: Record<RecordKind, RecordDeleter> = {
  'day-log': deleteDayLog,
  entry: deleteEntry,
  'symptom-free-day': createDeleter(symptomFreeDayRepository.deleteById),
  fss: createDeleter(fssRepository.deleteById),
  'fatigue-rating': createDeleter(fatigueRatingRepository.deleteById),
  dose: createDeleter(doseRepository.deleteById),
  course: createDeleter(courseRepository.deleteById),
  medication: createDeleter(deleteMedication),
  intake: createDeleter(intakeRepository.deleteById),
  visit: createDeleter(visitRepository.deleteById),
  'test-result': createDeleter(testResultRepository.deleteById),
  event: createDeleter(eventRepository.deleteById),
};

/** Deletes one record, with the rows and files that depend on it. */
export function deleteRecord(context: JournalContext, { kind, id }: RecordReference): Promise<void> {
  return DELETERS_BY_KIND[kind](context, id);
}
