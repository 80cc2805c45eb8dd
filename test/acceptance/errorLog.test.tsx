import { screen, waitFor } from '@testing-library/react-native';

import { createTestContext } from '../createTestContext';
import { enterText, pressButton, pressControl, renderApp } from '../renderApp';

const MARKED_VALUES = /quokka|headache|nervous/i;

test('the error log lists failed saves, exports and the platform’s errors without their health values', async () => {
  const context = createTestContext();
  context.pdfRenderer.renderPdf = request => Promise.reject(new TypeError(`Cannot render ${JSON.stringify(request)}`));
  await renderApp({ context });

  await pressButton('Log symptom');
  await pressButton('All symptoms');
  await pressControl('radio', 'Headache');
  await pressControl('checkbox', 'Nervous system');
  await enterText('Notes', 'Quokka');
  context.sqlDatabase.shouldFailNextWrite.set(true);
  await pressButton('Save');
  await screen.findByText(/Could not save/);
  await pressButton('Save');
  await screen.findByText(/saved/);

  await pressControl('tab', 'More');
  await pressButton('Export');
  await screen.findByText(/1 day/);
  await pressButton('Create and share');
  await screen.findByText('Could not export the PDF.');
  await pressButton('Back');
  context.errorReporter.reportError(new RangeError('notes is Quokka'));

  await pressButton('Settings');
  await pressButton('Error log');
  expect(await screen.findAllByText(/Firn \d+\.\d+/)).toHaveLength(3);
  const shareFileSpy = jest.spyOn(context.shareSheet, 'shareFile');
  await pressButton('Share log');
  await waitFor(() => expect(shareFileSpy).toHaveBeenCalled());
  const sharedText = await context.fileStore.readText(shareFileSpy.mock.lastCall[0].path);
  expect(sharedText.match(/^\w*Error/gm)).toEqual(['RangeError', 'TypeError', 'Error']);
  expect(sharedText).not.toMatch(MARKED_VALUES);

  await pressButton('Clear log');
  expect(await screen.findByText('No errors recorded.')).toBeOnTheScreen();
});

test('ErrorBoundary logs a render error', async () => {
  const consoleSpy = jest.spyOn(console, 'error').mockImplementation(() => undefined);
  function GradientFill() {
    throw new SyntaxError('Quokka');
  }
  const { errorReporter } = await renderApp({ components: { GradientFill } });
  consoleSpy.mockRestore();
  expect(screen.getByText('Something went wrong')).toBeOnTheScreen();
  await waitFor(async () => expect((await errorReporter.listEntries())[0]).toMatch(/SyntaxError\n {2}at GradientFill/));
  expect((await errorReporter.listEntries()).join()).not.toMatch(MARKED_VALUES);
});
