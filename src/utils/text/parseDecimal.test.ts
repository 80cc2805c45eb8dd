import { parseDecimal, parseInteger } from './parseDecimal';

test.each([
  ['۱۰', 10],
  ['１０', 10],
  ['۷٫۵', 7.5],
  ['٧،٥', 7.5],
  ['١٫٢٥٠', 1.25],
  ['７．５', 7.5],
  ['7。5', 7.5],
  ['\u3000７，５\u3000', 7.5],
  ['\u200f١٢\u200f', 12],
  [',5', 0.5],
])('parseDecimal reads "%s" as %d', (text, value) => {
  expect(parseDecimal(text)).toEqual({ value });
});

test.each(
  'arab arabext nkoo deva beng guru gujr orya tamldec telu knda mlym sinh thai laoo tibt mymr mymrshan khmr mong olck mtei fullwide'.split(
    ' ',
  ),
)('parseDecimal reads 1234567890.5 as Intl writes it in the %s numbering system', numberingSystem => {
  const text = new Intl.NumberFormat('en', { numberingSystem, useGrouping: false }).format(1234567890.5);
  expect(text).not.toMatch(/\d/);
  expect(parseDecimal(text)).toEqual({ value: 1234567890.5 });
});

test.each([
  ['\u3000', 'blank'],
  ['－５', 'negative'],
  ['１，０００', 'ambiguous'],
  ['١٬٠٠٠', 'malformed'],
  ['۱/۲', 'malformed'],
  ['10²', 'malformed'],
  ['1e3', 'malformed'],
])('parseDecimal rejects "%s" as %s', (text, error) => {
  expect(parseDecimal(text)).toEqual({ error });
});

test.each([
  [' ۱۴ ', 14],
  ['６', 6],
  ['0', 0],
  ['1.5', null],
  ['0x10', null],
  ['', null],
])('parseInteger reads "%s" as %s', (text, expectedValue) => {
  expect(parseInteger(text)).toBe(expectedValue);
});
