import type { DateOrderInference } from '../date/createDateOrderSurvey';
import type { RowGroup } from '../diary/surveyTable';
import { getColumnTitle } from '../mapping/columnRoles';
import type { ImportMapping } from '../mapping/types';
import type { FileSymptom, ImportAnalysis, SymptomMatch, SymptomMatches } from './types';

type QuestionSubject =
  | { kind: 'ambiguous-columns'; valueTitle: string }
  | ({ kind: 'date-order' } & DateOrderInference)
  | { kind: 'symptom-rows'; rowGroups: RowGroup[] }
  | { kind: 'steroid'; nameKey: string }
  | { kind: 'blank-dose' }
  | { kind: 'rename'; fileSymptom: FileSymptom; formerMatch: SymptomMatch };

/** Something that the file leaves open, or that the user may want to overrule. Its text is user-facing. */
export type ImportQuestion = QuestionSubject & {
  title: string;
  description: string;
  /** Whether nothing can be imported until the user answers. */
  isOpen: boolean;
};

/** Returns the questions about `analysis`, answered or not. `mapping` can be newer than the diary's. */
export function listQuestions(
  { diary, fileSymptoms }: ImportAnalysis,
  mapping: ImportMapping,
  corrections: SymptomMatches,
): ImportQuestion[] {
  const { table, dateInference, rowGroups, uncertainSteroidNames, blankDoseLineNumber } = diary;
  const questions: ImportQuestion[] = [];
  if (mapping.ambiguousColumns) {
    const { nameIndex, valueIndex, hasNames } = mapping.ambiguousColumns;
    const nameTitle = getColumnTitle(table.headers[nameIndex], nameIndex);
    questions.push({
      kind: 'ambiguous-columns',
      valueTitle: getColumnTitle(table.headers[valueIndex], valueIndex),
      title: `What is in the column “${nameTitle}”?`,
      description: `It starts with “${table.columnSamples[nameIndex]?.[0] ?? ''}”.`,
      isOpen: hasNames === null,
    });
  }
  if (dateInference) {
    const { example, order } = dateInference;
    questions.push({
      kind: 'date-order',
      example,
      order: mapping.dateOrder ?? order,
      title: `Which date is “${example.text}”?`,
      description: order
        ? 'Firn worked this out from the dates in the file.'
        : `The date on line ${example.lineNumber} can be read in more than one way. Your answer applies to every row.`,
      isOpen: (mapping.dateOrder ?? order) === null,
    });
  }
  if (rowGroups?.some(group => group.isUncertain || !group.hasKnownSymptom)) {
    questions.push({
      kind: 'symptom-rows',
      rowGroups,
      title: mapping.columnRoles.includes('category')
        ? 'Which categories hold symptoms?'
        : 'Which of these are symptoms?',
      description: 'Firn has chosen the ones that it knows. The rows of any that are not chosen are left out.',
      isOpen: rowGroups.some(({ key, isUncertain }) => isUncertain && !mapping.symptomGroups.has(key)),
    });
  }
  for (const [nameKey, name] of uncertainSteroidNames) {
    questions.push({
      kind: 'steroid',
      nameKey,
      title: `Which steroid is “${name}”?`,
      description: 'Choose one only if the numbers are milligrams, not tablets.',
      isOpen: !mapping.steroidDrugs.has(nameKey),
    });
  }
  if (blankDoseLineNumber) {
    questions.push({
      kind: 'blank-dose',
      title: 'What does a day without a dose mean?',
      description: `Some days have no steroid dose, such as the one on line ${blankDoseLineNumber}. Your answer changes your steroid total.`,
      isOpen: mapping.blankDoseMeaning === null,
    });
  }
  for (const fileSymptom of fileSymptoms) {
    if (!fileSymptom.possibleRename) continue;
    const { symptomName, ...formerMatch } = fileSymptom.possibleRename;
    questions.push({
      kind: 'rename',
      fileSymptom,
      formerMatch,
      title: `Is “${fileSymptom.name}” a new name for “${symptomName}”?`,
      description: 'It has the same ratings on the days that you imported before.',
      isOpen: !corrections.has(fileSymptom.name),
    });
  }
  return questions;
}
