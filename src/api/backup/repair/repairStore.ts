import type { RepairReport } from '../../../utils/backup/repairReport';
import type { Unsubscribe } from '../../../utils/device/types';
import * as v from '../../../utils/libraries/valibot';
import { parseJson } from '../../../utils/text/parseJson';
import { readJournalText, writeJournalText } from '../../files/journalTextFiles';
import { getJournalPath } from '../../files/paths';
import type { FileStore } from '../../platform/FileStore';

const STATE_FILE_NAME = 'repair-state.json';

export type RepairState =
  | { status: 'damaged' }
  /** The damaged files are in `copyDirectory`, so the journal's own can be replaced. */
  | { status: 'copied'; copyDirectory: string }
  /** The journal is usable, and waits for the user to restore a backup or decline. */
  | { status: 'repaired'; copyDirectory: string; report: RepairReport; isReportShown: boolean };

const statusSchema = v.object({ status: v.picklist(['damaged', 'copied', 'repaired']) });
/** Only `saveState` writes the file, so a valid `status` implies the other fields. */
const stateSchema = v.custom<RepairState>(value => v.is(statusSchema, value));

/** The progress of a repair. It is a file, because the database cannot hold it. */
export interface RepairStore {
  /** Resolves to null unless a repair is needed or unfinished. */
  loadState(): Promise<RepairState | null>;
  saveState(state: RepairState): Promise<void>;
  clearState(): Promise<void>;
  markDamaged(): Promise<void>;
  subscribeToDamage(listener: () => void): Unsubscribe;
}

export function createRepairStore(fileStore: FileStore): RepairStore {
  const listeners = new Set<() => void>();

  const loadState: RepairStore['loadState'] = async () => {
    const text = await readJournalText(fileStore, STATE_FILE_NAME);
    if (text === null) return null;
    // After an interrupted write the repair starts again, which loses nothing at any stage.
    return parseJson(text, stateSchema) ?? { status: 'damaged' };
  };

  const saveState: RepairStore['saveState'] = state =>
    writeJournalText(fileStore, STATE_FILE_NAME, JSON.stringify(state));

  return {
    loadState,
    saveState,
    clearState: () => fileStore.removePath(getJournalPath(fileStore, STATE_FILE_NAME)),
    async markDamaged() {
      listeners.forEach(listener => listener());
      if ((await loadState())?.status !== 'copied') await saveState({ status: 'damaged' });
    },
    subscribeToDamage(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
