// Recomputes the symptoms and scores of page 1 from the whole journal's CSV files, day by day. It imports nothing from src/.

const MS_PER_DAY = 86_400_000;

const countDaysBetween = (from, to) => (Date.parse(to) - Date.parse(from)) / MS_PER_DAY;
const countDates = rows => new Set(rows.map(row => row.localDate)).size;
const isPresent = entry => entry.severity > 0;
const getHighestSeverity = entries => entries.reduce((highest, entry) => Math.max(highest, entry.severity), 0);
const formatDays = count => `${count.toLocaleString('en-GB')} ${count === 1 ? 'day' : 'days'}`;

function formatDate(date, month = 'short', year = 'numeric') {
  return new Date(date).toLocaleDateString('en-GB', {
    day: 'numeric',
    month,
    year: year ?? undefined,
    timeZone: 'UTC',
  });
}

/** `points` are `[date, value]` in date order. */
function formatScoreRow(title, points, formatValue, { formatCompactDate, formatLatestDate }) {
  const highestValue = Math.max(...points.map(([, value]) => value));
  const [highestDate] = points.find(([, value]) => value === highestValue);
  const [latestDate, latestValue] = points.at(-1);
  return (
    `${title} ${formatLatestDate(latestDate)}${formatValue(latestValue)} first ${formatValue(points[0][1])} · ` +
    `highest ${formatValue(highestValue)}, ${formatCompactDate(highestDate)}`
  );
}

function listDailyMaxima(rows, column) {
  const maxima = {};
  for (const row of rows) maxima[row.localDate] = Math.max(maxima[row.localDate] ?? 0, row[column]);
  return Object.entries(maxima).sort();
}

function recomputeSymptom(name, entries, symptomFreeDays, { formatCompactDate, formatLatestDate }) {
  const presentDays = listDailyMaxima(entries.filter(isPresent), 'severity');
  const [latestDate, latestValue] = listDailyMaxima([...entries, ...symptomFreeDays], 'severity').at(-1);
  const values = presentDays.map(([, value]) => value).sort((left, right) => left - right);
  const middle = (values.length - 1) / 2;
  const median = values.length > 0 ? (values[Math.floor(middle)] + values[Math.ceil(middle)]) / 2 : '–';
  const highest = getHighestSeverity(entries);
  const captions = [
    `rated 0 on ${formatDays(countDates([...entries, ...symptomFreeDays]))}`,
    values.length === 1 && `1 day · ${highest} on ${formatCompactDate(presentDays[0][0])}`,
  ];
  const caption = captions[values.length] ?? `${values.length} days · median ${median} · highest ${highest}`;
  return {
    timelineRow: `${name} ${formatLatestDate(latestDate)}${latestValue} ${caption}`,
    tableRow: `${name} ${values.length} ${median} ${highest} ${formatCompactDate(entries.at(-1).localDate)}`,
    briefItem: `${name} ${values.length} (${highest})`,
  };
}

function recomputePulmonologyLines(entries) {
  const lungEntries = entries.filter(entry => entry.organIds.split(';').includes('lungs'));
  const coughItems = ['dry', 'productive', 'paroxysmal'].flatMap(character => {
    const dayCount = countDates(entries.filter(entry => isPresent(entry) && entry.coughCharacter === character));
    return dayCount > 0 ? `${character} on ${formatDays(dayCount)}` : [];
  });
  const organItems = Object.entries({
    lungs: lungEntries,
    'no organ recorded': entries.filter(entry => entry.organIds === ''),
  })
    .filter(([, rows]) => rows.some(isPresent))
    .map(([name, rows]) => `${name} on ${formatDays(countDates(rows.filter(isPresent)))}`);
  return [...organItems, ...coughItems];
}

/**
 * Returns the `phrases` that page 1 must contain, in British English, and each symptom's timeline row,
 * table row and brief form.
 */
export function recomputeFirstPage(files, { startDate, endDate }, { isPulmonology = false } = {}) {
  const dayCount = countDaysBetween(startDate, endDate) + 1;
  const listRows = fileName => files[fileName].filter(row => row.localDate >= startDate && row.localDate <= endDate);
  const formatCompactDate = date => formatDate(date, 'short', dayCount <= 365 && date >= startDate ? null : 'numeric');

  const entries = listRows('symptom_entries.csv');
  const formatLatestDate = date => (countDaysBetween(date, endDate) > 14 ? `${formatCompactDate(date)}: ` : '');
  const formats = { formatCompactDate, formatLatestDate };
  const loggedDayCount = countDates([...entries, ...listRows('symptom_free_days.csv'), ...listRows('day_logs.csv')]);
  const symptomFreeDays = listRows('symptom_free_days.csv')
    .filter(({ localDate }) => !entries.some(entry => entry.localDate === localDate && isPresent(entry)))
    .map(({ localDate }) => ({ localDate, severity: 0 }));
  const symptomFreeCount = symptomFreeDays.length;
  const getFssMean = ({ items }) => items.split(';').reduce((total, item) => total + Number(item), 0) / 9;
  return {
    phrases: [
      `${formatDate(startDate, 'long')} to ${formatDate(endDate, 'long')} · ${loggedDayCount} of ${dayCount} days logged`,
      ...(symptomFreeCount > 0 ? [`, ${symptomFreeCount} marked`] : []),
      formatScoreRow(
        'Fatigue, FSS mean',
        listRows('fss_check_ins.csv').map(row => [row.localDate, getFssMean(row)]),
        mean => mean.toFixed(2),
        formats,
      ),
      formatScoreRow(
        'mMRC grade',
        listDailyMaxima(
          entries.filter(entry => entry.mmrc !== ''),
          'mmrc',
        ),
        String,
        formats,
      ),
      ...(isPulmonology ? recomputePulmonologyLines(entries) : []),
    ],
    symptoms: [...new Set(entries.map(entry => entry.symptomName))].map(name =>
      recomputeSymptom(
        name,
        entries.filter(entry => entry.symptomName === name),
        symptomFreeDays,
        formats,
      ),
    ),
  };
}
