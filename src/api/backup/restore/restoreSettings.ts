import { findMissingReminders } from '../../../utils/backup/findMissingReminders';
import type { SettingsOffer } from '../../../utils/backup/types';
import type { Settings } from '../../../utils/settings/settings';
import type { ReminderSettings } from '../../../utils/treatment/reminders/reminderSettings';
import type { JournalContext } from '../../JournalContext';
import type { FileStore } from '../../platform/FileStore';
import type { KeyValueStore } from '../../platform/KeyValueStore';
import { loadReminderSettings, restoreReminderSettings } from '../../treatment/reminders/reminderSettingsStore';
import type { Manifest } from '../archive/manifest';
import { writeLocalMarker } from '../journalMarker';
import { confirmRecoveryCode, loadRecoveryCode } from '../recoveryCodeStore';

interface RestoredSource {
  manifest: Manifest;
  /** Undefined for an unencrypted export. */
  recoveryCode: string | undefined;
  /** Whether the journal had no record before the merge. */
  isNewJournal: boolean;
}

function updateSettings(
  { clock, settingsStore }: JournalContext,
  { manifest: { createdAt, settings }, recoveryCode, isNewJournal }: RestoredSource,
): Promise<Settings> {
  return settingsStore.updateSettings({
    ...(settings.analyticsOptOut && { analyticsOptOut: true }),
    ...(isNewJournal && { doseUnit: settings.doseUnit }),
    ...(isNewJournal && recoveryCode && { lastBackupAt: Math.min(Date.parse(createdAt), clock.getNow()) }),
  });
}

/** Resolves to the reminders of `settings` that are still off afterwards. */
async function restoreReminders(
  keyValueStore: KeyValueStore,
  settings: ReminderSettings,
): Promise<SettingsOffer['offeredReminders']> {
  await restoreReminderSettings(keyValueStore, settings);
  return findMissingReminders(await loadReminderSettings(keyValueStore), settings);
}

/** Resolves to whether this phone keeps a code of its own. */
async function restoreRecoveryCode(fileStore: FileStore, code: string): Promise<boolean> {
  await confirmRecoveryCode(fileStore, code);
  return (await loadRecoveryCode(fileStore)) !== code;
}

/** Restores what is stored outside the database. It never rejects, because the merge has already committed. */
export async function restoreSettings(context: JournalContext, source: RestoredSource): Promise<SettingsOffer> {
  const { errorReporter, fileStore, keyValueStore } = context;
  const { manifest, recoveryCode } = source;
  const [settings, offeredReminders, hasOtherRecoveryCode] = await Promise.all([
    updateSettings(context, source).catch(errorReporter.reportError),
    restoreReminders(keyValueStore, manifest.settings.reminders).catch(errorReporter.reportError),
    recoveryCode && restoreRecoveryCode(fileStore, recoveryCode).catch(errorReporter.reportError),
    writeLocalMarker(fileStore).catch(errorReporter.reportError),
  ]);
  return {
    // The lock needs a passcode and its owner's proof, so it is offered and never switched on unseen.
    isAppLockOffered: manifest.settings.isAppLockEnabled !== false && !settings?.isAppLockEnabled,
    offeredReminders: offeredReminders ?? null,
    hasOtherRecoveryCode: Boolean(hasOtherRecoveryCode),
  };
}
