import fc from 'fast-check';
import moment from 'moment';

import { addDays } from '../../date/localDate';
import { DATE_FORMATS, DATE_ORDERS } from './dateFormats';
import { DATE_LOCALES } from './dateNames';
import { parseDateText } from './parseDateCell';

const leapYearArbitrary = fc.integer({ min: 1972 / 4, max: 2064 / 4 }).map(quotient => quotient * 4);

/** Asserts that every day of a leap year is read back from each text that `listTexts` writes for it. */
function assertRoundTrip(listTexts, order = 'day-first') {
  fc.assert(
    fc.property(leapYearArbitrary, year => {
      const dates = Array.from({ length: 366 }, (_, index) => addDays(`${year}-01-01`, index));
      expect(dates.flatMap(date => listTexts(date).filter(text => parseDateText(text, order) !== date))).toEqual([]);
    }),
    { numRuns: 3, endOnFailure: true },
  );
}

test.each(DATE_FORMATS)('parseDateText round-trips every day of a leap year as $pattern', ({ pattern, order }) => {
  const patterns = [...new Set([pattern, pattern.replace(/\b[DM]\b/g, '$&$&'), pattern.replace('MMM', 'MMMM')])];
  // Each month has days in every language.
  const getLocale = date => DATE_LOCALES[Number(date.slice(8)) % DATE_LOCALES.length];
  assertRoundTrip(
    date => patterns.map(variant => moment.utc(date).locale(getLocale(date)).format(variant)),
    order ?? 'month-first',
  );
});

test.each([...DATE_LOCALES, 'en-GB'])(
  'parseDateText round-trips every day of a leap year as Intl writes it in %s',
  locale => {
    const formats = [
      { dateStyle: 'full' },
      { dateStyle: 'long' },
      { weekday: 'short', day: 'numeric', month: 'short', year: 'numeric' },
    ].map(options => new Intl.DateTimeFormat(locale, { ...options, timeZone: 'UTC' }));
    assertRoundTrip(date => formats.map(format => format.format(Date.parse(date))));
  },
);

test.each([
  '2026/9/14',
  '14. 9. 26',
  '14/9-2026',
  '14Sep2026',
  '14th of September 2026',
  'Mon, Sept 14, 2026',
  'Sept. 14th ’26',
  '2026-09-14 (Mon)',
  '2026年9月14日',
  '２０２６－０９－１４',
  '۲۰۲۶/۰۹/۱۴',
  '14:e september 2026',
  '46279',
])('parseDateText reads %s as 14 September 2026', text => {
  expect(parseDateText(text, 'day-first')).toBe('2026-09-14');
});

test.each([
  'March 3-5',
  'March 3, 5',
  'March 13-15',
  'March 13–15',
  '13-15 March',
  '3-5 March 2026',
  'March 13/14',
  '3/13-15',
  '13.-15.03',
  'March 2026',
  '3 March',
  '1/2/3',
  '29 Feb 2026',
  '3 jui 2026',
  'about 3 March 2026',
  '1949-12-31',
])('parseDateText reads no date in %s', text => {
  expect(DATE_ORDERS.map(order => parseDateText(text, order))).toEqual([null, null, null]);
});

test('loading dateNames leaves English as the default locale of moment', () => {
  expect(moment.locale()).toBe('en');
});
