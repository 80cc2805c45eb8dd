export interface OutgoingFile {
  /** A path in the cache directory. The recipient sees its file name. */
  path: string;
  mimeType: string;
}

export type DeliveryOutcome = 'completed' | 'cancelled';

export interface ShareSheet {
  shareFile(file: OutgoingFile): Promise<DeliveryOutcome>;
}
