import { isJournalOnPreviousPhone, writeLocalMarker } from '../../api/backup/journalMarker';
import { hasRecordsAfter } from '../../api/backup/recordQueries';
import { confirmRecoveryCode, loadRecoveryCode, loadUnconfirmedCode } from '../../api/backup/recoveryCodeStore';
import { getOverdueRange } from '../../utils/backup/backupReminder';
import type { LocalDate } from '../../utils/date/types';
import { createQueryFn, journalApi, RECORD_TAGS } from '../journalApi';

export interface RecoveryCodeState {
  code: string;
  isConfirmed: boolean;
}

const backupApi = journalApi.injectEndpoints({
  endpoints: build => ({
    getIsBackupOverdue: build.query<boolean, LocalDate>({
      queryFn: createQueryFn(async ({ clock, database, settingsStore }, today) => {
        const settings = await settingsStore.loadSettings();
        const range = getOverdueRange(settings, today, clock);
        return range !== null && hasRecordsAfter(database, settings.lastBackupAt ?? 0, range);
      }),
      providesTags: ['Settings', ...RECORD_TAGS],
    }),
    getIsJournalOnPreviousPhone: build.query<boolean, void>({
      queryFn: createQueryFn(({ fileStore }) => isJournalOnPreviousPhone(fileStore)),
      providesTags: ['Backup'],
    }),
    dismissPreviousPhoneNotice: build.mutation<void, void>({
      queryFn: createQueryFn(({ fileStore }) => writeLocalMarker(fileStore)),
      invalidatesTags: ['Backup'],
    }),
    getRecoveryCode: build.query<RecoveryCodeState, void>({
      queryFn: createQueryFn(async ({ fileStore }) => {
        const code = await loadRecoveryCode(fileStore);
        return { code: code ?? (await loadUnconfirmedCode(fileStore)), isConfirmed: code !== null };
      }),
      providesTags: ['Backup'],
      keepUnusedDataFor: 0,
    }),
    confirmRecoveryCode: build.mutation<void, string>({
      queryFn: createQueryFn(({ fileStore }, code) => confirmRecoveryCode(fileStore, code)),
      invalidatesTags: ['Backup'],
    }),
  }),
});

export const {
  useConfirmRecoveryCodeMutation,
  useDismissPreviousPhoneNoticeMutation,
  useGetIsBackupOverdueQuery,
  useGetIsJournalOnPreviousPhoneQuery,
  useGetRecoveryCodeQuery,
} = backupApi;
