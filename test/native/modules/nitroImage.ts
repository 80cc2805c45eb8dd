import fs from 'node:fs';

import { writeSandboxFile } from '../sandbox';
import { registerHybridObject } from './registry';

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
    resizeAsync: async (newWidth: number, newHeight: number) => createNitroImage({ width: newWidth, height: newHeight }),
    saveToFileAsync: async (path: string, format: string, quality: number) =>
      writeSandboxFile(path, JSON.stringify({ width, height, format, quality })),
  };
}

registerHybridObject('ImageFactory', {
  loadFromFileAsync: async (path: string) => createNitroImage(JSON.parse(fs.readFileSync(path, 'utf8'))),
});
registerHybridObject('ImageUtils', { thumbHashToBase64String: jest.fn(), thumbhashFromBase64String: jest.fn() });
