import { version } from '../../../../package.json';
import { createTestContext } from '../../../../test/createTestContext';
import { deleteAllData } from '../deletion/deleteAllData';
import { createErrorReporter, MAX_ENTRY_COUNT } from './createErrorReporter';

async function logError(error) {
  const { errorReporter } = createTestContext();
  errorReporter.reportError(error);
  return (await errorReporter.listEntries())[0];
}

test('reportError logs the time, version, class, code and frames of a Hermes error', async () => {
  const message = 'severity must be at most 10, received 11';
  const stack = `RangeError: ${message}
    at saveEntry (address at /data/Firn.app/main.jsbundle:1:2345)
    at apply (native)
    at anonymous (address at index.android.bundle:1:77)`;
  expect(await logError({ name: 'RangeError', code: 'SQLITE_FULL', message, stack })).toBe(
    [
      `2027-01-07T14:32:00.000Z Firn ${version}`,
      'RangeError SQLITE_FULL',
      '  at saveEntry (main.jsbundle:1:2345)',
      '  at anonymous (index.android.bundle:1:77)',
    ].join('\n'),
  );
});

test.each([
  ['message', new Error('notes is Quokka')],
  ['frame-like message line', new Error('notes is\n    at Quokka (Quokka:1:2)')],
  ['code', Object.assign(new Error(), { code: 'Quokka rash' })],
  ['cause', new Error('failed', { cause: 'Quokka' })],
  ['thrown string', 'Quokka'],
  ['thrown record', { name: 'Quokka', code: 'quokka' }],
])('reportError omits a marked value in the %s', async (_location, error) => {
  const entry = await logError(error);
  expect(entry).toContain('Error');
  expect(entry).not.toMatch(/quokka/i);
});

test('reportError logs each error object once and keeps the newest MAX_ENTRY_COUNT across a restart', async () => {
  const context = createTestContext();
  for (let index = 0; index <= MAX_ENTRY_COUNT; index++) {
    const error = Object.assign(new Error(), { code: `E${index}` });
    context.errorReporter.reportError(error);
    context.errorReporter.reportError(error);
  }
  await context.errorReporter.listEntries();
  const codes = (await createErrorReporter(context).listEntries()).map(entry => /E\d+/.exec(entry)[0]);
  expect(codes).toEqual(Array.from({ length: MAX_ENTRY_COUNT }, (_, index) => `E${MAX_ENTRY_COUNT - index}`));
});

test('deleteAllData clears the log, a pending write included', async () => {
  const context = createTestContext();
  context.errorReporter.reportError(new Error());
  await deleteAllData(context);
  expect(await context.errorReporter.listEntries()).toEqual([]);
});
