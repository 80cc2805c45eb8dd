import { trackSystemDialogs, type SystemDialogTracker } from './settings/appLock/trackSystemDialogs';
import { createDatabase, type Database } from './database/Database';
import { prepareConnection } from './database/prepareConnection';
import type { PlatformServices } from './platform/PlatformServices';
import { createSettingsStore, type SettingsStore } from './settings/settingsStore';

/** The platform services plus the stores built on them. It is the Redux thunk extra argument. */
export interface JournalContext extends PlatformServices, SystemDialogTracker {
  database: Database;
  settingsStore: SettingsStore;
}

export function createJournalContext<Services extends PlatformServices>(services: Services): Services & JournalContext {
  return {
    ...services,
    ...trackSystemDialogs(services),
    database: createDatabase(async () => prepareConnection(await services.sqlDatabase.openJournal())),
    settingsStore: createSettingsStore(services.keyValueStore),
  };
}
