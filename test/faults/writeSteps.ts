import type { SymptomEntry } from '../../src/utils/logging/entry/types';

type WrittenFields = Pick<SymptomEntry, 'notes' | 'severity' | 'organIds' | 'triggerIds'>;

/** Returns one step of an endless sequence that saves, edits and deletes three entries. Null `fields` is a deletion. */
export function getWriteStep(stepIndex: number): { id: string; fields: WrittenFields | null } {
  const isEven = stepIndex % 2 === 0;
  const fields: WrittenFields = {
    // The note spans several database pages.
    notes: `Step ${stepIndex}. `.repeat(2000),
    severity: stepIndex % 11,
    organIds: isEven ? ['eyes', 'skin'] : ['heart'],
    triggerIds: isEven ? ['heat'] : ['stress', 'sun'],
  };
  return { id: `entry-${stepIndex % 3}`, fields: stepIndex % 5 === 4 ? null : fields };
}

/** Returns the entries that exist after the first `stepCount` steps, in order of id. */
export function listExpectedEntries(stepCount: number): (WrittenFields & { id: string })[] {
  return [stepCount - 3, stepCount - 2, stepCount - 1]
    .filter(stepIndex => stepIndex >= 0)
    .map(getWriteStep)
    .flatMap(({ id, fields }) => (fields ? { id, ...fields } : []))
    .sort((left, right) => left.id.localeCompare(right.id));
}
