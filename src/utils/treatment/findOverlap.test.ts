import { findOverlap } from './findOverlap';

const FEBRUARY = { startDate: '2027-02-01', endDate: '2027-02-28' };

test('findOverlap returns null for adjoining intervals', () => {
  expect(findOverlap([FEBRUARY, { startDate: '2027-01-01', endDate: '2027-01-31' }])).toBeNull();
});

test.each(['2027-02-01', '2027-06-01', null])(
  'findOverlap returns February and an interval that ends on %s',
  endDate => {
    const interval = { startDate: '2027-01-01', endDate };
    expect(findOverlap([FEBRUARY, interval])).toEqual([interval, FEBRUARY]);
  },
);
