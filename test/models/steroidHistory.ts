import fc from 'fast-check';

// What a simulated patient really took. It shares no code with the app.

export const toDate = dayIndex => new Date(Date.UTC(2026, 0, 1 + dayIndex)).toISOString().slice(0, 10);
export const toDayIndex = date => (Date.parse(date) - Date.UTC(2026, 0, 1)) / 86_400_000;

const amountsArbitrary = fc.constantFrom([40], [30], [20], [7.5], [0], [0], [10, 0], [0, 5], [15, 10]);

const dayArbitrary = fc.record({
  action: fc.constantFrom(
    'tick',
    'tick',
    'all-taken',
    'confirm',
    'retick',
    'mistype',
    'edit-times',
    'review',
    'none',
    'none',
  ),
  exceptionMg: fc.constantFrom(...Array(14).fill(null), 0, 50),
  isAnswerUnknown: fc.constantFrom(false, false, false, true),
});

/** One prescription. Its plan may be missing or wrong, and the patient may not open the app for its first days. */
const prescriptionArbitrary = fc.record({
  amounts: amountsArbitrary,
  plannedAmounts: fc.oneof(fc.constantFrom('same', 'same', null), fc.constant('same'), amountsArbitrary),
  omittedDayCount: fc.constantFrom(0, 0, 1, 2, 5, 45),
  days: fc.array(dayArbitrary, { maxLength: 6 }),
});

/** Generates one element per day, with the regular amounts as they read on that day, the amount taken and the user's action. */
export const historyArbitrary = fc.array(prescriptionArbitrary, { minLength: 3, maxLength: 9 }).map(prescriptions => {
  const days = [];
  const steps = [];
  for (const { amounts, plannedAmounts, omittedDayCount, days: activeDays } of prescriptions) {
    const startIndex = days.length;
    const omittedDays = Array(activeDays.length > 0 ? omittedDayCount : omittedDayCount + 1).fill({
      action: 'none',
      exceptionMg: null,
    });
    for (const [index, day] of [...omittedDays, ...activeDays].entries()) {
      const [doseMg, alternateDoseMg = null] = index % 2 === 0 ? amounts : [...amounts].reverse();
      days.push({ ...day, regularAmounts: { doseMg, alternateDoseMg }, takenMg: day.exceptionMg ?? doseMg });
    }
    if (plannedAmounts === null) continue;
    const [doseMg, alternateDoseMg = null] = plannedAmounts === 'same' ? amounts : plannedAmounts;
    steps.push({
      drug: 'prednisone',
      doseMg,
      alternateDoseMg,
      startDate: toDate(startIndex),
      endDate: toDate(days.length - 1),
    });
  }
  return { days, steps };
});

function listDayIndexes({ startDate, endDate }) {
  return Array.from(
    { length: toDayIndex(endDate) - toDayIndex(startDate) + 1 },
    (_, index) => toDayIndex(startDate) + index,
  );
}

/** Returns the rows that the patient enters in "Add earlier doses" for `range`. */
export function listTruePeriods(days, range) {
  const periods = [];
  for (const dayIndex of listDayIndexes(range)) {
    const [date, doseMg] = [toDate(dayIndex), days[dayIndex].takenMg];
    if (periods.at(-1)?.doseMg === doseMg) periods.at(-1).endDate = date;
    else periods.push({ drug: 'prednisone', doseMg, alternateDoseMg: null, startDate: date, endDate: date });
  }
  return periods;
}

export function isRegularRegimen({ regularAmounts }, regimen) {
  return regimen?.doseMg === regularAmounts.doseMg && regimen.alternateDoseMg === regularAmounts.alternateDoseMg;
}

/** Returns the answers of a patient who remembers `days`. With `isAnswerUnknown`, they postpone each gap to a review. */
export function createTruthfulAnswers(days, isAnswerUnknown = false) {
  const isTaken = ({ doseMg, alternateDoseMg }, firstDate, range) =>
    listDayIndexes(range).every(
      dayIndex =>
        days[dayIndex].takenMg ===
        ((dayIndex - toDayIndex(firstDate)) % 2 === 0 ? doseMg : (alternateDoseMg ?? doseMg)),
    );
  // The 0 mg day of alternate days is not a planned stop.
  const isFollowed = step =>
    isRegularRegimen(days[toDayIndex(step.startDate)], step) && isTaken(step, step.startDate, step);
  return {
    async askWhichDose({ date, planned, carried }) {
      const day = days[toDayIndex(date)];
      if (isRegularRegimen(day, planned)) return 'planned';
      return isRegularRegimen(day, carried) ? 'carried' : 'other-dose';
    },
    async askAboutSpan(span) {
      const { dose, steps, endDate } = span;
      if (isAnswerUnknown) return 'not-sure';
      if (isTaken(dose ?? { doseMg: 0 }, dose?.time.localDate ?? endDate, span)) return 'every-day';
      if (steps.length > 0 && steps.every(isFollowed)) return 'as-planned';
      const { regularAmounts, takenMg } = days[toDayIndex(endDate)];
      const hasStopped = takenMg === 0 && regularAmounts.doseMg === 0 && regularAmounts.alternateDoseMg === null;
      return hasStopped && (dose?.doseMg || dose?.alternateDoseMg) ? 'stopped' : 'changed';
    },
    async askStopDate(range) {
      const lastDoseIndex = listDayIndexes(range).findLast(dayIndex => days[dayIndex].takenMg > 0);
      return lastDoseIndex === undefined ? range.startDate : toDate(lastDoseIndex + 1);
    },
    askDayTotal: async (_regularRegimen, date) => days[toDayIndex(date)].takenMg,
    askAboutPeriodEnds: async () => 'not-sure',
    askIfStillTaken: async ({ endDate }) =>
      !isRegularRegimen(days[toDayIndex(endDate) + 1], { doseMg: 0, alternateDoseMg: null }),
    confirmReplacement: async () => true,
    confirmLargeChange: async () => true,
    chooseParity: async entered => entered,
    chooseCorrections: async (_dose, copies) => copies,
  };
}
