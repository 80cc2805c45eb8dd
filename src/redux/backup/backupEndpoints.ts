import { isJournalOnPreviousPhone, writeLocalMarker } from '../../api/backup/journalMarker';
import { confirmRecoveryCode, loadRecoveryCode, loadUnconfirmedCode } from '../../api/backup/recoveryCodeStore';
import { defineMutation, defineQuery, journalApi } from '../journalApi';

export interface RecoveryCodeState {
  code: string;
  isConfirmed: boolean;
}

const backupApi = journalApi.injectEndpoints({
  endpoints: build => ({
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
  useGetIsJournalOnPreviousPhoneQuery,
  useGetRecoveryCodeQuery,
} = backupApi;
