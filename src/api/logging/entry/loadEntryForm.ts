import type { RecordTime } from '../../../utils/date/types';
import {
  createEditDraft,
  createEmptyDraft,
  createFollowUpDraft,
  createRepeatDraft,
  type EntryDraft,
} from '../../../utils/logging/entry/entryDraft';
import { orderOrgans } from '../../../utils/logging/entry/organOrder';
import type { OrganId } from '../../../utils/logging/entry/organs';
import { RECENT_SYMPTOM_COUNT, suggestSymptoms } from '../../../utils/logging/entry/symptomChoices';
import type { NamedSymptomEntry, Symptom, SymptomEntry, Trigger } from '../../../utils/logging/entry/types';
import type { SqlExecutor } from '../../database/Database';
import { listUsedOrganIds } from '../catalog/organRepository';
import { listRecentSymptoms, symptomRepository } from '../catalog/symptomRepository';
import { triggerRepository } from '../catalog/triggerRepository';
import { getDraft } from './draftRepository';
import { getEntryById, getLastCompleteEntry, getLastMmrc } from './entryRepository';

/** Selects the initial values. With no property, the form starts empty. */
export interface EntryFormRequest {
  /** The id of a stored entry, a draft, or both. */
  entryId?: string;
  repeatSymptomId?: string;
  /** The entry that "Save and add another" has just saved. */
  previousEntry?: SymptomEntry;
}

export interface EntryFormData {
  initialDraft: EntryDraft;
  isStoredEntry: boolean;
  /** True if `initialDraft` holds unsaved values from an earlier form. */
  isResumed: boolean;
  suggestedSymptoms: Symptom[];
  orderedOrganIds: OrganId[];
  /** The visible triggers, and the hidden ones that `initialDraft` has. */
  triggers: Trigger[];
  lastMmrc: number | null;
}

async function createInitialDraft(
  executor: SqlExecutor,
  { entryId, repeatSymptomId, previousEntry }: EntryFormRequest,
  storedEntry: NamedSymptomEntry | null,
  now: RecordTime,
): Promise<EntryDraft> {
  if (storedEntry)
    return createEditDraft(storedEntry, await symptomRepository.getById(executor, storedEntry.symptomId));
  if (entryId) throw new Error(`entryId must identify an entry or a draft, received ${entryId}`);
  if (previousEntry) return createFollowUpDraft(previousEntry);
  if (!repeatSymptomId) return createEmptyDraft(now);
  const symptom = await symptomRepository.getById(executor, repeatSymptomId);
  return createRepeatDraft(now, symptom, await getLastCompleteEntry(executor, repeatSymptomId));
}

export async function loadEntryForm(
  executor: SqlExecutor,
  request: EntryFormRequest,
  now: RecordTime,
): Promise<EntryFormData> {
  const storedEntry = request.entryId ? await getEntryById(executor, request.entryId) : null;
  const storedDraft = request.entryId ? await getDraft(executor, request.entryId) : null;
  const draft = storedDraft ?? (await createInitialDraft(executor, request, storedEntry, now));
  const symptoms = await symptomRepository.listItems(executor);
  const triggers = await triggerRepository.listItems(executor);
  // No foreign key protects a draft's triggers, and a deleted one would make every save fail.
  const triggerIds = draft.triggerIds.filter(id => triggers.some(trigger => trigger.id === id));
  return {
    initialDraft: { ...draft, triggerIds },
    isStoredEntry: storedEntry !== null,
    isResumed: storedDraft !== null,
    suggestedSymptoms: suggestSymptoms(symptoms, await listRecentSymptoms(executor, RECENT_SYMPTOM_COUNT)),
    orderedOrganIds: orderOrgans(await listUsedOrganIds(executor)),
    triggers: triggers.filter(trigger => !trigger.isHidden || triggerIds.includes(trigger.id)),
    lastMmrc: await getLastMmrc(executor, storedEntry?.time),
  };
}
