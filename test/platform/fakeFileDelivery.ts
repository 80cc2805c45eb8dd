import fs from 'node:fs';
import { basename } from 'node:path';

import type { DocumentPicker, PickedDocument } from '../../src/api/platform/DocumentPicker';
import type { DeliveryOutcome, OutgoingFile, ShareSheet } from '../../src/api/platform/ShareSheet';
import { createObservable, type Observable } from '../../src/utils/state/observable';

export interface DeliveredFile extends OutgoingFile {
  name: string;
  /** Read at delivery, because the app may remove `path` afterwards. */
  bytes: Buffer;
}

interface DeliveryRecorder {
  outcome: Observable<DeliveryOutcome>;
  /** The files whose outcome was `completed`. */
  deliveredFiles: DeliveredFile[];
}

export type FakeShareSheet = ShareSheet & DeliveryRecorder;

export interface FakeDocumentPicker extends DocumentPicker, DeliveryRecorder {
  /** Queues the result of one `pickDocument` call. With an empty queue, the user cancels. */
  enqueueDocument(name: string, content: string | Uint8Array): void;
}

export function createFakeShareSheet(): FakeShareSheet {
  const outcome = createObservable<DeliveryOutcome>('completed');
  const deliveredFiles: DeliveredFile[] = [];
  return {
    outcome,
    deliveredFiles,
    async shareFile(file) {
      const bytes = fs.readFileSync(file.path);
      if (outcome.get() === 'completed') deliveredFiles.push({ ...file, name: basename(file.path), bytes });
      return outcome.get();
    },
  };
}

export function createFakeDocumentPicker(): FakeDocumentPicker {
  const { shareFile, ...recorder } = createFakeShareSheet();
  const documents: PickedDocument[] = [];
  return {
    ...recorder,
    saveDocument: shareFile,
    pickDocument: async () => documents.shift() ?? null,
    enqueueDocument(name, content) {
      documents.push({
        name,
        sizeBytes: Buffer.byteLength(content),
        copyToPath: async targetPath => fs.writeFileSync(targetPath, content),
      });
    },
  };
}
