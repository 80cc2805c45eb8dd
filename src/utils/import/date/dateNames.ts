import 'moment/locale/da';
import 'moment/locale/de';
import 'moment/locale/es';
import 'moment/locale/fi';
import 'moment/locale/fr';
import 'moment/locale/is';
import 'moment/locale/it';
import 'moment/locale/nb';
import 'moment/locale/nl';
import 'moment/locale/sv';

// The file that the locales register with. A web bundler resolves the bare name to a second copy.
import moment from 'moment/moment';

import { groupBy } from '../../collection/groupBy';
import { foldText } from '../../text/foldText';

export const DATE_LOCALES = ['en', 'da', 'de', 'es', 'fi', 'fr', 'is', 'it', 'nb', 'nl', 'sv'];

// Loading a locale also makes it the default.
moment.locale('en');

const MIN_PREFIX_LENGTH = 3;
const localeData = DATE_LOCALES.map(locale => moment.localeData(locale));

function toWord(name: string): string {
  return foldText(name).replace('.', '');
}

function listPrefixes(word: string): string[] {
  return Array.from({ length: word.length - MIN_PREFIX_LENGTH + 1 }, (_, index) =>
    word.slice(0, MIN_PREFIX_LENGTH + index),
  );
}

function createMonthIndex(): Map<string, string> {
  const abbreviations: [string, string][] = [];
  const prefixes: [string, string][] = [];
  for (let monthIndex = 0; monthIndex < 12; monthIndex++) {
    const date = moment.utc([2000, monthIndex]);
    const month = date.format('MMM');
    for (const data of localeData) {
      abbreviations.push([toWord(data.monthsShort(date, 'MMM')), month]);
      for (const prefix of listPrefixes(toWord(data.months(date, 'MMMM')))) prefixes.push([prefix, month]);
    }
  }
  const uniquePrefixes = [...groupBy(prefixes, ([prefix]) => prefix).values()]
    .filter(group => group.every(([, month]) => month === group[0][1]))
    .map(group => group[0]);
  // German Excel writes `Mrz`.
  return new Map([...uniquePrefixes, ...abbreviations, ['mrz', 'Mar'], ['maerz', 'Mar']]);
}

/** The English abbreviation for each folded month name, abbreviation and unambiguous prefix of DATE_LOCALES. */
export const MONTHS_BY_WORD: ReadonlyMap<string, string> = createMonthIndex();

export const WEEKDAY_WORDS: ReadonlySet<string> = new Set([
  'weds',
  ...localeData.flatMap(data => [
    ...data.weekdays().map(toWord).flatMap(listPrefixes),
    ...[...data.weekdaysShort(), ...data.weekdaysMin()].map(toWord),
  ]),
]);
