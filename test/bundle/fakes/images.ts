import fs from 'node:fs';
import { pathToFileURL } from 'node:url';

import { createNoOpMethods, HybridObject } from '../runtime/nativeBindings';
import type { OperatingSystem } from './OperatingSystem';
import type { Sandbox } from './Sandbox';

/** An image file holds this object as JSON, in place of pixels. */
export interface ImageContent {
  width: number;
  height: number;
  gpsPosition?: string;
}

export function createNitroImage(sandbox: Sandbox, { width, height }: ImageContent): HybridObject {
  return new HybridObject('Image', {
    ...createNoOpMethods('dispose'),
    width,
    height,
    resizeAsync: async (newWidth: number, newHeight: number) =>
      createNitroImage(sandbox, { width: newWidth, height: newHeight }),
    saveToFileAsync: async (path: string, format: string, quality: number) =>
      void sandbox.writeFile(path, JSON.stringify({ width, height, format, quality })),
  });
}

/** react-native-nitro-image and react-native-image-picker. */
export function createImagesFake(system: OperatingSystem) {
  const { isIos, sandbox } = system;
  /** The photos that the user picks, after the picker's resizing. A null element cannot be decoded, and an empty list cancels. */
  const state = { selection: [] as (ImageContent | null)[] };

  function copySelection(): object {
    const pathPrefix = `${sandbox.temporaryDirectory}/${isIos ? '' : 'rn_image_picker_lib_temp_'}`;
    const assets = state.selection.map((content, index) => {
      // Android also leaves a full-size copy whose path it does not return.
      if (!isIos) sandbox.writeFile(`${pathPrefix}original-${index}.heic`, JSON.stringify(content));
      const path = sandbox.writeFile(`${pathPrefix}${index}.jpg`, content ? JSON.stringify(content) : 'corrupt');
      return { uri: pathToFileURL(path).href, width: content?.width, height: content?.height };
    });
    return assets.length > 0 ? { assets } : { didCancel: true };
  }

  return Object.assign(state, {
    modules: {
      ImagePicker: {
        launchImageLibrary: (_options: object, callback: (response: object) => void) =>
          void system.presentDialog('sheet', copySelection).then(callback),
      },
    },
    hybridObjects: {
      ImageFactory: {
        loadFromFileAsync: async (path: string) =>
          createNitroImage(sandbox, JSON.parse(fs.readFileSync(sandbox.resolvePath(path), 'utf8'))),
      },
      ImageLoaderFactory: {},
      ImageUtils: { supportsHeicLoading: true, supportsHeicWriting: isIos },
    },
  });
}
