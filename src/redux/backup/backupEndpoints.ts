import { isJournalOnPreviousPhone, writeLocalMarker } from '../../api/backup/journalMarker';
import { hasRecordsAfter } from '../../api/backup/recordQueries';
import { confirmRecoveryCode, loadRecoveryCode, loadUnconfirmedCode } from '../../api/backup/recoveryCodeStore';
import { getOverdueRange } from '../../utils/backup/backupReminder';
import type { LocalDate } from '../../utils/date/types';
import { defineMutation, defineQuery, journalApi } from '../journalApi';

export interface RecoveryCodeState {
  code: string;
  isConfirmed: boolean;
}

const backupApi = journalApi.injectEndpoints({
  endpoints: build => ({
    getIsBackupOverdue: build.query<boolean, LocalDate>(
      defineQuery(async ({ clock, database, settingsStore }, today) => {
        const settings = await settingsStore.loadSettings();
        const range = getOverdueRange(settings, today, clock);
        return range !== null && hasRecordsAfter(database, settings.lastBackupAt ?? 0, range);
      }),
    ),
    getIsJournalOnPreviousPhone: build.query<boolean, void>(
      defineQuery(({ fileStore }) => isJournalOnPreviousPhone(fileStore)),
    ),
    dismissPreviousPhoneNotice: build.mutation<void, void>(
      defineMutation(({ fileStore }) => writeLocalMarker(fileStore)),
    ),
    getRecoveryCode: build.query<RecoveryCodeState, void>({
      ...defineQuery(async ({ fileStore }) => {
        const code = await loadRecoveryCode(fileStore);
        return { code: code ?? (await loadUnconfirmedCode(fileStore)), isConfirmed: code !== null };
      }),
      keepUnusedDataFor: 0,
    }),
    confirmRecoveryCode: build.mutation<void, string>(
      defineMutation(({ fileStore }, code) => confirmRecoveryCode(fileStore, code)),
    ),
  }),
});

export const {
  useConfirmRecoveryCodeMutation,
  useDismissPreviousPhoneNoticeMutation,
  useGetIsBackupOverdueQuery,
  useGetIsJournalOnPreviousPhoneQuery,
  useGetRecoveryCodeQuery,
} = backupApi;
