import { findSteroidDrug, toPrednisoneEquivalent } from './steroidDrugs';

test.each([
  ['prednisone', 5],
  ['prednisolone', 5],
  ['methylprednisolone', 4],
  ['triamcinolone', 4],
  ['dexamethasone', 0.75],
  ['hydrocortisone', 20],
  ['cortisone', 25],
])('%s %d mg equals 5 mg of prednisone', (drug, doseMg) => {
  expect(toPrednisoneEquivalent(drug, doseMg)).toBeCloseTo(5, 10);
});

test.each(['betamethasone', 'deflazacort', 'Budesonide', 'constructor'])('%s has no conversion factor', drug => {
  expect(toPrednisoneEquivalent(drug, 6)).toBeNull();
});

test.each([
  [' PREDNISONE ', 'prednisone'],
  ['Prednisolone 5mg tablets', 'prednisolone'],
  ['Methylprednisolone', 'methylprednisolone'],
  ['methyl-prednisolone', 'methylprednisolone'],
  ['Hydro cortisone', 'hydrocortisone'],
  ['Fludrocortisone', null],
  ['Methotrexate', null],
  ['Prednisolone eye drops', null],
  ['Prednisolone acetate 1%', null],
  ['Hydrocortisone cream', null],
  ['Methylprednisolone IV', null],
])('findSteroidDrug(%j) is %j', (text, expected) => {
  expect(findSteroidDrug(text)).toBe(expected);
});
