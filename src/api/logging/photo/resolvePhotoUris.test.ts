import { resolvePhotoUris } from './resolvePhotoUris';

test('resolvePhotoUris with one unreadable file gives it null, logs the error and resolves the other', async () => {
  const error = new Error('ENOENT');
  const getImageUri = async path => (path.endsWith('a.jpg') ? Promise.reject(error) : `file://${path}`);
  const context = { fileStore: { documentDirectory: '/app', getImageUri }, errorReporter: { reportError: jest.fn() } };
  const items = ['a.jpg', 'b.jpg'].map(relativePath => ({ photo: { relativePath } }));
  expect(await resolvePhotoUris(context, items)).toEqual([
    { ...items[0], uri: null },
    { ...items[1], uri: 'file:///app/journal/b.jpg' },
  ]);
  expect(context.errorReporter.reportError.mock.calls).toEqual([[error]]);
});
