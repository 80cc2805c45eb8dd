import { isSameJson } from '../../form/isSameJson';
import type { EntryDraft } from './entryDraft';

/**
 * Returns `stored` with the changes that turned `base` into `draft`. `stored` differs from `base` if the entry was
 * replaced after the draft began, as by a restore or its day log.
 */
export function rebaseDraft(draft: EntryDraft, base: EntryDraft, stored: EntryDraft): EntryDraft {
  function mergeList<Item>(selectList: (values: EntryDraft) => Item[], getId: (item: Item) => string): Item[] {
    const isListedIn = (values: EntryDraft, item: Item): boolean => selectList(values).map(getId).includes(getId(item));
    return [
      ...selectList(stored).filter(item => isListedIn(draft, item) || !isListedIn(base, item)),
      ...selectList(draft).filter(item => !isListedIn(base, item) && !isListedIn(stored, item)),
    ];
  }

  const changes = Object.entries(draft).filter(([key, value]) => !isSameJson(value, base[key as keyof EntryDraft]));
  return {
    ...stored,
    ...Object.fromEntries(changes),
    organIds: mergeList(values => values.organIds, String),
    triggerIds: mergeList(values => values.triggerIds, String),
    photos: mergeList(
      values => values.photos,
      photo => photo.id,
    ),
  };
}
