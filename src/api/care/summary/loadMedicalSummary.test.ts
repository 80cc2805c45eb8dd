import { buildDose, storeRecords } from '../../../../test/builders';
import { buildEvent } from '../../../../test/careBuilders';
import { createSteroidJournal } from '../../../../test/steroidJournal';
import { eventRepository } from '../event/eventRepository';
import { loadMedicalSummary } from './loadMedicalSummary';

test('loadMedicalSummary omits an event and a dose dated a year ahead', async () => {
  const journal = createSteroidJournal('2027-01-07');
  const event = buildEvent('2027-01-07');
  await storeRecords(journal, eventRepository, [event, buildEvent('2028-01-06')]);
  await journal.storeDoses([buildDose('2028-01-06', 40)]);

  expect(await loadMedicalSummary(journal)).toMatchObject({ events: [event], firstSteroidDate: null });
});
