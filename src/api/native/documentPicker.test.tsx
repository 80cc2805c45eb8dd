import { pathToFileURL } from 'node:url';

import { contentDocuments } from '../../../test/native/modules/blobUtil';
import { createNativeError } from '../../../test/native/modules/registry';
import { documentPickerModule } from '../../../test/native/modules/systemDialogs';
import { isIos, listSandboxFiles, sandbox, writeSandboxFile } from '../../../test/native/sandbox';
import { getTemporaryRoot } from '../files/paths';
import { documentPicker } from './documentPicker';
import { fileStore } from './fileStore';

const DOCUMENT_NAME = 'Löfgren 100%.csv';
const outgoingFile = { path: '/cache/Firn backup.zip', mimeType: 'application/zip' };

function mockPickedDocument(content: string): void {
  let uri = 'content://downloads/document/42';
  if (isIos) {
    const inboxPath = `${sandbox.systemTemporaryDirectory}/app.firn.journal-Inbox/${DOCUMENT_NAME}`;
    uri = pathToFileURL(writeSandboxFile(inboxPath, content)).href;
  } else {
    contentDocuments.set(uri, content);
  }
  documentPickerModule.pick.mockResolvedValueOnce([{ uri, name: DOCUMENT_NAME, size: content.length }]);
}

test.each(['date,symptom', ''])('copies a document with the content %j and leaves no other file', async content => {
  mockPickedDocument(content);
  const targetPath = `${sandbox.cacheDirectory}/import.csv`;

  const document = await documentPicker.pickDocument();
  await document?.copyToPath(targetPath);

  expect(document).toMatchObject({ name: DOCUMENT_NAME, sizeBytes: content.length });
  expect(await fileStore.readText(targetPath)).toBe(content);
  expect(listSandboxFiles()).toEqual([targetPath]);
});

test('a document that is never copied leaves nothing outside the temporary root', async () => {
  mockPickedDocument('date,symptom');
  await documentPicker.pickDocument();
  await fileStore.removePath(getTemporaryRoot(fileStore));
  expect(listSandboxFiles()).toEqual([]);
});

test('cancellation is not an error, unlike other rejections', async () => {
  documentPickerModule.pick.mockRejectedValueOnce(createNativeError('OPERATION_CANCELED'));
  expect(await documentPicker.pickDocument()).toBeNull();
  documentPickerModule.writeDocuments.mockRejectedValueOnce(createNativeError('OPERATION_CANCELED'));
  expect(await documentPicker.saveDocument(outgoingFile)).toBe('cancelled');
  documentPickerModule.pick.mockRejectedValueOnce(createNativeError('ASYNC_OP_IN_PROGRESS'));
  await expect(documentPicker.pickDocument()).rejects.toThrow('ASYNC_OP_IN_PROGRESS');
});

test('saveDocument copies the source instead of moving it', async () => {
  documentPickerModule.writeDocuments.mockResolvedValueOnce([{ error: null }]);

  expect(await documentPicker.saveDocument(outgoingFile)).toBe('completed');
  expect(documentPickerModule.writeDocuments).toHaveBeenLastCalledWith({
    sourceUris: ['file:///cache/Firn%20backup.zip'],
    fileName: 'Firn backup.zip',
    mimeType: 'application/zip',
    copy: true,
  });
});

test('saveDocument rejects if the resolved result holds an error', async () => {
  documentPickerModule.writeDocuments.mockResolvedValueOnce([{ error: 'No data was copied' }]);
  await expect(documentPicker.saveDocument(outgoingFile)).rejects.toThrow('No data was copied');
});
