import { generateRecoveryCode, parseRecoveryCode } from './recoveryCode';

test('generateRecoveryCode returns five groups of four from the whole base32 alphabet', () => {
  const codes = Array.from({ length: 200 }, generateRecoveryCode);
  for (const code of codes) {
    expect(code).toMatch(/^([A-Z2-7]{4}-){4}[A-Z2-7]{4}$/);
    expect(parseRecoveryCode(code)).toEqual({ code });
  }
  expect(new Set(codes).size).toBe(200);
  expect(new Set(codes.join('').replaceAll('-', '')).size).toBe(32);
});

test.each([
  'abcdefghijklmnop2345',
  ' ABCD EFGH\tIJKL MNOP 2345\n',
  'AB-CD–EFGH—IJKL−MNOP\u00a02345',
  'A8CD-EFGH-1JKL-MN0P-2345',
])('parseRecoveryCode reads %j as the displayed code', text => {
  expect(parseRecoveryCode(text)).toEqual({ code: 'ABCD-EFGH-IJKL-MNOP-2345' });
});

test.each([
  [' - ', 'Enter your recovery code.'],
  ['ABCD-EFGH', 'A recovery code has 20 letters and digits. This has 8.'],
  ['ABCD-EFGH-IJKL-MNOP-2349', 'A recovery code never contains “9”.'],
])('parseRecoveryCode rejects %j with its cause', (text, error) => {
  expect(parseRecoveryCode(text)).toEqual({ error });
});
