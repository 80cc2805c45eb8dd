import '../../../test/native/modules/blobUtil';
import '../../../test/native/modules/deviceServices';
import '../../../test/native/modules/systemDialogs';

import { act } from '@testing-library/react-native';
import { createRef } from 'react';

import { createNitroImage } from '../../../test/native/modules/nitroImage';
import { renderWithProviders } from '../../../test/native/renderWithProviders';
import { listSandboxFiles } from '../../../test/native/sandbox';
import { saveTemporaryImage } from '../../api/native/saveTemporaryImage';
import type { CameraHandle } from '../platform/PlatformComponents';
import { createNativeComponents } from './createNativeComponents';

// A portrait capture: the photo has the sensor's landscape dimensions, and toImageAsync rotates it.
const mockPhoto = {
  width: 4032,
  height: 3024,
  toImageAsync: jest.fn(async () => createNitroImage({ width: 3024, height: 4032 })),
  dispose: jest.fn(),
};

jest.mock('react-native-vision-camera', () => ({
  Camera: 'Camera',
  CommonResolutions: {},
  usePhotoOutput: () => ({ capturePhoto: async () => mockPhoto }),
}));

async function renderCamera(): Promise<CameraHandle> {
  const { Camera } = createNativeComponents(saveTemporaryImage);
  const ref = createRef<CameraHandle>();
  renderWithProviders(<Camera ref={ref} facing="back" onUnavailable={jest.fn()} />);
  await act(() => import('./NativeCamera'));
  return ref.current!;
}

beforeEach(() => mockPhoto.dispose.mockClear());

test('saves a portrait capture upright at 1200 by 1600', async () => {
  const image = await (await renderCamera()).capturePhoto();

  expect(image).toMatchObject({ width: 1200, height: 1600 });
  expect(listSandboxFiles()).toEqual([image.path]);
  expect(mockPhoto.dispose).toHaveBeenCalledTimes(1);
});

test('never rounds an edge down to 0 px', async () => {
  mockPhoto.toImageAsync.mockResolvedValueOnce(createNitroImage({ width: 4000, height: 1 }));
  expect(await (await renderCamera()).capturePhoto()).toMatchObject({ width: 1600, height: 1 });
});

test('disposes of the photo if its conversion fails', async () => {
  mockPhoto.toImageAsync.mockRejectedValueOnce(new Error('Failed to get Image data'));

  await expect((await renderCamera()).capturePhoto()).rejects.toThrow('Failed to get Image data');
  expect(mockPhoto.dispose).toHaveBeenCalledTimes(1);
});
