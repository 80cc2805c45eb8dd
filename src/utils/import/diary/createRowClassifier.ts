import { findSteroidDrug } from '../../treatment/dose/steroidDrugs';
import { memoizeParser, quoteCell, toKeyword } from '../cellText';
import { getHeaderName } from '../mapping/headerNames';
import { parseSteroidName } from '../mapping/parseSteroidName';
import type { ImportMapping } from '../mapping/types';
import { listSymptomGroupKeys, type TableSurvey } from './surveyTable';

/** What the name and value of a row are. `reason` is user-facing. */
export type RowClass = 'symptom' | 'dose' | 'sleep' | { reason: string };

type RowClassifier = (category: string, name: string) => RowClass;

const VISIBLE_OTHER_CATEGORIES =
  /^(?:measurement|sleep|experience|physical|cognitive|social|emotional|medication|menstrual|note|funcap.*)s?$/;

/** Returns the classifier for a table that has a row per name and value. */
export function createRowClassifier(mapping: ImportMapping, { rowGroups }: TableSurvey): RowClassifier {
  const getCategoryName = memoizeParser(getHeaderName);
  const getKey = memoizeParser(toKeyword);
  const parseSteroid = memoizeParser(parseSteroidName);
  const rejectCategory = memoizeParser(category => ({
    reason: `The category ${quoteCell(category)} is not a symptom.`,
  }));
  const rejectName = memoizeParser(name => ({ reason: `${quoteCell(name)} is not chosen as a symptom.` }));
  const classifyMedication = memoizeParser((name): RowClass =>
    (parseSteroid(name) ?? findSteroidDrug(toKeyword(name)))
      ? 'dose'
      : { reason: `${quoteCell(name)} is not a steroid tablet. Other medications are not imported.` },
  );

  if (rowGroups) {
    const symptomKeys = new Set(listSymptomGroupKeys(rowGroups, mapping));
    const hasCategories = mapping.columnRoles.includes('category');
    return (category, name) => {
      if (parseSteroid(name)) return 'dose';
      if (symptomKeys.has(getKey(hasCategories ? category : name))) return 'symptom';
      return hasCategories ? rejectCategory(category) : rejectName(name);
    };
  }
  if (mapping.layout === 'bearable') {
    return (category, name) => {
      const categoryName = getCategoryName(category);
      if (categoryName === 'symptom' || categoryName === 'symptoms') return 'symptom';
      if (categoryName === 'meds supplements') return classifyMedication(name);
      return categoryName === 'sleep quality' ? 'sleep' : rejectCategory(category);
    };
  }
  if (mapping.layout === 'visible') {
    return category =>
      VISIBLE_OTHER_CATEGORIES.test(getCategoryName(category)) ? rejectCategory(category) : 'symptom';
  }
  return (_category, name) => (parseSteroid(name) ? 'dose' : 'symptom');
}
