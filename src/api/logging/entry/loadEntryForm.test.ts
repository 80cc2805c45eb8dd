import { buildEntry, buildTime, storeEntries } from '../../../../test/builders';
import { createTestContext } from '../../../../test/createTestContext';
import { createEmptyDraft } from '../../../utils/logging/entry/entryDraft';
import { groupSymptoms } from '../../../utils/logging/entry/symptomChoices';
import { createCustomItem } from '../../../utils/record/catalogNames';
import { symptomRepository } from '../catalog/symptomRepository';
import { triggerRepository } from '../catalog/triggerRepository';
import { listDrafts, upsertDraft } from './draftRepository';
import { loadEntryForm } from './loadEntryForm';
import { saveEntry } from './saveEntry';

const NOW = buildTime('2027-01-07T14:32');

const loadForm = (context, request = {}) => loadEntryForm(context.database, request, NOW);
const joinIds = items => items.map(item => item.id).join(' ');

test('loadEntryForm lists the five last used organs first and "Whole body" last, even if the clock goes back', async () => {
  const context = createTestContext();
  for (const organId of ['spleen', 'skin', 'lungs', 'heart', 'muscles', 'liver', 'whole-body']) {
    await saveEntry(context, buildEntry('2027-01-01', { organIds: [organId] }));
    context.clock.advanceTime(-1000);
  }
  expect((await loadForm(context)).orderedOrganIds.join(' ')).toBe(
    'liver muscles heart lungs skin eyes joints kidneys lymph-nodes nervous-system sinuses spleen whole-body',
  );
});

test('loadEntryForm suggests the four latest symptoms, then the respiratory ones', async () => {
  const context = createTestContext();
  const symptomIds = ['thirst', 'fever', 'wheezing', 'rash', 'headache'];
  await storeEntries(
    context,
    symptomIds.map((symptomId, index) => buildEntry(`2027-01-0${index + 1}`, { symptomId })),
  );
  expect(joinIds((await loadForm(context)).suggestedSymptoms)).toBe(
    'headache rash wheezing fever cough breathlessness chest-tightness',
  );
});

test('groupSymptoms puts every built-in symptom in one group, and matches names and group titles', async () => {
  const symptoms = await symptomRepository.listItems(createTestContext().database);
  const searchSymptoms = text => groupSymptoms(symptoms, text).flatMap(group => group.symptoms);
  const listSortedIds = items => items.map(item => item.id).sort();
  expect(listSortedIds(searchSymptoms(''))).toEqual(listSortedIds(symptoms.filter(symptom => !symptom.isHidden)));
  expect(joinIds(searchSymptoms(' PAIN  chest'))).toBe('chest-pain');
  expect(joinIds(searchSymptoms('skin'))).toBe('rash skin-lumps skin-sores itching bruising');
});

test('loadEntryForm for a stored entry returns the grade that precedes it as lastMmrc', async () => {
  const context = createTestContext();
  const entries = [0, 2, 3].map((mmrc, index) => buildEntry(`2027-01-0${index + 1}`, { mmrc }));
  await storeEntries(context, [...entries, buildEntry('2027-01-06')]);
  expect((await loadForm(context)).lastMmrc).toBe(3);
  expect((await loadForm(context, { entryId: entries[1].id })).lastMmrc).toBe(0);
  expect((await loadForm(context, { entryId: entries[0].id })).lastMmrc).toBeNull();
});

test('loadEntryForm offers a hidden trigger only on an entry that has it, or after its name is added again', async () => {
  const context = createTestContext();
  const trigger = { ...createCustomItem('Café'), isHidden: true };
  const entry = buildEntry('2027-01-06', { triggerIds: [trigger.id] });
  await triggerRepository.saveRecord(context.database, trigger, 1);
  await storeEntries(context, [entry]);
  expect((await loadForm(context)).triggers).not.toContainEqual(trigger);
  expect((await loadForm(context, { entryId: entry.id })).triggers).toContainEqual(trigger);

  await triggerRepository.addItem(context.database, createCustomItem(' CAFE\u0301 '), 2);
  expect((await loadForm(context)).triggers.filter(item => item.isCustom)).toEqual([{ ...trigger, isHidden: false }]);
});

test('loadEntryForm rejects a malformed draft, and drops only the dangling references of a valid one', async () => {
  const context = createTestContext();
  const draft = { ...createEmptyDraft(NOW), symptom: { id: 'deleted' }, triggerIds: ['deleted', 'sun'], notes: 'Kept' };
  await upsertDraft(context.database, draft, 1);
  await context.database.execute(`INSERT INTO entry_draft VALUES ('malformed', '{"severity":"high"}', 2)`);

  expect(joinIds(await listDrafts(context.database))).toBe(draft.id);
  const { initialDraft } = await loadForm(context, { entryId: draft.id });
  expect(initialDraft).toEqual({ ...draft, symptom: null, triggerIds: ['sun'] });
  await expect(loadForm(context, { entryId: 'malformed' })).rejects.toThrow(
    'entryId must identify an entry or a draft',
  );
});
