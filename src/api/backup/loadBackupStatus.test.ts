import { buildDose, storeRecords } from '../../../test/builders';
import { buildEvent, buildTestResult, buildVisit, storeProfile } from '../../../test/careBuilders';
import { buildMedication, storeMedications } from '../../../test/medicationBuilders';
import { buildPlan, createSteroidJournal } from '../../../test/steroidJournal';
import { eventRepository } from '../care/event/eventRepository';
import { testResultRepository } from '../care/testResult/testResultRepository';
import { visitRepository } from '../care/visit/visitRepository';
import { loadBackupStatus } from './loadBackupStatus';

test.each([
  ['a coming visit', journal => storeRecords(journal, visitRepository, [buildVisit('2027-06-01', 'pulmonology')])],
  [
    'an old test result',
    journal => storeRecords(journal, testResultRepository, [buildTestResult('2020-01-01', 'ace', 60, 'U/L')]),
  ],
  ['an old event', journal => storeRecords(journal, eventRepository, [buildEvent('2020-01-01')])],
  ['a medication', journal => storeMedications(journal, [buildMedication('2020-01-01')])],
  ['a back-dated dose', journal => journal.storeDoses([buildDose('2020-01-01', 20)])],
  ['a plan', journal => journal.savePlan(buildPlan('2027-06-01', [[7, 20]]))],
  ['the profile', journal => storeProfile(journal, { diagnosis: 'Sarcoidosis' })],
])('loadBackupStatus is overdue from 30 days after %s was saved until the next backup', async (_name, storeRecord) => {
  const journal = createSteroidJournal('2026-12-01');
  const recordBackup = () => journal.settingsStore.updateSettings({ lastBackupAt: journal.clock.getNow() });
  async function isOverdueOn(date) {
    journal.setToday(date);
    return (await loadBackupStatus(journal, date)).isBackupOverdue;
  }
  await recordBackup();
  expect(await isOverdueOn('2027-01-07')).toBe(false);
  await storeRecord(journal);
  expect(await isOverdueOn('2027-02-05')).toBe(false);
  expect(await isOverdueOn('2027-02-06')).toBe(true);
  await recordBackup();
  expect(await isOverdueOn('2027-08-01')).toBe(false);
});

test('loadBackupStatus is overdue despite a lastBackupAt in the future', async () => {
  const journal = createSteroidJournal('2027-01-07');
  await journal.settingsStore.updateSettings({ lastBackupAt: Date.parse('2028-01-07') });
  await journal.storeDoses([buildDose('2027-01-07T08:00', 20)]);
  journal.setToday('2027-02-06');
  expect((await loadBackupStatus(journal, '2027-02-06')).isBackupOverdue).toBe(true);
});
