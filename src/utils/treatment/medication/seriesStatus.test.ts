import { buildMedication } from '../../../../test/builders';
import { buildNextRow, buildSeries } from '../../../../test/medicationBuilders';
import { describeSeriesStatus } from './seriesStatus';

const TODAY = '2027-01-07';

test.each([
  ['Since 01-01', {}, null],
  ['Starts 01-08', { startDate: '2027-01-08' }, null],
  ['Stopped 01-07', { stopDate: TODAY }, null],
  ['Since 01-01 · until 01-07', { stopDate: TODAY, schedule: { kind: 'daily', times: ['20:00'] } }, null],
  ['Since 01-01 · 20 mg from 01-08', { stopDate: TODAY }, '2027-01-08'],
  ['Since 01-01 · until 01-09', { stopDate: '2027-01-09' }, '2027-02-01'],
  ['Starts 02-01', { stopDate: TODAY }, '2027-02-01'],
])('the status is "%s" for %j with a next row on %s', (expectedText, overrides, nextStartDate) => {
  const row = buildMedication('2027-01-01', overrides);
  const rows = nextStartDate ? [row, buildNextRow(row, nextStartDate, { dose: '20 mg' })] : [row];
  expect(describeSeriesStatus(buildSeries(rows), TODAY, date => date.slice(5))).toBe(expectedText);
});
