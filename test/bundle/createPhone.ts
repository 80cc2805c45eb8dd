import fs from 'node:fs';

import { JOURNAL_DIRECTORY_NAME } from '../../src/api/files/paths';
import type { Settings } from '../../src/utils/settings/settings';
import { createAsyncStorageFake } from './fakes/asyncStorage';
import { createBiometricsFake } from './fakes/biometrics';
import { createBlobUtilFake } from './fakes/blobUtil';
import { createDatePickerFake } from './fakes/datePicker';
import { createDeviceLibrariesFake } from './fakes/deviceLibraries';
import { createDocumentsFake } from './fakes/documents';
import { createHtmlToPdfFake } from './fakes/htmlToPdf';
import { createImagesFake } from './fakes/images';
import { createNetworkingFake } from './fakes/networking';
import { createNitroSqliteFake } from './fakes/nitroSqlite';
import { createNotifyKitFake } from './fakes/notifyKit';
import { OperatingSystem, type SystemOptions } from './fakes/OperatingSystem';
import { createReactNativeCoreFake } from './fakes/reactNativeCore';
import { createVisionCameraFake } from './fakes/visionCamera';
import { createWatchConnectivityFake } from './fakes/watchConnectivity';
import { createWebViewFake } from './fakes/webView';
import { createZipArchiveFake } from './fakes/zipArchive';

export const INSTALL_ID = '5d1f0c9a-7b3e-4c62-9a48-0e6f2b7d8c13';
export const SETTINGS_STORAGE_KEY = 'settings/settings';

export interface PhoneOptions extends SystemOptions {
  /** A directory with journal.sqlite and its photos. The phone gets a copy. */
  journalDirectory?: string;
  /** Defaults to the settings after first launch. With null, the app has never been launched. */
  settings?: Partial<Settings> | null;
}

export type Phone = ReturnType<typeof createPhone>;

/**
 * Returns a phone with one fake for the compiled half of each native library. A fake's fields hold the user's next
 * response and record the app's effects. The caller removes the phone with `disposePhone`.
 */
export function createPhone({ journalDirectory: sourceDirectory, settings = {}, ...systemOptions }: PhoneOptions) {
  const system = new OperatingSystem(systemOptions);
  const fakes = {
    asyncStorage: createAsyncStorageFake(system),
    biometrics: createBiometricsFake(system),
    blobUtil: createBlobUtilFake(system),
    camera: createVisionCameraFake(system),
    core: createReactNativeCoreFake(system),
    datePicker: createDatePickerFake(system),
    device: createDeviceLibrariesFake(system),
    documents: createDocumentsFake(system),
    images: createImagesFake(system),
    networking: createNetworkingFake(system),
    notifications: createNotifyKitFake(system),
    pdf: createHtmlToPdfFake(system),
    sqlite: createNitroSqliteFake(system),
    watch: createWatchConnectivityFake(system),
    webView: createWebViewFake(),
    zip: createZipArchiveFake(system),
  };

  const journalDirectory = `${system.sandbox.documentDirectory}/${JOURNAL_DIRECTORY_NAME}`;
  if (sourceDirectory) fs.cpSync(sourceDirectory, journalDirectory, { recursive: true });
  if (settings) {
    const { now } = system.eventLoop;
    const storedSettings = {
      installId: INSTALL_ID,
      disclaimerAcceptedAt: now,
      firstLaunchCompletedAt: now,
      ...settings,
    };
    fakes.asyncStorage.values.set(SETTINGS_STORAGE_KEY, JSON.stringify(storedSettings));
  }

  const mergeMembers = (key: 'modules' | 'hybridObjects'): Record<string, object> =>
    Object.assign({}, ...Object.values(fakes).map(fake => Reflect.get(fake, key)));
  return {
    ...fakes,
    system,
    journalDirectory,
    modules: mergeMembers('modules'),
    hybridObjects: mergeMembers('hybridObjects'),
  };
}

export function disposePhone({ system }: Phone): void {
  system.terminateApp();
  fs.rmSync(system.sandbox.rootDirectory, { recursive: true });
}
