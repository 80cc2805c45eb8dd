/** Keeps a small local log of caught and uncaught errors. It holds no message, and so no health value. */
export interface ErrorReporter {
  /** Never throws. An error object that several layers catch is logged once. */
  reportError(error: unknown): void;
  /** Waits for pending writes, and returns the entries, newest first. */
  listEntries(): Promise<string[]>;
  clearEntries(): Promise<void>;
}
