import { deleteRecord } from '../../src/api/record/deleteRecord';
import { addIntake } from '../../src/api/treatment/medication/intakeRepository';
import { loadMedicationLogs } from '../../src/api/treatment/medication/loadMedicationLogs';
import { listMedications, saveMedication } from '../../src/api/treatment/medication/medicationRepository';
import { listDates } from '../../src/utils/date/listDates';
import { addDays } from '../../src/utils/date/localDate';
import { getCurrentRecordTime, getToday } from '../../src/utils/date/recordTime';
import { getSteroidDay } from '../../src/utils/treatment/dose/steroidDay';
import { createIntake } from '../../src/utils/treatment/medication/intakes';
import { listSlots } from '../../src/utils/treatment/medication/slots';
import { createSteroidJournal } from '../steroidJournal';
import { restoreBytes } from './archiveFiles';
import { readJournalState } from './journalState';

/** Returns an install with the treatment actions that restore tests need. */
export function createPhone(today) {
  const journal = createSteroidJournal(today);
  const { clock, database, runWrite } = journal;
  const getRange = dayCount => ({ startDate: getToday(clock), endDate: addDays(getToday(clock), dayCount - 1) });

  async function listComingSlots(dayCount) {
    const logs = await loadMedicationLogs(database, await listMedications(database), getRange(dayCount));
    return logs.flatMap(log =>
      listSlots(log, getRange(dayCount)).map(slot => ({ ...slot, medication: log.medication })),
    );
  }

  return {
    ...journal,
    listComingSlots,
    listMedications: () => listMedications(database),
    saveMedication: medication => runWrite(saveMedication, medication),
    deleteRecord: (kind, id) => deleteRecord(journal, { kind, id }),
    listDueDoses: async dayCount =>
      (await listComingSlots(dayCount))
        .filter(slot => !slot.intake)
        .map(({ date, period }) => `${date} ${period.dose}`),
    async listSteroidDays(dayCount) {
      const records = await journal.loadRecords();
      return listDates(getRange(dayCount)).map(date => getSteroidDay(records, date));
    },
    async answerDueSlots(status = 'taken') {
      for (const slot of await listComingSlots(1)) {
        if (!slot.intake)
          await runWrite(addIntake, createIntake(slot.medication.id, slot, status, getCurrentRecordTime(clock)));
      }
    },
    /** Restores `bytes`, and asserts that restoring them again with the same choices changes nothing. */
    async restoreTwice(bytes, options) {
      const result = await restoreBytes(journal, bytes, options);
      const state = await readJournalState(journal);
      clock.advanceTime(1000);
      await restoreBytes(journal, bytes, options);
      expect(await readJournalState(journal)).toEqual(state);
      return { ...result, tables: state.tables };
    },
  };
}
