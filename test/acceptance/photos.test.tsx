import fs from 'node:fs';
import { fileURLToPath } from 'node:url';

import { screen } from '@testing-library/react-native';
import { useImperativeHandle } from 'react';

import { listDrafts } from '../../src/api/logging/entry/draftRepository';
import { buildEntry, storeEntries } from '../builders';
import { createTestContext } from '../createTestContext';
import { listStoredEntries, renderWithEntries, startEntry } from '../entrySteps';
import { listPhotoFiles, writePhotoFiles, writeTemporaryImages } from '../photoFiles';
import { flushUpdates, pressButton, pressControl, renderApp } from '../renderApp';

async function pickPhotos(context, count, unusableCount = 0) {
  context.photoPicker.enqueueResult({
    status: 'picked',
    images: await writeTemporaryImages(context, count),
    unusableCount,
  });
  await pressButton('From library');
}

async function removePhoto(label) {
  for (const name of [label, 'Remove photo', 'Remove']) await pressButton(name);
}

test('"Add photo" with the camera denied shows a message with a settings link, and the entry saves', async () => {
  const context = await renderApp();
  context.photoPicker.isCameraDenied.set(true);
  await startEntry('Joint pain', 'Joints');
  await pressButton('Add photo');
  expect(screen.getByText(/^Firn does not have permission to use the camera/)).toBeOnTheScreen();
  await pressButton('Open settings');
  expect(context.device.openSettingsCount).toBe(1);

  await pressButton('Save');
  expect(await listStoredEntries(context)).toMatchObject([{ symptomId: 'joint-pain', photos: [] }]);
});

test('"Add photo" retries a failed capture, and the draft keeps the photo through a restart', async () => {
  const context = createTestContext();
  const [image] = await writeTemporaryImages(context, 1);
  const capturePhoto = jest.fn().mockRejectedValueOnce(new Error('Capture failed')).mockResolvedValue(image);
  function Camera({ ref }) {
    useImperativeHandle(ref, () => ({ capturePhoto }));
    return null;
  }
  await renderApp({ context, components: { Camera } });
  await startEntry('Fatigue', 'Skin');
  for (const name of ['Add photo', 'Take photo']) await pressButton(name);
  expect(screen.getByText('The photo could not be taken. Try again.')).toBeOnTheScreen();
  await pressButton('Take photo');

  screen.unmount();
  await renderApp({ context });
  for (const name of ['Resume draft', 'Save']) await pressButton(name);
  const [{ photos }] = await listStoredEntries(context);
  expect(photos).toMatchObject([{ width: 1200, height: 1600 }]);
  expect(await listPhotoFiles(context)).toEqual([photos[0].relativePath]);
});

test('the entry form accepts six photos, reports unusable files, and leaves no file when it is cancelled', async () => {
  const context = await renderApp();
  await pressButton('Log symptom');
  await pickPhotos(context, 4, 2);
  expect(screen.getByText(/^2 files could not be read as a photo/)).toBeOnTheScreen();
  await pickPhotos(context, 3);
  expect(context.photoPicker.selectionLimits).toEqual([6, 2]);
  expect(screen.getByLabelText('Add photo')).toBeDisabled();
  expect(await listPhotoFiles(context)).toHaveLength(6);

  await removePhoto('Photo 6 of 6');
  expect(await listPhotoFiles(context)).toHaveLength(5);
  for (const name of ['Cancel', 'Discard']) await pressButton(name);
  expect(await listPhotoFiles(context)).toEqual([]);
  expect(await context.fileStore.listDirectory(context.fileStore.cacheDirectory)).toEqual([]);
});

test('Save asks while photos are being processed, and those that arrive after Cancel are removed', async () => {
  const context = await renderApp();
  let resolvePick;
  context.photoPicker.enqueueResult(new Promise(resolve => (resolvePick = resolve)));
  for (const name of ['Log symptom', 'From library', 'Save', 'Wait', 'Cancel', 'Discard']) await pressButton(name);

  resolvePick({ status: 'picked', images: await writeTemporaryImages(context, 2), unusableCount: 0 });
  await flushUpdates();
  expect(await context.fileStore.listDirectory(context.fileStore.cacheDirectory)).toEqual([]);
  expect(await listPhotoFiles(context)).toEqual([]);
  expect(await listDrafts(context.database)).toEqual([]);
});

test('the entry form keeps the file of a replaced photo on Cancel, and removes it on Save or Delete', async () => {
  const context = createTestContext();
  const [original] = await writePhotoFiles(context, 1);
  await renderWithEntries([buildEntry('2027-01-07', { photos: [original] })], context);
  async function replacePhoto() {
    await pressButton('Joint pain');
    await removePhoto('Photo 1 of 1');
    await pickPhotos(context, 1);
  }

  await replacePhoto();
  for (const name of ['Cancel', 'Discard']) await pressButton(name);
  expect(await listPhotoFiles(context)).toEqual([original.relativePath]);

  await replacePhoto();
  await pressButton('Save');
  const [{ photos }] = await listStoredEntries(context);
  expect(photos).not.toContainEqual(original);
  expect(await listPhotoFiles(context)).toEqual([photos[0].relativePath]);

  for (const name of ['Joint pain', 'Delete', 'Delete']) await pressButton(name);
  expect(await listStoredEntries(context)).toEqual([]);
  expect(await listPhotoFiles(context)).toEqual([]);
});

test('Photos after a move of the storage directory compares two photos, oldest first', async () => {
  const previousContext = createTestContext();
  const photos = await writePhotoFiles(previousContext, 2);
  await storeEntries(previousContext, [
    buildEntry('2026-06-01', { symptomId: 'rash', organIds: ['skin'], photos: [photos[0]] }),
    buildEntry('2027-01-06', { photos: [photos[1]] }),
  ]);
  await previousContext.database.close();
  const rootDirectory = `${previousContext.rootDirectory}-updated`;
  fs.renameSync(previousContext.rootDirectory, rootDirectory);

  await renderApp({ context: createTestContext({ rootDirectory }) });
  await pressControl('tab', 'More');
  await pressButton('Photos');
  await pressButton('Compare');
  await pressControl('checkbox', 'Photo, 6 Jan 2027');
  await pressControl('radio', 'Skin');
  expect(screen.queryByText('6 Jan 2027')).toBeNull();
  await pressControl('checkbox', 'Photo, 1 Jun 2026');

  const images = screen.getAllByLabelText(/^Photo, /).filter(element => element.type === 'Image');
  const paths = images.map(image => fileURLToPath(image.props.source.uri));
  expect(paths).toEqual(photos.map(photo => `${rootDirectory}/documents/journal/${photo.relativePath}`));
  expect(paths.every(path => fs.existsSync(path))).toBe(true);
});
