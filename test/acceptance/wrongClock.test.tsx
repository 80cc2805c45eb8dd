import { screen } from '@testing-library/react-native';

import { intakeRepository } from '../../src/api/treatment/medication/intakeRepository';
import { updateReminderSettings } from '../../src/api/treatment/reminders/reminderSettingsStore';
import { buildDose, buildEntry, storeEntries, storeRecords } from '../builders';
import { buildIntake, buildMedication, storeMedications } from '../medicationBuilders';
import { enterText, pressButton, renderApp } from '../renderApp';
import { createSteroidJournal } from '../steroidJournal';

test('Today names records dated a year ahead, counts none of them, and drops one once it is redated', async () => {
  const journal = createSteroidJournal('2027-01-07');
  const schedule = { kind: 'every-n-weeks', weekCount: 2, time: '19:00' };
  const medication = buildMedication('2026-12-01', { name: 'Adalimumab', schedule, dueDate: '2027-01-10' });
  await storeMedications(journal, [medication]);
  await storeRecords(journal, intakeRepository, [
    buildIntake(medication, '2028-01-06', { slot: { date: '2027-01-10', time: '19:00' } }),
  ]);
  await storeEntries(journal, [buildEntry('2028-01-06')]);
  await journal.storeDoses([buildDose('2028-01-06', 40), buildDose('2027-01-06', 10)]);
  await updateReminderSettings(journal.keyValueStore, { isDueEnabled: true });
  journal.notificationScheduler.permission.set('granted');
  await renderApp({ context: journal });

  expect(await screen.findByText(/This phone says it is 7 January 2027/)).toBeOnTheScreen();
  expect(screen.getAllByText(/^6 January 2028 · /)).toHaveLength(3);
  expect((await journal.loadDay()).due.doseMg).toBe(10);
  expect((await journal.loadTotal('2026-12-09')).totalMg).toBe(20);
  expect(journal.notificationScheduler.schedule.get().map(({ deliverAt }) => deliverAt)).toContain(
    Date.parse('2027-01-10T19:00Z'),
  );

  await pressButton(/^Joint pain, 6 January 2028/);
  await pressButton(/change date and time/);
  await enterText('Date', '2027-01-06');
  await pressButton('Save');
  expect(await screen.findAllByText(/^6 January 2028 · /)).toHaveLength(2);
});
