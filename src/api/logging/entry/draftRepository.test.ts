import { buildTime } from '../../../../test/builders';
import { createTestContext } from '../../../../test/createTestContext';
import { createEmptyDetails } from '../../../utils/logging/entry/createEmptyDetails';
import { createEmptyDraft } from '../../../utils/logging/entry/entryDraft';
import { getDraft, listDrafts, upsertDraft } from './draftRepository';

test.each([...Object.keys(createEmptyDetails()), 'symptomId'])(
  'listDrafts returns a draft stored without %s, with the default value',
  async key => {
    const { database } = createTestContext();
    const draft = { ...createEmptyDraft(buildTime('2027-01-05')), severity: 8 };
    await upsertDraft(database, draft, 1);
    await database.execute('UPDATE entry_draft SET content = json_remove(content, ?)', [`$.${key}`]);
    expect(await listDrafts(database)).toEqual([draft]);
  },
);

test.each([
  ['with', ['restored', 'added']],
  ['without', ['removed', 'restored', 'added']],
])('getDraft %s a stored base merges the photos of a replaced entry as %j', async (variant, expectedIds) => {
  const { database } = createTestContext();
  const buildPhotos = (...ids) => ids.map(id => ({ id, relativePath: id, width: 1, height: 1, takenAt: 0 }));
  const base = { ...createEmptyDraft(buildTime('2027-01-05')), photos: buildPhotos('removed') };
  await upsertDraft(database, { ...base, notes: 'Drafted', photos: buildPhotos('added') }, 1, base);
  if (variant === 'without') await database.execute(`UPDATE entry_draft SET content = json_remove(content, '$.base')`);
  expect(await getDraft(database, base.id, { ...base, photos: buildPhotos('removed', 'restored') })).toEqual({
    ...base,
    notes: 'Drafted',
    photos: buildPhotos(...expectedIds),
  });
});
