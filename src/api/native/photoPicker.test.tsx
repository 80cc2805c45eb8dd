import '../../../test/native/modules/blobUtil';
import '../../../test/native/modules/nitroImage';

import { pathToFileURL } from 'node:url';

import type { ImageFileContent } from '../../../test/native/modules/nitroImage';
import { imagePickerModule } from '../../../test/native/modules/systemDialogs';
import { isIos, listSandboxFiles, sandbox, writeSandboxFile } from '../../../test/native/sandbox';
import { getTemporaryRoot } from '../files/paths';
import { fileStore } from './fileStore';
import { photoPicker } from './photoPicker';

const mockVisionCamera = { cameraPermissionStatus: 'not-determined', requestCameraPermission: jest.fn() };
jest.mock('react-native-vision-camera', () => ({ VisionCamera: mockVisionCamera }));

const PORTRAIT_SIZE = { width: 1200, height: 1600 };

function mockPickerResponse(response: object): void {
  imagePickerModule.launchImageLibrary.mockImplementationOnce((_options, callback) => callback(response));
}

/** A null element of `contents` is a file that cannot be decoded. */
function mockPickedFiles(contents: (ImageFileContent | null)[]): void {
  const pathPrefix = `${sandbox.systemTemporaryDirectory}/${isIos ? '' : 'rn_image_picker_lib_temp_'}`;
  const assets = contents.map((content, index) => {
    // Android also leaves a full-size copy whose path it does not return.
    if (!isIos) writeSandboxFile(`${pathPrefix}original-${index}.heic`, 'original');
    const path = writeSandboxFile(`${pathPrefix}${index}.jpg`, content ? JSON.stringify(content) : 'corrupt');
    return { uri: pathToFileURL(path).href, width: content?.width, height: content?.height };
  });
  mockPickerResponse({ assets });
}

test('re-encodes a picked image without metadata under the temporary root, and removes every other copy', async () => {
  mockPickedFiles([{ ...PORTRAIT_SIZE, gpsPosition: '51.5,-0.1' }]);

  const result = await photoPicker.pickFromLibrary(6);

  const [path, ...otherPaths] = listSandboxFiles();
  expect(result).toEqual({ status: 'picked', images: [{ path, ...PORTRAIT_SIZE }], unusableCount: 0 });
  expect(path).toContain(getTemporaryRoot(fileStore));
  expect(JSON.parse(await fileStore.readText(path!))).toEqual({ ...PORTRAIT_SIZE, format: 'jpg', quality: 80 });
  expect(otherPaths).toEqual([]);
});

test('counts a corrupt file and an unresized original as unusable, and keeps the rest', async () => {
  mockPickedFiles([null, { width: 4032, height: 3024 }, PORTRAIT_SIZE]);

  expect(await photoPicker.pickFromLibrary(6)).toMatchObject({ images: [PORTRAIT_SIZE], unusableCount: 2 });
  expect(listSandboxFiles()).toHaveLength(1);
});

test('returns at most selectionLimit images', async () => {
  mockPickedFiles([PORTRAIT_SIZE, PORTRAIT_SIZE]);
  expect(await photoPicker.pickFromLibrary(1)).toMatchObject({ images: [PORTRAIT_SIZE], unusableCount: 0 });
});

test.each([
  [{ didCancel: true }, { status: 'cancelled' }],
  [{ errorCode: 'permission' }, { status: 'denied' }],
  [{ errorCode: 'others' }, { status: 'picked', images: [], unusableCount: 1 }],
])('maps the response %j', async (response, expectedResult) => {
  mockPickerResponse(response);
  expect(await photoPicker.pickFromLibrary(6)).toEqual(expectedResult);
});

test('reports a camera refusal even if the status stays not-determined, as it does on Android', async () => {
  mockVisionCamera.requestCameraPermission.mockResolvedValue(false);
  expect(await photoPicker.requestCameraPermission()).toBe(false);

  mockVisionCamera.cameraPermissionStatus = 'authorized';
  expect(await photoPicker.requestCameraPermission()).toBe(true);
});
