import type { OrganId } from '../../logging/entry/organs';

export const PROFILE_TEXT_FIELDS = ['name', 'birthDate', 'diagnosis', 'diagnosisYear', 'diagnosisBasis'] as const;
export const PROFILE_LIST_FIELDS = [
  'otherConditions',
  'devices',
  'allergies',
  'careTeam',
  'emergencyContacts',
] as const;

export type ProfileTextField = (typeof PROFILE_TEXT_FIELDS)[number];
export type ProfileListField = (typeof PROFILE_LIST_FIELDS)[number];

/** What the user typed about themselves. An empty value means "not entered", never "none". `birthDate` is a LocalDate. */
export type Profile = Record<ProfileTextField, string> & Record<ProfileListField, string[]> & { organIds: OrganId[] };

export type ProfileField = keyof Profile;
