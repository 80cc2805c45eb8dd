import { buildDose, buildTime, storeRecords } from '../../../../test/builders';
import { createTestContext } from '../../../../test/createTestContext';
import { loadDoseEditReview } from './doseEditing';
import { doseRepository } from './doseRepository';

const buildConfirmation = (time, doseMg, overrides) =>
  buildDose(time, doseMg, { confirmedFromPrevious: true, ...overrides });

async function reviewEdit(storedDoses, edit) {
  const context = createTestContext();
  await storeRecords(context, doseRepository, storedDoses);
  const review = await loadDoseEditReview(context.database, edit);
  const corrections = review.correctedCopies.map(dose => [dose.time.localDate, dose.doseMg, dose.alternateDoseMg]);
  return { ...review, corrections };
}

test('a correction reaches the copied confirmations and stops at the next change', async () => {
  const mistyped = buildDose('2026-06-02', 50);
  const { corrections, largeChangeQuestion } = await reviewEdit(
    [
      buildDose('2026-06-01', 7.5),
      mistyped,
      buildConfirmation('2026-06-03', 50),
      buildConfirmation('2026-06-05T08:00', 50),
      buildDose('2026-06-05T09:00', 50),
      buildConfirmation('2026-06-05T10:00', 50),
    ],
    { ...mistyped, doseMg: 5 },
  );
  expect(corrections).toEqual([
    ['2026-06-03', 5, null],
    ['2026-06-05', 5, null],
  ]);
  expect(largeChangeQuestion).toBeNull();
});

test('a correction to alternate days gives each confirmation the phase of its own day', async () => {
  const first = buildDose('2026-06-01', 10);
  const { corrections } = await reviewEdit(
    [first, buildConfirmation('2026-06-02', 10), buildConfirmation('2026-06-05', 10)],
    { ...first, alternateDoseMg: 0 },
  );
  expect(corrections).toEqual([
    ['2026-06-02', 0, 10],
    ['2026-06-05', 10, 0],
  ]);
});

test('moving a change to an earlier day offers the confirmations of the old dose in between', async () => {
  const change = buildDose('2026-06-10', 15);
  const { corrections } = await reviewEdit(
    [buildDose('2026-06-01', 20), buildConfirmation('2026-06-08', 20), change, buildConfirmation('2026-06-11', 15)],
    { ...change, time: buildTime('2026-06-07') },
  );
  expect(corrections).toEqual([['2026-06-08', 15, null]]);
});

test('changing only the time of day asks nothing again and keeps the source', async () => {
  const exception = buildDose('2026-06-02', 50, { source: 'import' });
  const review = await reviewEdit([buildDose('2026-06-01', 5), exception, buildConfirmation('2026-06-03', 5)], {
    ...exception,
    time: buildTime('2026-06-02T07:00'),
  });
  expect(review).toMatchObject({ largeChangeQuestion: null, corrections: [], dose: { source: 'import' } });
});

test('a confirmation that is edited to another amount is no longer a confirmation', async () => {
  const confirmation = buildConfirmation('2026-06-02', 10);
  const { dose } = await reviewEdit([buildDose('2026-06-01', 10), confirmation], { ...confirmation, doseMg: 7.5 });
  expect(dose.confirmedFromPrevious).toBe(false);
});
