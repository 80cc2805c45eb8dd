import fs from 'node:fs';
import path from 'node:path';
import { fileURLToPath, pathToFileURL } from 'node:url';

import { createNativeError } from '../runtime/nativeBindings';
import type { OperatingSystem } from './OperatingSystem';

export interface ExternalFile {
  name: string;
  bytes: Buffer;
}

/** @react-native-documents/picker and react-native-share. */
export function createDocumentsFake(system: OperatingSystem) {
  const { isIos, sandbox, contentDocuments } = system;
  const state = {
    /** The file that the user picks. With null, the user cancels. */
    selection: null as ExternalFile | null,
    isCancellingDelivery: false,
    /** A failed save resolves with this message. */
    writeError: null as string | null,
    /** The files that the user saved or shared. */
    deliveredFiles: [] as ExternalFile[],
  };

  function pickDocument(): object[] {
    if (!state.selection) throw createNativeError('OPERATION_CANCELED');
    const { name, bytes } = state.selection;
    let uri = `content://downloads/document/${contentDocuments.size}`;
    if (isIos)
      uri = pathToFileURL(
        sandbox.writeFile(`${sandbox.temporaryDirectory}/app.firn.journal-Inbox/${name}`, bytes),
      ).href;
    else contentDocuments.set(uri, bytes);
    return [{ uri, name, size: bytes.length }];
  }

  function deliverFile(url = ''): void {
    if (url.includes(' ')) throw new Error(`url must be percent-encoded, received ${url}`);
    const filePath = sandbox.resolvePath(fileURLToPath(url));
    state.deliveredFiles.push({ name: path.basename(filePath), bytes: fs.readFileSync(filePath) });
  }

  function chooseDestination<Options>(options: Options): Promise<Options> {
    return system.presentDialog('sheet', () => {
      if (state.isCancellingDelivery) throw createNativeError('OPERATION_CANCELED');
      return options;
    });
  }

  const RNDocumentPicker = {
    pick: () => system.presentDialog('sheet', pickDocument),
    // Android chooses the destination in this separate call.
    saveDocument: chooseDestination,
    async writeDocuments(options: { sourceUris: [string]; copy?: boolean }) {
      const [url] = (isIos ? await chooseDestination(options) : options).sourceUris;
      if (!state.writeError) deliverFile(url);
      if (isIos && !options.copy) fs.rmSync(fileURLToPath(url));
      return [{ uri: 'content://downloads/saved', name: null, error: state.writeError }];
    },
  };

  const RNShare = {
    getConstants: () => ({}),
    isBase64File: async () => false,
    open: ({ url, urls = [url] }: { url?: string; urls?: (string | undefined)[] }) =>
      system.presentDialog('sheet', () => {
        if (state.isCancellingDelivery) return { success: false, message: 'CANCELED' };
        if (!isIos && !urls[0]?.startsWith(pathToFileURL(sandbox.cacheDirectory).href)) {
          throw new Error(`The file provider serves only the cache directory, received ${urls[0]}`);
        }
        deliverFile(urls[0]);
        return { success: true, message: 'OK' };
      }),
  };
  return Object.assign(state, { modules: { RNDocumentPicker, RNShare } });
}
