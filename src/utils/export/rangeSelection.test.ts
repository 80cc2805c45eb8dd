import { getDefaultRangeSelection, resolveRangeSelection } from './rangeSelection';

const TODAY = '2027-01-07';

test.each([
  ['no visit', null, null, '2026-10-10', TODAY],
  ['a first visit', '2027-02-01', null, '2026-10-10', TODAY],
  ['an upcoming visit', '2027-02-01', '2026-08-15', '2026-08-15', TODAY],
  ['a past first visit', '2026-03-31', null, '2026-01-01', '2026-03-31'],
  ['a past visit', '2026-08-15', '2026-03-31', '2026-03-31', '2026-08-15'],
])(
  'getDefaultRangeSelection for %s (on %s, after one on %s) resolves to %s through %s',
  (_, visitDate, previousVisitDate, startDate, endDate) => {
    const selection = getDefaultRangeSelection(visitDate, previousVisitDate, TODAY);
    expect(resolveRangeSelection(selection, TODAY, null)).toEqual({ startDate, endDate });
  },
);

test('resolveRangeSelection ends a range into the future today, or on a record dated later', () => {
  const selection = { startDate: '2027-01-01', endDate: '2027-01-31' };
  expect(resolveRangeSelection(selection, TODAY, null).endDate).toBe(TODAY);
  expect(resolveRangeSelection(selection, TODAY, { startDate: TODAY, endDate: '2027-01-08' }).endDate).toBe(
    '2027-01-08',
  );
});
