import { getLargeChangeQuestion } from './largeChange';

const buildRegimen = (doseMg, alternateDoseMg = null, drug = 'prednisone') => ({ drug, doseMg, alternateDoseMg });

test.each([
  [[5], [50], '5 mg to 50 mg?'],
  [[40], [10], '40 mg to 10 mg?'],
  [[5], [19.5], null],
  [[0], [40], null],
  [[40], [0], null],
  [[10, 0], [0, 10], null],
  [[0, 10], [0, 100], '10 mg to 100 mg?'],
  [[10, 5], [10, 0.5], '5 mg to 0.5 mg?'],
  [[40], [6, null, 'dexamethasone'], null],
  [[10], [10, null, 'dexamethasone'], '10 mg prednisone to 10 mg dexamethasone?'],
  [[6, null, 'deflazacort'], [60, null, 'deflazacort'], '6 mg to 60 mg?'],
])('getLargeChangeQuestion from %j to %j is %j', (previous, next, expected) => {
  expect(getLargeChangeQuestion(buildRegimen(...previous), buildRegimen(...next))).toBe(expected);
});
