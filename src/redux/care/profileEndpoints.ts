import { loadProfile, saveProfile } from '../../api/care/profile/profileRepository';
import type { Profile } from '../../utils/care/profile/types';
import { defineQuery, defineTransaction, journalApi } from '../journalApi';

const profileApi = journalApi.injectEndpoints({
  endpoints: build => ({
    getProfile: build.query<Profile, void>(defineQuery(({ database }) => loadProfile(database))),
  }),
});

export const { useGetProfileQuery } = profileApi;

export const saveProfileMutation = defineTransaction(saveProfile);
