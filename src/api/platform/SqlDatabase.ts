export type SqlValue = string | number | null;
export type SqlRow = Record<string, SqlValue>;

export interface SqlResult {
  rows: SqlRow[];
  /** Defined only for INSERT, UPDATE and DELETE. */
  changedRowCount: number;
}

/** One raw SQLite connection. Pragmas, queueing and transactions are implemented above it, in `Database`. */
export interface SqlConnection {
  /** Runs one statement with positional `parameters` (`?`). */
  execute(sql: string, parameters: readonly SqlValue[]): Promise<SqlResult>;
  /** Writes a consistent copy (`VACUUM INTO`) to the FileStore path `targetPath`, which must not exist. */
  exportSnapshot(targetPath: string): Promise<void>;
  close(): Promise<void>;
}

export interface SqlSnapshot {
  connection: SqlConnection;
  /** The file name with which the journal connection can `ATTACH` this snapshot once `connection` is closed. */
  attachName: string;
  /** Deletes the working copy. Call it after closing `connection` and detaching. */
  dispose(): Promise<void>;
}

export interface SqlDatabase {
  /** Opens `journal.sqlite` in the journal directory, creating both if missing. */
  openJournal(): Promise<SqlConnection>;
  /** Opens a private, writable working copy of the database at the FileStore path `sourcePath`. */
  openSnapshot(sourcePath: string): Promise<SqlSnapshot>;
  /** Copies the closed journal's files byte for byte into the existing `targetDirectory`, without opening them. */
  copyJournalFiles(targetDirectory: string): Promise<void>;
  /** Deletes the closed journal's files, its write-ahead log included. */
  removeJournalFiles(): Promise<void>;
}
