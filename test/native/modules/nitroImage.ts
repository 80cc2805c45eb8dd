import fs from 'node:fs';

import { writeSandboxFile } from '../sandbox';

/** An image file is represented by this object as JSON. */
export interface ImageFileContent {
  width: number;
  height: number;
  gpsPosition?: string;
}

export function createNitroImage({ width, height }: ImageFileContent): object {
  return {
    width,
    height,
    dispose: jest.fn(),
    resizeAsync: async (newWidth: number, newHeight: number) =>
      createNitroImage({ width: newWidth, height: newHeight }),
    saveToFileAsync: async (path: string, format: string, quality: number) =>
      writeSandboxFile(path, JSON.stringify({ width, height, format, quality })),
  };
}

const mockImages = {
  loadFromFileAsync: async (path: string) => createNitroImage(JSON.parse(fs.readFileSync(path, 'utf8'))),
};

// The whole package is replaced, because its CommonJS build, which Metro does not use, fails to load.
jest.mock('react-native-nitro-image', () => ({ Images: mockImages }));
