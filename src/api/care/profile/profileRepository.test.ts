import { createExportBytes, restoreBytes } from '../../../../test/backup/archiveFiles';
import { storeProfile } from '../../../../test/careBuilders';
import { createTestContext } from '../../../../test/createTestContext';
import { getProfileEditedAt, loadProfile } from './profileRepository';

const PROFILE = {
  name: 'Test Patient',
  birthDate: '1941-02-03',
  diagnosis: 'Sarcoidosis',
  diagnosisYear: '2018',
  diagnosisBasis: 'Biopsy',
  organIds: ['lungs', 'heart'],
  otherConditions: ['osteopenia'],
  devices: ['ICD, 2022'],
  allergies: ['penicillin', 'contrast dye'],
  careTeam: ['Lung clinic'],
  emergencyContacts: ['Sister, 020 7946 0000'],
};

let source;
beforeEach(async () => {
  source = createTestContext();
  await storeProfile(source, PROFILE);
});

function storeLater(context, changes) {
  context.clock.advanceTime(60_000);
  return storeProfile(context, changes);
}

test('restore onto a partly re-typed profile keeps its newer fields and adds every other item', async () => {
  const target = createTestContext();
  const retypedFields = { name: 'T. Patient', allergies: ['Penicillin'], organIds: ['skin'] };
  await storeLater(target, { ...(await loadProfile(target.database)), ...retypedFields });
  const bytes = await createExportBytes(source);
  for (let attempt = 0; attempt < 2; attempt++) {
    await restoreBytes(target, bytes);
    const profile = await loadProfile(target.database);
    expect({ ...profile, organIds: profile.organIds.sort() }).toEqual({
      ...PROFILE,
      name: 'T. Patient',
      allergies: ['Penicillin', 'contrast dye'],
      organIds: ['heart', 'lungs', 'skin'],
    });
  }
});

test('restore of an older backup returns no item or field that was removed since', async () => {
  const bytes = await createExportBytes(source);
  const changes = { diagnosisBasis: '', allergies: ['contrast dye'], devices: ['ICD, replaced 2026'] };
  await storeLater(source, changes);
  await restoreBytes(source, bytes);
  expect(await loadProfile(source.database)).toEqual({ ...PROFILE, ...changes });
});

test('restore of a newer backup replaces an edited field and a reworded item', async () => {
  const target = createTestContext();
  await restoreBytes(target, await createExportBytes(source));
  const changes = { diagnosis: 'Cardiac sarcoidosis', emergencyContacts: ['Sister, 020 7946 0001'] };
  await storeLater(source, changes);
  await restoreBytes(target, await createExportBytes(source));
  expect(await loadProfile(target.database)).toEqual({ ...PROFILE, ...changes });
});

test('saveProfile without a change keeps the time of the last edit', async () => {
  const editedAt = source.clock.getNow();
  await storeLater(source, PROFILE);
  expect(await getProfileEditedAt(source.database)).toBe(editedAt);
});
