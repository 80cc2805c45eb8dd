import { assertNoEarlierJournal } from './backup/repair/assertNoEarlierJournal';
import { createRepairStore, type RepairStore } from './backup/repair/repairStore';
import { createDatabase, type Database } from './database/Database';
import { prepareConnection } from './database/prepareConnection';
import type { PlatformServices } from './platform/PlatformServices';
import { type SystemDialogTracker, trackSystemDialogs } from './settings/appLock/trackSystemDialogs';
import { createSettingsStore, type SettingsStore } from './settings/settingsStore';

/** The platform services plus the stores built on them. It is the Redux thunk extra argument. */
export interface JournalContext extends PlatformServices, SystemDialogTracker {
  database: Database;
  repairStore: RepairStore;
  settingsStore: SettingsStore;
}

export function createJournalContext<Services extends PlatformServices>(services: Services): Services & JournalContext {
  const { clock, errorReporter, fileStore, sqlDatabase } = services;
  const repairStore = createRepairStore(fileStore);
  return {
    ...services,
    ...trackSystemDialogs(services),
    database: createDatabase(
      async () => prepareConnection(await sqlDatabase.openJournal(), clock, () => assertNoEarlierJournal(fileStore)),
      clock,
      () => repairStore.markDamaged().catch(errorReporter.reportError),
    ),
    repairStore,
    settingsStore: createSettingsStore(services.keyValueStore),
  };
}
