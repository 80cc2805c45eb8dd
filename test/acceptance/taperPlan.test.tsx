// Preloads the chart library, whose first transform can exceed the timeout of the test that opens a course.
import '../../src/views/treatment/course/CourseScreen';

import { fireEvent, screen } from '@testing-library/react-native';

import { loadCourseDetail } from '../../src/api/treatment/course/loadCourseDetail';
import * as chartDrawing from '../../src/utils/insights/drawing/drawChart';
import { buildDose } from '../builders';
import { enterText, pressButton, pressControl, renderApp } from '../renderApp';
import { buildPlan, createSteroidJournal } from '../steroidJournal';
import { listStoredDoses, renderAppWithDoses } from './doseJournal';

const buildStep = (startDate, endDate, doseMg) => ({
  startDate,
  endDate,
  drug: 'prednisone',
  doseMg,
  alternateDoseMg: null,
});

const plan = {
  course: { id: 'course', name: 'Winter taper', startDate: '2027-01-01', endDate: '2027-01-31', taperNotes: '' },
  steps: [
    buildStep('2027-01-01', '2027-01-04', 20),
    buildStep('2027-01-05', '2027-01-17', 15),
    buildStep('2027-01-18', '2027-01-31', 10),
  ],
};
const doses = [buildDose('2027-01-01', 20)];

test('Today’s Confirm on a new step asks which dose was taken, and then shows that it is done', async () => {
  const context = await renderAppWithDoses(doses, { plan });
  await pressButton('Confirm steroid dose');
  expect(await screen.findByRole('button', { name: 'Planned: Prednisone 15 mg' })).toBeOnTheScreen();
  await pressButton('Carried over: Prednisone 20 mg');
  await pressButton('Yes, every day');
  context.clock.advanceTime(60_000);
  await pressButton('Confirm steroid dose, Dose confirmed');
  expect(await screen.findByText('Already recorded for today: Prednisone 20 mg')).toBeOnTheScreen();
  await pressButton('Record planned dose: Prednisone 15 mg');

  expect(await screen.findByText('Planned for today · recorded')).toBeOnTheScreen();
  expect((await listStoredDoses(context)).map(dose => [dose.doseMg, dose.confirmedFromPrevious])).toEqual([
    [20, false],
    [20, true],
    [15, false],
  ]);
});

test('DoseReviewScreen with "It changed" opens Add earlier doses, which records each period', async () => {
  const context = await renderAppWithDoses(doses, { plan });
  await pressButton('Review days with no record, 3 days carried over · 2 days unconfirmed');
  await pressButton('It changed');
  await enterText('To', '2027-01-05');
  await enterText('Daily dose of prednisone', '20');
  await pressButton('Add period');
  fireEvent.changeText(screen.getAllByLabelText('Daily dose of prednisone')[1], '15');
  await pressButton('Save doses');
  await pressButton('Yes');

  expect(await screen.findByText('Nothing left to review')).toBeOnTheScreen();
  expect(await listStoredDoses(context)).toMatchObject([
    { doseMg: 20, confirmedUntilDate: '2027-01-05' },
    { doseMg: 15, time: { localDate: '2027-01-06' } },
  ]);
});

test('Today’s Confirm with "My prescription changed" opens Replace plan and stores no dose', async () => {
  const context = await renderAppWithDoses(doses, { plan });
  await pressButton('Confirm steroid dose');
  await pressButton('My prescription changed');
  expect(await screen.findByLabelText('Replace from')).toBeOnTheScreen();
  expect(await listStoredDoses(context)).toEqual(doses);
});

test('TaperPlanScreen keeps a refused replacement, and a saved one extends the course and changes no dose', async () => {
  const context = await renderAppWithDoses(doses, { plan });
  await pressButton('Winter taper, Since 1 January · day 7');
  await pressButton('Replace plan from this date');
  for (const [label, text] of Object.entries({ From: '40', 'Down by': '15', Every: '0', To: '30' })) {
    await enterText(label, text);
  }
  await pressButton('Preview plan');
  expect(screen.getByText('The number of days cannot be 0.')).toBeOnTheScreen();

  await enterText('Every', '14');
  await pressButton('Preview plan');
  await pressButton('Save plan');
  await screen.findByText('Plan saved');
  expect(await loadCourseDetail(context.database, 'course')).toMatchObject({
    course: { endDate: '2027-02-03' },
    steps: [
      plan.steps[0],
      buildStep('2027-01-05', '2027-01-06', 15),
      buildStep('2027-01-07', '2027-01-20', 40),
      buildStep('2027-01-21', '2027-02-03', 30),
    ],
  });
  expect(await listStoredDoses(context)).toEqual(doses);
});

test('CourseScreen with recorded doses draws its chart once', async () => {
  const drawChart = jest.spyOn(chartDrawing, 'drawChart');
  await renderAppWithDoses(doses, { plan });
  await pressButton('Winter taper');
  expect(await screen.findByTestId('dose-line')).toBeOnTheScreen();
  expect(drawChart).toHaveBeenCalledTimes(1);
  drawChart.mockRestore();
});

test('CourseScreen refuses an end before the start, ends the plan with the course, and keeps doses on deletion', async () => {
  const context = await renderAppWithDoses(doses, { plan });
  await pressButton('Winter taper');
  await pressButton('Edit course');
  await enterText('End date', '2026-12-31');
  await pressButton('Save');
  expect(screen.getByText('The end date is before the start date.')).toBeOnTheScreen();

  await enterText('End date', '2027-01-06');
  await pressButton('Save');
  await pressButton('End course and plan');
  expect(await screen.findByText('1 Jan 2027 to 6 Jan 2027 · 6 days')).toBeOnTheScreen();
  expect((await loadCourseDetail(context.database, 'course')).steps).toMatchObject([{}, { endDate: '2027-01-06' }]);

  await pressButton('Delete');
  await pressButton('Delete');
  await screen.findByText('Course deleted');
  expect(await context.database.queryRows('SELECT * FROM taper_step')).toEqual([]);
  expect(await listStoredDoses(context)).toEqual(doses);
});

test('Today with two overlapping plans asks which is current, and then offers only that one’s dose', async () => {
  const journal = createSteroidJournal('2027-01-07');
  await journal.storeDoses(doses);
  await journal.savePlan(plan);
  await journal.savePlan(buildPlan('2027-01-04', [[14, 25]], 'Revised'));
  await renderApp({ context: journal });
  expect(await screen.findByText('Which plan is current?')).toBeOnTheScreen();
  expect(screen.queryByText(/^Planned for today/)).toBeNull();

  await pressButton('This one is current: Revised');
  await pressButton('End that plan');
  await pressControl('checkbox', 'Taken, Prednisone, 08:00');
  await pressButton('Planned: Prednisone 25 mg');
  await pressButton('As planned');
  expect((await journal.loadTotal('2027-01-01')).totalMg).toBe(3 * 20 + 4 * 25);
});

test('Today offers no review of a plan whose days are all recorded', async () => {
  await renderAppWithDoses([...doses, buildDose('2027-01-05', 15), buildDose('2027-01-06', 15)], { plan });
  expect(await screen.findByText('Planned for today')).toBeOnTheScreen();
  expect(screen.queryByText('Review days with no record')).toBeNull();
});
