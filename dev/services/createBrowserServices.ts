import type { PlatformServices } from '../../src/api/platform/PlatformServices';
import { createErrorReporter } from '../../src/api/settings/diagnostics/createErrorReporter';
import { createInMemoryServices, type InMemoryServices } from '../fakes/createInMemoryServices';
import type { FakeDevice } from '../fakes/fakeDevice';
import { type FailableSqlDatabase, injectWriteFailure } from '../fakes/injectWriteFailure';
import type { SimulatedWatch } from '../fakes/simulatedWatch';
import { createZipArchiver } from '../fakes/zipArchiver';
import { createBrowserDevice } from './browserDevice';
import { browserDocumentPicker, browserShareSheet } from './browserDocuments';
import { type BrowserPhotoPicker, createBrowserPhotoPicker } from './browserPhotoPicker';
import { createBrowserWatch } from './browserWatch';
import { localKeyValueStore, persistObservable } from './localStorage';
import { openFile, openWritable } from './opfs';
import { createOpfsFileStore } from './opfsFileStore';
import { createServerPdfRenderer, type ServerPdfRenderer } from './serverPdfRenderer';
import { systemClock } from './systemClock';
import { createWasmSqlDatabase } from './wasmSqlDatabase';

export interface BrowserServices extends Omit<PlatformServices, keyof InMemoryServices>, InMemoryServices {
  device: FakeDevice;
  pdfRenderer: ServerPdfRenderer;
  photoPicker: BrowserPhotoPicker;
  sqlDatabase: FailableSqlDatabase;
  watch: SimulatedWatch;
}

export async function createBrowserServices(): Promise<BrowserServices> {
  const sqlDatabase = injectWriteFailure(createWasmSqlDatabase());
  const fileStore = await createOpfsFileStore();
  const errorReporter = createErrorReporter({ clock: systemClock, fileStore });
  window.addEventListener('error', event => errorReporter.reportError(event.error));
  window.addEventListener('unhandledrejection', event => errorReporter.reportError(event.reason));
  const inMemoryServices = createInMemoryServices(systemClock);
  const services: BrowserServices = {
    ...inMemoryServices,
    archiver: createZipArchiver(fileStore, { openBlob: openFile, openWritable }),
    clock: systemClock,
    device: createBrowserDevice(),
    documentPicker: browserDocumentPicker,
    errorReporter,
    fileStore,
    keyValueStore: localKeyValueStore,
    pdfRenderer: createServerPdfRenderer(),
    photoPicker: createBrowserPhotoPicker(),
    shareSheet: browserShareSheet,
    sqlDatabase,
    watch: createBrowserWatch(inMemoryServices.watchTransport),
  };
  if (services.device.operatingSystem === 'android') services.watchTransport.status.set('unsupported');
  persistObservable('notificationPermission', services.notificationScheduler.permission);
  persistObservable('isCameraDenied', services.photoPicker.isCameraDenied);
  persistObservable('shouldUnlockSucceed', services.authenticator.shouldSucceed);
  return services;
}
