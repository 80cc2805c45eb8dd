import { shareModule } from '../../../test/native/modules/systemDialogs';
import { shareSheet } from './shareSheet';

const file = { path: '/cache/Firn report #1.pdf', mimeType: 'application/pdf' };

test('shares a percent-encoded file URL', async () => {
  shareModule.open.mockResolvedValueOnce({ success: true });

  expect(await shareSheet.shareFile(file)).toBe('completed');
  const [{ url, urls = [url] }] = shareModule.open.mock.lastCall;
  expect(urls).toEqual(['file:///cache/Firn%20report%20%231.pdf']);
});

test('dismissal is not an error', async () => {
  shareModule.open.mockResolvedValueOnce({ success: false });
  expect(await shareSheet.shareFile(file)).toBe('cancelled');
});
