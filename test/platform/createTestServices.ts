import fs from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { createInMemoryServices, type InMemoryServices } from '../../dev/fakes/createInMemoryServices';
import { createFakeDevice, type FakeDevice } from '../../dev/fakes/fakeDevice';
import { type FailableSqlDatabase, injectWriteFailure } from '../../dev/fakes/injectWriteFailure';
import { createZipArchiver } from '../../dev/fakes/zipArchiver';
import type { PlatformServices } from '../../src/api/platform/PlatformServices';
import { createErrorReporter } from '../../src/api/settings/diagnostics/createErrorReporter';
import type { Instant } from '../../src/utils/date/types';
import { createFakeClock, type FakeClock } from './fakeClock';
import {
  createFakeDocumentPicker,
  createFakeShareSheet,
  type FakeDocumentPicker,
  type FakeShareSheet,
} from './fakeFileDelivery';
import { createFakeKeyValueStore, type FakeKeyValueStore } from './fakeKeyValueStore';
import { createFakePdfRenderer, type FakePdfRenderer } from './fakePdfRenderer';
import { createFakePhotoPicker, type FakePhotoPicker } from './fakePhotoPicker';
import { createNodeFileStore, nodeFileStreams } from './nodeFileStore';
import { createNodeSqlDatabase } from './nodeSqlDatabase';

export interface TestServicesOptions {
  /** An Instant or an ISO 8601 string with an offset. */
  now?: Instant | string;
  /** An IANA name. */
  timeZone?: string;
  /** Defaults to a new temporary directory. The caller removes it. */
  rootDirectory?: string;
}

export interface TestServices extends Omit<PlatformServices, keyof InMemoryServices>, InMemoryServices {
  rootDirectory: string;
  clock: FakeClock;
  device: FakeDevice;
  documentPicker: FakeDocumentPicker;
  keyValueStore: FakeKeyValueStore;
  pdfRenderer: FakePdfRenderer;
  photoPicker: FakePhotoPicker;
  shareSheet: FakeShareSheet;
  sqlDatabase: FailableSqlDatabase;
}

/** Returns real SQLite, files and zip archives, and recording fakes for the rest. It runs in plain Node. */
export function createTestServices({
  now = '2027-01-07T14:32:00Z',
  timeZone = 'Europe/London',
  rootDirectory = fs.mkdtempSync(join(tmpdir(), 'firn-test-')),
}: TestServicesOptions = {}): TestServices {
  const clock = createFakeClock(now, timeZone);
  const fileStore = createNodeFileStore(rootDirectory);
  return {
    rootDirectory,
    ...createInMemoryServices(clock),
    archiver: createZipArchiver(fileStore, nodeFileStreams),
    clock,
    device: createFakeDevice({ locale: 'en-GB', uses24HourClock: true, fontScale: 1 }),
    documentPicker: createFakeDocumentPicker(),
    errorReporter: createErrorReporter({ clock, fileStore }),
    fileStore,
    keyValueStore: createFakeKeyValueStore(),
    pdfRenderer: createFakePdfRenderer(),
    photoPicker: createFakePhotoPicker(),
    shareSheet: createFakeShareSheet(),
    sqlDatabase: injectWriteFailure(createNodeSqlDatabase(fileStore)),
  };
}
