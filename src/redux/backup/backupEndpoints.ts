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
    getRecoveryCode: build.query<RecoveryCodeState, void>({
      ...defineQuery(async ({ fileStore }) => {
        const code = await loadRecoveryCode(fileStore);
        return { code: code ?? (await loadUnconfirmedCode(fileStore)), isConfirmed: code !== null };
      }),
      keepUnusedDataFor: 0,
    }),
  }),
});

export const { useGetIsJournalOnPreviousPhoneQuery, useGetRecoveryCodeQuery } = backupApi;

export const dismissPreviousPhoneNoticeMutation = defineMutation(({ fileStore }) => writeLocalMarker(fileStore));
export const confirmRecoveryCodeMutation = defineMutation(({ fileStore }, code: string) =>
  confirmRecoveryCode(fileStore, code),
);
