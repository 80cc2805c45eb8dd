import { createDateOrderSurvey } from './createDateOrderSurvey';

test.each([
  ['02/03/2026 02/13/2026', 'month-first'],
  ['02/03/2026 13/03/2026', 'day-first'],
  ['13/03/26 14/03/26', 'day-first'],
  ['14.9.26', 'day-first'],
  ['13-03-26 29-03-26', 'day-first'],
  ['9/14/26 9/15/26', 'month-first'],
  ['02/03/2026', null],
  ['02/03/2026 13/01/2026 01/13/2026', null],
  ['25-04-07', null],
  ['25-04-07 25-06-18 25-09-22', null],
  ['25/04/07 25/06/18 25/09/22', null],
  ['26.12.30 27.01.09', null],
  ['2026-03-02 2-Mar-26', undefined],
])('inferOrder gives the dates %s the order %s', (cells, expectedOrder) => {
  const survey = createDateOrderSurvey('2027-01-07');
  cells.split(' ').forEach(survey.addCell);
  expect(survey.inferOrder()?.order).toBe(expectedOrder);
});
