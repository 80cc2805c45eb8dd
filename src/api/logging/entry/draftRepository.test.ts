import { buildTime } from '../../../../test/builders';
import { createTestContext } from '../../../../test/createTestContext';
import { createEmptyDetails } from '../../../utils/logging/entry/createEmptyDetails';
import { createEmptyDraft } from '../../../utils/logging/entry/entryDraft';
import { listDrafts, upsertDraft } from './draftRepository';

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
