import { createExportBytes, restoreBytes } from '../../../test/backup/archiveFiles';
import { createTestContext } from '../../../test/createTestContext';
import { createHistoryJournal } from '../../../test/historyJournal';
import { createDateFormatter } from '../../utils/date/dateFormatter';
import { describeHistoryItem } from '../../utils/history/describeHistoryItem';
import { listSearchAlternatives } from '../../utils/history/listSearchAlternatives';
import { NEWEST_PAGE } from '../../utils/history/types';
import { createExcerpt } from '../../utils/text/textMatches';
import { loadHistoryPage } from './loadHistoryPage';

const dateFormatter = createDateFormatter({ locale: 'en-GB', uses24HourClock: true });

async function searchHistory({ database }, filter) {
  const { items } = await loadHistoryPage(database, filter, NEWEST_PAGE);
  return items.map(item => describeHistoryItem(item, { dateFormatter, today: '2027-01-07' }));
}

test.each([
  ['medico', ['Rash', 'Winter taper']],
  ["couldn't", ['Day log']],
  ['cough', ['Pulmonology visit', 'Cough']],
  ['tired', ['Fatigue']],
  ['in bed', ['Day log']],
  ['lungs', ['Cough']],
  ['LLAME  cold papules rash', ['Rash']],
  ['rash lungs', []],
  ['folsaure', ['Folsäure', 'Folsäure', 'Folsäure']],
  ['methotrexate skipped', ['Methotrexate']],
  ['nauseas', ['Methotrexate']],
  ['prednisone', ['Prednisone 10 mg']],
  ['fss', ['FSS check-in']],
  ['rheum clinic mri', ['Rheumatology visit']],
  ['SpO2', ['Oxygen saturation']],
  ['procedure biopsy ebus', ['Procedure: Biopsy']],
  ['scan', []],
  ['flare', ['Flare']],
  ["' OR 1=1 --", []],
  [[...'abcdefghijklmnopqrstuvwxyz가나다라마바사아자차카타파하0123456789'].join(' '), []],
])('loadHistoryPage with the search "%s" lists %j, each with a visible match', async (searchText, expectedTitles) => {
  const rows = await searchHistory(await createHistoryJournal(), { searchText });
  expect(rows.map(row => row.title)).toEqual(expectedTitles);
  for (const { title, details, note } of rows) {
    expect(createExcerpt([title, details, note].join(), listSearchAlternatives(searchText).flat())).not.toBeNull();
  }
});

test.each([
  [{ searchText: 'cough' }, 1],
  [{ symptomId: 'cough', organ: 'lungs' }, 1],
  [{ symptomId: 'rash' }, 0],
])('loadHistoryPage with the type Day logs and %j lists %d through their entries', async (filter, expectedCount) => {
  expect(await searchHistory(await createHistoryJournal(), { kinds: ['day-log'], ...filter })).toHaveLength(
    expectedCount,
  );
});

test('loadHistoryPage finds an accented note right after a restore', async () => {
  const target = createTestContext();
  await restoreBytes(target, await createExportBytes(await createHistoryJournal()));
  expect(await searchHistory(target, { searchText: 'llame' })).toMatchObject([{ note: 'Llamé al médico' }]);
});
