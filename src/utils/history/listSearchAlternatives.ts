import { BUILT_IN_MEASURES } from '../care/testResult/builtInMeasures';
import { BUILT_IN_ORGANS } from '../logging/catalog/builtInOrgans';
import { BUILT_IN_SYMPTOMS } from '../logging/catalog/builtInSymptoms';
import { BUILT_IN_TRIGGERS } from '../logging/catalog/builtInTriggers';
import { findItemBySynonym } from '../record/builtInItems';
import { foldText, listSearchTerms } from '../text/foldText';

/**
 * Returns lists of folded terms. A record matches if it has every term of one list. The first list is what was typed;
 * each other is the name of a built-in item for which `searchText` is a synonym, so that `tired` finds Fatigue.
 */
export function listSearchAlternatives(searchText = ''): string[][] {
  const terms = listSearchTerms(searchText);
  if (terms.length === 0) return [];
  const names = [BUILT_IN_SYMPTOMS, BUILT_IN_ORGANS, BUILT_IN_TRIGGERS, BUILT_IN_MEASURES].flatMap(builtInItems => {
    const items = Object.entries(builtInItems).map(([id, { name }]) => ({ id, name }));
    return findItemBySynonym(items, builtInItems, searchText)?.name ?? [];
  });
  const otherNames = names.map(foldText).filter(name => !terms.every(term => name.includes(term)));
  return [terms, ...otherNames.map(name => [name])];
}
