// Recomputes page 1 of the PDF from the whole journal's CSV files, day by day. It imports nothing from src/.

const EQUIVALENT_MG = {
  prednisone: 5,
  prednisolone: 5,
  methylprednisolone: 4,
  dexamethasone: 0.75,
  hydrocortisone: 20,
};
const MS_PER_DAY = 86_400_000;

const countDaysBetween = (from, to) => (Date.parse(to) - Date.parse(from)) / MS_PER_DAY;
const countDates = rows => new Set(rows.map(row => row.localDate)).size;
const isPresent = entry => entry.severity > 0;
const getHighestSeverity = entries => entries.reduce((highest, entry) => Math.max(highest, entry.severity), 0);
const formatDays = count => `${count.toLocaleString('en-GB')} ${count === 1 ? 'day' : 'days'}`;
const roundMg = value => Number(value.toFixed(2));
const toEquivalentMg = (drug, doseMg) => (doseMg * 5) / EQUIVALENT_MG[drug];
const listAmounts = dose => [dose.doseMg, dose.alternateDoseMg].filter(text => text !== '').map(Number);

function formatDate(date, month = 'short', year = 'numeric') {
  return new Date(date).toLocaleDateString('en-GB', {
    day: 'numeric',
    month,
    year: year ?? undefined,
    timeZone: 'UTC',
  });
}

function formatSeriesSummary(items, getValue, formatItem) {
  const highestValue = Math.max(...items.map(getValue));
  const highest = items.find(item => getValue(item) === highestValue);
  return `First ${formatItem(items[0])} Highest ${formatItem(highest)} Latest ${formatItem(items.at(-1), true)}`;
}

function listDoseDays(doses, dates) {
  const dayRecords = doses.filter((dose, index) => doses[index + 1]?.localDate !== dose.localDate);
  const getRegimenKey = dose => dose && `${dose.drug} ${listAmounts(dose).sort()}`;
  return dates.flatMap(date => {
    const index = dayRecords.findLastIndex(dose => dose.localDate <= date);
    const record = dayRecords[index];
    if (!record) return [];
    const amounts = listAmounts(record);
    const age = countDaysBetween(record.localDate, date);
    const isUnconfirmed =
      age > 30 && amounts.some(Boolean) && getRegimenKey(dayRecords[index + 1]) !== getRegimenKey(record);
    return { date, record, age, isUnconfirmed, doseMg: amounts[age % amounts.length] };
  });
}

function recomputeDose(days, formatCompactDate) {
  const confirmedDays = days.filter(day => !day.isUnconfirmed);
  const totalMg = confirmedDays.reduce((total, day) => total + (toEquivalentMg(day.record.drug, day.doseMg) || 0), 0);
  const listEquivalents = ({ record }) => listAmounts(record).map(doseMg => toEquivalentMg(record.drug, doseMg) || 0);
  const formatDay = (day, isLatest) => {
    const amounts = listEquivalents(day)
      .sort((left, right) => right - left)
      .map(roundMg);
    const date = formatCompactDate(isLatest ? day.record.localDate : day.date);
    return `${amounts.join('/')} ${date}${amounts.length > 1 ? ' alternate days' : ''}`;
  };
  const recordedCount = days.filter(day => day.age === 0).length;
  const { record } = days.at(-1);
  const latestAmounts = listAmounts(record);
  return [
    formatSeriesSummary(confirmedDays, day => Math.max(...listEquivalents(day)), formatDay),
    `Cumulative dose: ${roundMg(totalMg)} mg prednisone-equivalent`,
    `${formatDays(recordedCount)} recorded, ${formatDays(confirmedDays.length - recordedCount)} carried over, ${formatDays(days.length - confirmedDays.length)} unconfirmed`,
    `${latestAmounts.join(' and ')} mg${latestAmounts.length > 1 ? ' on alternate days' : ''}, ${formatDate(record.localDate)}`,
  ];
}

function recomputeSymptom(name, entries, formatCompactDate) {
  const highestByDate = {};
  for (const { localDate, severity } of entries.filter(isPresent)) {
    highestByDate[localDate] = Math.max(highestByDate[localDate] ?? 0, severity);
  }
  const values = Object.values(highestByDate).sort((left, right) => left - right);
  const middle = (values.length - 1) / 2;
  const median = values.length > 0 ? (values[Math.floor(middle)] + values[Math.ceil(middle)]) / 2 : '–';
  const highest = getHighestSeverity(entries);
  return {
    row: `${name} ${values.length} ${median} ${highest} ${formatCompactDate(entries.at(-1).localDate)}`,
    briefItem: `${name} ${values.length} (${highest})`,
  };
}

function recomputePulmonologyLines(entries, formatCompactDate) {
  const lungEntries = entries.filter(entry => entry.organIds.split(';').includes('lungs'));
  const coughItems = ['dry', 'productive', 'paroxysmal'].flatMap(character => {
    const dayCount = countDates(entries.filter(entry => isPresent(entry) && entry.coughCharacter === character));
    return dayCount > 0 ? `${character} on ${formatDays(dayCount)}` : [];
  });
  const presentDays = formatDays(countDates(lungEntries.filter(isPresent)));
  const lastDate = formatCompactDate(lungEntries.at(-1).localDate);
  return [
    `Lungs: symptoms on ${presentDays}, highest severity ${getHighestSeverity(lungEntries)}, last logged ${lastDate}`,
    ...coughItems,
  ];
}

/**
 * Returns the `phrases` that page 1 must contain, in British English with doses as prednisone-equivalents, and each
 * symptom's table row and brief form.
 */
export function recomputeFirstPage(files, { startDate, endDate }, { isPulmonology = false } = {}) {
  const dayCount = countDaysBetween(startDate, endDate) + 1;
  const dates = Array.from({ length: dayCount }, (_, index) =>
    new Date(Date.parse(startDate) + index * MS_PER_DAY).toISOString().slice(0, 10),
  );
  const listRows = fileName => files[fileName].filter(row => row.localDate >= startDate && row.localDate <= endDate);
  const formatCompactDate = date => formatDate(date, 'short', dayCount <= 365 && date >= startDate ? null : 'numeric');

  const entries = listRows('symptom_entries.csv');
  const loggedDayCount = countDates([...entries, ...listRows('symptom_free_days.csv')]);
  const symptomFreeCount = loggedDayCount - countDates(entries);
  const getFssMean = ({ items }) => items.split(';').reduce((total, item) => total + Number(item), 0) / 9;
  return {
    phrases: [
      `${formatDate(startDate, 'long')} to ${formatDate(endDate, 'long')} · ${loggedDayCount} of ${dayCount} days logged`,
      ...(symptomFreeCount > 0 ? [`, ${symptomFreeCount} marked`] : []),
      formatSeriesSummary(
        listRows('fss_check_ins.csv'),
        getFssMean,
        row => `${getFssMean(row).toFixed(2)} ${formatCompactDate(row.localDate)}`,
      ),
      formatSeriesSummary(
        entries.filter(entry => entry.mmrc !== ''),
        entry => Number(entry.mmrc),
        entry => `${entry.mmrc} ${formatCompactDate(entry.localDate)}`,
      ),
      ...recomputeDose(listDoseDays(files['steroid_doses.csv'], dates), formatCompactDate),
      ...(isPulmonology ? recomputePulmonologyLines(entries, formatCompactDate) : []),
    ],
    symptoms: [...new Set(entries.map(entry => entry.symptomName))].map(name =>
      recomputeSymptom(
        name,
        entries.filter(entry => entry.symptomName === name),
        formatCompactDate,
      ),
    ),
  };
}
