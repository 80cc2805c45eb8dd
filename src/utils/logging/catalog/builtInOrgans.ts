import type { BuiltInItems } from '../../record/builtInItems';
import { ORGAN_IDS, ORGAN_NAMES, type OrganId } from '../entry/organs';

const ORGAN_SYNONYMS: Record<OrganId, readonly string[]> = {
  lungs: ['pulmonary'],
  'lymph-nodes': ['lymph', 'lymph glands'],
  skin: ['cutaneous'],
  eyes: ['ocular'],
  heart: ['cardiac'],
  joints: ['articular'],
  liver: ['hepatic'],
  kidneys: ['kidney', 'renal'],
  'nervous-system': ['nerves', 'neurological'],
  spleen: ['splenic'],
  sinuses: ['sinus', 'sinuses', 'upper airway', 'nose'],
  muscles: ['muscular'],
  'whole-body': ['whole body', 'not sure'],
};

export const ORGANS: readonly { id: OrganId; name: string }[] = ORGAN_IDS.map(id => ({ id, name: ORGAN_NAMES[id] }));

export const BUILT_IN_ORGANS: BuiltInItems = Object.fromEntries(
  ORGANS.map(({ id, name }) => [id, { name, synonyms: ORGAN_SYNONYMS[id] }]),
);
