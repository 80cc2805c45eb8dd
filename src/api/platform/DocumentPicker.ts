import type { DeliveryOutcome, OutgoingFile } from './ShareSheet';

export interface PickedDocument {
  /** For display only. It is never part of a path. */
  name: string;
  /** Null if the provider does not report it. */
  sizeBytes: number | null;
  /** Copies the document to the FileStore path `targetPath`, at most once. Size limits can apply before it. */
  copyToPath(targetPath: string): Promise<void>;
}

export interface DocumentPicker {
  /** Resolves to null if the user cancels. */
  pickDocument(): Promise<PickedDocument | null>;
  /** Saves a copy of `file` to a location that the user chooses. */
  saveDocument(file: OutgoingFile): Promise<DeliveryOutcome>;
}
