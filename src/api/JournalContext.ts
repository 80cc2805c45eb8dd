import { createDatabase, type Database } from './database/Database';
import { prepareConnection } from './database/prepareConnection';
import type { PlatformServices } from './platform/PlatformServices';
import { type SystemDialogTracker, trackSystemDialogs } from './settings/appLock/trackSystemDialogs';
import { createErrorReporter, type ErrorReporter } from './settings/diagnostics/createErrorReporter';
import { createSettingsStore, type SettingsStore } from './settings/settingsStore';

/** The platform services plus the stores built on them. It is the Redux thunk extra argument. */
export interface JournalContext extends PlatformServices, SystemDialogTracker {
  database: Database;
  errorReporter: ErrorReporter;
  settingsStore: SettingsStore;
}

export function createJournalContext<Services extends PlatformServices>(services: Services): Services & JournalContext {
  const { clock, sqlDatabase } = services;
  return {
    ...services,
    ...trackSystemDialogs(services),
    database: createDatabase(async () => prepareConnection(await sqlDatabase.openJournal(), clock), clock),
    errorReporter: createErrorReporter(services),
    settingsStore: createSettingsStore(services.keyValueStore),
  };
}
