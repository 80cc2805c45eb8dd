import fc from 'fast-check';

import { buildDose, storeRecords } from '../../../../test/builders';
import { createTestContext } from '../../../../test/createTestContext';
import { expandPhases, groupIntoPhases } from '../../../utils/treatment/taper/phases';
import { loadUnrecordedDays } from '../course/loadUnrecordedDays';
import { saveTaperPlan } from '../course/saveCourse';
import { doseRepository } from './doseRepository';
import { loadDoseTimeline } from './loadDoseTimeline';

// The reference calculations advance one day at a time and share no code with the implementation.

const PROPERTY_OPTIONS = { seed: 20270107, numRuns: 200 };
const FACTORS = { prednisone: 1, methylprednisolone: 1.25, deflazacort: null };
const COURSE = { id: 'course', name: 'Taper', startDate: '2028-01-01', endDate: null, taperNotes: '' };

const toDate = day => new Date(Date.UTC(2028, 0, 1 + day)).toISOString().slice(0, 10);

const regimenArbitrary = fc
  .record({
    drug: fc.constantFrom('prednisone', 'prednisone', 'methylprednisolone', 'deflazacort'),
    doseMg: fc.constantFrom(0, 7.5, 10),
    alternateDoseMg: fc.constantFrom(null, null, 0, 10),
  })
  .filter(regimen => regimen.doseMg !== regimen.alternateDoseMg);

const recordsArbitrary = fc
  .array(fc.tuple(fc.oneof(fc.nat(200), fc.constantFrom(0, 31, 63, 120)), fc.nat(3), regimenArbitrary), {
    maxLength: 12,
  })
  .map(tuples => tuples.map(([day, hour, regimen]) => ({ day, hour, regimen })));

const phasesArbitrary = fc.array(
  fc
    .tuple(regimenArbitrary, fc.integer({ min: 1, max: 15 }), fc.integer({ min: 1, max: 60 }), fc.nat(150))
    .map(([regimen, stepDayCount, decrementTenths, spanTenths]) => ({
      ...regimen,
      doseMg: (regimen.doseMg * 10 + spanTenths) / 10,
      stepDayCount,
      decrease: spanTenths === 0 ? null : { decrementMg: decrementTenths / 10, targetMg: regimen.doseMg },
    })),
  { minLength: 1, maxLength: 4 },
);

function toAmount(day, drug, doseMg) {
  return { localDate: toDate(day), drug, doseMg, prednisoneEquivalentMg: FACTORS[drug] && doseMg * FACTORS[drug] };
}

function simulateRecords(records, lastDay) {
  const regimensByDay = [];
  for (const { day, regimen } of [...records].sort((left, right) => left.hour - right.hour))
    regimensByDay[day] = regimen;
  const getKey = regimen => regimen && [regimen.drug, regimen.doseMg, regimen.alternateDoseMg].sort().join();

  const days = [];
  let current = null;
  let amounts = [];
  let elapsedDays = 0;
  for (let day = 0; day <= lastDay; day++) {
    elapsedDays++;
    amounts.reverse();
    if (regimensByDay[day]) {
      current = regimensByDay[day];
      amounts = [current.doseMg, current.alternateDoseMg ?? current.doseMg];
      elapsedDays = 0;
    }
    if (!current) continue;
    const next = regimensByDay.slice(day + 1).find(Boolean);
    let status = elapsedDays === 0 ? 'recorded' : 'carried-over';
    if (elapsedDays > 30 && amounts.some(Boolean) && getKey(next) !== getKey(current)) status = 'unconfirmed';
    days.push({ ...toAmount(day, current.drug, amounts[0]), status });
  }
  return days;
}

function simulatePlan(phases) {
  const days = [];
  for (const { drug, doseMg, alternateDoseMg, stepDayCount, decrease } of phases) {
    let tenths = Math.round(doseMg * 10);
    for (let phaseDay = 1; ; phaseDay++) {
      days.push(toAmount(days.length, drug, (phaseDay % 2 === 0 ? alternateDoseMg : null) ?? tenths / 10));
      if (phaseDay % stepDayCount !== 0) continue;
      if (!decrease || tenths === decrease.targetMg * 10) break;
      tenths = Math.max(tenths - Math.round(decrease.decrementMg * 10), decrease.targetMg * 10);
    }
  }
  return days;
}

