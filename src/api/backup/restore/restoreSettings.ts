import type { JournalContext } from '../../JournalContext';
import { restoreReminderSettings } from '../../treatment/reminders/reminderSettingsStore';
import type { Manifest } from '../archive/manifest';
import { writeLocalMarker } from '../journalMarker';
import { confirmRecoveryCode } from '../recoveryCodeStore';

interface RestoredSource {
  manifest: Manifest;
  /** Undefined for an unencrypted export. */
  recoveryCode: string | undefined;
  /** Whether the journal had no record before the merge. */
  isNewJournal: boolean;
}

async function updateSettings(
  { clock, settingsStore }: JournalContext,
  { manifest: { createdAt, settings }, recoveryCode, isNewJournal }: RestoredSource,
): Promise<void> {
  await settingsStore.updateSettings({
    ...(settings.analyticsOptOut && { analyticsOptOut: true }),
    ...(isNewJournal && { doseUnit: settings.doseUnit }),
    ...(isNewJournal && recoveryCode && { lastBackupAt: Math.min(Date.parse(createdAt), clock.getNow()) }),
  });
}

/** Restores what is stored outside the database. It never rejects, because the merge has already committed. */
export async function restoreSettings(context: JournalContext, source: RestoredSource): Promise<void> {
  const { fileStore, keyValueStore } = context;
  await Promise.allSettled([
    updateSettings(context, source),
    restoreReminderSettings(keyValueStore, source.manifest.settings.reminders),
    source.recoveryCode && confirmRecoveryCode(fileStore, source.recoveryCode),
    writeLocalMarker(fileStore),
  ]);
}
