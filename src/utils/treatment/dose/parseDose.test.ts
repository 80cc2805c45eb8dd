import { parseDose } from './parseDose';

test.each([
  ['7,5', 7.5],
  [' 7.5 ', 7.5],
  ['7.5 mg', 7.5],
  ['.5', 0.5],
  ['0', 0],
  ['200MG', 200],
  ['0.375', 0.375],
])('parseDose(%j) is %d mg', (text, expected) => {
  expect(parseDose(text)).toEqual({ value: expected });
});

test.each([
  ['', 'is missing'],
  ['mg', 'is missing'],
  ['-1', 'cannot be negative'],
  ['201', 'more than 200 mg'],
  ['1e2', 'plain number'],
  ['1,000', 'thousands'],
  ['5 mcg', 'plain number'],
  ['10/5', 'plain number'],
  ['0.0001', 'decimal places'],
])('parseDose rejects %j with its cause', (text, expectedCause) => {
  expect(parseDose(text)).toEqual({ error: expect.stringContaining(expectedCause) });
});