async function replaceRecords(context, records) {
  await context.database.execute('DELETE FROM steroid_dose');
  const doses = records.map(({ day, hour, regimen }) => buildDose(`${toDate(day)}T0${hour}:00`, 0, regimen));
  await storeRecords(context, doseRepository, doses);
}

test('daily doses, runs and the cumulative dose agree with a day-by-day calculation', async () => {
  const context = createTestContext();
  const property = fc.asyncProperty(recordsArbitrary, fc.nat(150), fc.nat(150), async (records, firstDay, length) => {
    await replaceRecords(context, records);
    const range = { startDate: toDate(firstDay), endDate: toDate(firstDay + length) };
    const { dailyDoses, runs, cumulativeDose } = await loadDoseTimeline(context.database, range);

    const expectedDays = simulateRecords(records, firstDay + length).filter(day => day.localDate >= range.startDate);
    expect(dailyDoses).toEqual(expectedDays);

    const runDays = runs.flatMap(({ drug, doseMg, alternateDoseMg, dayCount, isUnconfirmed }) =>
      Array.from({ length: dayCount }, (_, index) => [
        drug,
        index % 2 ? (alternateDoseMg ?? doseMg) : doseMg,
        isUnconfirmed,
      ]),
    );
    expect(runDays).toEqual(expectedDays.map(day => [day.drug, day.doseMg, day.status === 'unconfirmed']));

    const countedDays = expectedDays.filter(day => day.status !== 'unconfirmed');
    const expectedTotalMg = countedDays.reduce((total, day) => total + (day.prednisoneEquivalentMg ?? 0), 0);
    expect(Math.abs((cumulativeDose?.totalMg ?? 0) - expectedTotalMg)).toBeLessThan(0.0051);
    expect(cumulativeDose?.dayCounts.unconfirmed ?? 0).toBe(expectedDays.length - countedDays.length);
  });
  await fc.assert(property, PROPERTY_OPTIONS);
});

test('a stored plan and its unrecorded days agree with a day-by-day calculation, and change no dose', async () => {
  const context = createTestContext();
  const { database } = context;
  const lastDay = 120;
  const firstDayArbitrary = fc.integer({ min: -10, max: lastDay });
  const property = fc.asyncProperty(
    phasesArbitrary,
    recordsArbitrary,
    firstDayArbitrary,
    async (phases, records, firstDay) => {
      await replaceRecords(context, records);
      const steps = expandPhases(phases, toDate(0));
      await database.runTransaction(transaction => saveTaperPlan(transaction, { course: COURSE, steps }, 1));
      const startDate = toDate(firstDay);
      const timeline = await loadDoseTimeline(database, { startDate, endDate: toDate(lastDay) });

      const expectedPlan = simulatePlan(phases).slice(0, lastDay + 1);
      const expectedDays = simulateRecords(records, lastDay);
      expect(timeline.plannedDoses).toEqual(expectedPlan.filter(day => day.localDate >= startDate));
      expect(timeline.dailyDoses).toEqual(expectedDays.filter(day => day.localDate >= startDate));

      const unrecordedDays = await loadUnrecordedDays(database, COURSE.id, toDate(lastDay));
      expect(unrecordedDays.map(day => [day.localDate, day.planned.doseMg, day.carried?.doseMg])).toEqual(
        expectedPlan.flatMap(({ localDate, doseMg }) => {
          const actual = expectedDays.find(day => day.localDate === localDate);
          return actual?.status === 'recorded' ? [] : [[localDate, doseMg, actual?.doseMg]];
        }),
      );
    },
  );
  await fc.assert(property, PROPERTY_OPTIONS);
});

test('reopening a plan for editing reproduces its steps', () => {
  const property = fc.property(phasesArbitrary, phases => {
    const steps = expandPhases(phases, toDate(0));
    expect(expandPhases(groupIntoPhases(steps), toDate(0))).toEqual(steps);
  });
  fc.assert(property, PROPERTY_OPTIONS);
});
