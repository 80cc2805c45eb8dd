import { screen, waitFor } from '@testing-library/react-native';

import { flushUpdates, pressButton, pressControl, renderApp } from './renderApp';

export async function openExport(context) {
  await renderApp({ context });
  await pressControl('tab', 'More');
  await pressButton('Export');
  await screen.findByText(/days? logged$/);
}

/** Presses `buttonName`, and returns the file that the share sheet receives. */
export async function shareFile({ shareSheet }, buttonName = 'Create and share') {
  await pressButton(buttonName);
  await waitFor(() => expect(shareSheet.deliveredFiles).toHaveLength(1));
  await flushUpdates();
  return shareSheet.deliveredFiles.pop();
}

export async function shareReportHtml(context, buttonName?) {
  await shareFile(context, buttonName);
  return context.pdfRenderer.requests.at(-1).html;
}
