import type { RecordTime } from '../../../utils/date/types';
import {
  createEditDraft,
  createEmptyDraft,
  createRepeatDraft,
  type EntryDraft,
} from '../../../utils/logging/entry/entryDraft';
import { orderOrgans } from '../../../utils/logging/entry/organOrder';
import type { OrganId } from '../../../utils/logging/entry/organs';
import { RECENT_SYMPTOM_COUNT, suggestSymptoms } from '../../../utils/logging/entry/symptomChoices';
import type { Symptom, Trigger } from '../../../utils/logging/entry/types';
import { copyMmrc } from '../../../utils/logging/scales/mmrc';
import type { SqlExecutor } from '../../database/Database';
import { listUsedOrganIds } from '../catalog/organRepository';
import { listRecentSymptoms, symptomRepository } from '../catalog/symptomRepository';
import { triggerRepository } from '../catalog/triggerRepository';
import { getDraft } from './draftRepository';
import { getEntryById } from './entryRepository';
import { getLatestMmrc } from './getLatestMmrc';
import { getLastCompleteEntry } from './lastCompleteEntry';

/** Selects the initial values. With no property, the form starts empty. */
export interface EntryFormRequest {
  /** The id of a stored entry, a draft, or both. */
  entryId?: string;
  repeatSymptomId?: string;
  /** Values for a new entry, from "Save and add another" or a row of a day log. */
  presetValues?: Partial<Omit<EntryDraft, 'id'>>;
}

export interface EntryFormData {
  initialDraft: EntryDraft;
  /** The values of the entry that the form edits, or null for a new entry. */
  storedValues: EntryDraft | null;
  /** True if `initialDraft` holds unsaved values from an earlier form. */
  isResumed: boolean;
  /** True if the time is the present, and follows the clock until the user sets it. */
  isTimeLive: boolean;
  /** True if the grade is the latest one at the entry's time, until the user chooses one. */
  isMmrcCopied: boolean;
  suggestedSymptoms: Symptom[];
  orderedOrganIds: OrganId[];
  /** The visible triggers, and the hidden ones that `initialDraft` has. */
  triggers: Trigger[];
  lastMmrc: number | null;
  /** The result of `getLastInsertedDoseId` when the form opened. */
  lastDoseId: string | null;
}

/** The result changes when a dose is recorded, whether in the form's steroid row or in the editor that it opens. */
export async function getLastInsertedDoseId(executor: SqlExecutor): Promise<string | null> {
  const row = await executor.queryRow<{ id: string }>('SELECT id FROM steroid_dose ORDER BY rowid DESC LIMIT 1');
  return row?.id ?? null;
}

async function createNewDraft(
  executor: SqlExecutor,
  { entryId, repeatSymptomId, presetValues }: EntryFormRequest,
  now: RecordTime,
): Promise<EntryDraft> {
  if (entryId) throw new Error(`entryId must identify an entry or a draft, received ${entryId}`);
  if (!repeatSymptomId) return { ...createEmptyDraft(now), ...presetValues };
  const symptom = await symptomRepository.getById(executor, repeatSymptomId);
  return createRepeatDraft(now, symptom, await getLastCompleteEntry(executor, repeatSymptomId));
}

export async function loadEntryForm(
  executor: SqlExecutor,
  request: EntryFormRequest,
  now: RecordTime,
): Promise<EntryFormData> {
  const entry = request.entryId ? await getEntryById(executor, request.entryId) : null;
  const storedValues = entry && createEditDraft(entry, await symptomRepository.getById(executor, entry.symptomId));
  const resumedDraft = request.entryId ? await getDraft(executor, request.entryId, storedValues) : null;
  const draft = resumedDraft ?? storedValues ?? (await createNewDraft(executor, request, now));
  const latestMmrc = await getLatestMmrc(executor, draft.time, draft.id);
  const symptoms = await symptomRepository.listItems(executor);
  const triggers = await triggerRepository.listItems(executor);
  // No constraint protects a draft's triggers. A deleted one, or two that a restore merged, would make every save fail.
  const triggerIds = [...new Set(draft.triggerIds)].filter(id => triggers.some(trigger => trigger.id === id));
  const isRepeat = request.repeatSymptomId !== undefined;
  return {
    initialDraft: { ...draft, triggerIds, ...(isRepeat && copyMmrc(latestMmrc, draft.time.localDate)) },
    storedValues,
    isResumed: resumedDraft !== null,
    isTimeLive: !request.entryId && !request.presetValues?.time,
    isMmrcCopied: isRepeat || (!storedValues && draft.mmrcChosenDate !== null),
    suggestedSymptoms: suggestSymptoms(symptoms, await listRecentSymptoms(executor, RECENT_SYMPTOM_COUNT)),
    orderedOrganIds: orderOrgans(await listUsedOrganIds(executor)),
    triggers: triggers.filter(trigger => !trigger.isHidden || triggerIds.includes(trigger.id)),
    lastMmrc: latestMmrc?.grade ?? null,
    lastDoseId: await getLastInsertedDoseId(executor),
  };
}
