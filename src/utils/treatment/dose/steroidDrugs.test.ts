import { findSteroidDrug, isGenericSteroidName, toPrednisoneEquivalent } from './steroidDrugs';

test.each([
  ['prednisone', 5],
  ['prednisolone', 5],
  ['methylprednisolone', 4],
  ['triamcinolone', 4],
  ['dexamethasone', 0.75],
  ['hydrocortisone', 20],
  ['cortisone', 25],
])('toPrednisoneEquivalent(%s, %d) is 5', (drug, doseMg) => {
  expect(toPrednisoneEquivalent(drug, doseMg)).toBeCloseTo(5, 10);
});

test.each(['betamethasone', 'deflazacort', 'Budesonide', 'constructor'])(
  'toPrednisoneEquivalent(%s, 6) is null',
  drug => {
    expect(toPrednisoneEquivalent(drug, 6)).toBeNull();
  },
);

test.each([
  [' PREDNISONE ', 'prednisone'],
  ['Prednisolone 5mg tablets', 'prednisolone'],
  ['Methylprednisolone', 'methylprednisolone'],
  ['methyl-prednisolone', 'methylprednisolone'],
  ['Hydro cortisone', 'hydrocortisone'],
  ['Prednison', 'prednisone'],
  ['Prednisona 5 mg', 'prednisone'],
  ['Deltasone', 'prednisone'],
  ['Cortancyl', 'prednisone'],
  ['Prednisolon', 'prednisolone'],
  ['Prednisolona', 'prednisolone'],
  ['Solupred', 'prednisolone'],
  ['Cortisone (Solupred)', 'prednisolone'],
  ['Methylprednisolon', 'methylprednisolone'],
  ['Méthylprednisolone', 'methylprednisolone'],
  ['Metilprednisolona', 'methylprednisolone'],
  ['Médrol', 'methylprednisolone'],
  ['Urbason', 'methylprednisolone'],
  ['Dexamethason', 'dexamethasone'],
  ['Decadron', 'dexamethasone'],
  ['Hydrocortison', 'hydrocortisone'],
  ['Cortef', 'hydrocortisone'],
  ['Solu-Medrol', null],
  ['Depo Medrol', null],
  ['Pred', null],
  ['Fludrocortisone', null],
  ['Methotrexate', null],
  ['Prednisolone eye drops', null],
  ['Prednisolone acetate 1%', null],
  ['Hydrocortisone cream', null],
  ['Methylprednisolone IV', null],
])('findSteroidDrug(%j) is %j', (text, expected) => {
  expect(findSteroidDrug(text)).toBe(expected);
});

test.each([
  ['Pred (mg)', true],
  ['Steroids', true],
  ['Kortison', true],
  ['Cortisone', true],
  ['Corticoïdes', true],
  ['Steroid (Medrol)', false],
  ['Steroid inhaler', false],
  ['Predicted', false],
])('isGenericSteroidName(%j) is %j', (text, expected) => {
  expect(isGenericSteroidName(text)).toBe(expected);
});
