import { memo, type ReactNode } from 'react';

import { RadioChips } from '../../component/form/ChipGroup';
import { type DescribedOption, RadioList } from '../../component/form/RadioList';
import { Section } from '../../component/layout/Section';
import { useDateFormatter } from '../../component/platform/PlatformProvider';
import { Text } from '../../component/theme/Text';
import type { DateOrder } from '../../utils/import/date/dateFormats';
import { resolveAmbiguousColumns } from '../../utils/import/mapping/proposeMapping';
import { type BlankDoseMeaning, type ImportMapping, NO_STEROID } from '../../utils/import/mapping/types';
import type { ImportQuestion } from '../../utils/import/plan/importQuestions';
import type { SymptomMatches } from '../../utils/import/plan/types';
import { capitalizeFirstLetter } from '../../utils/text/format';
import { STEROID_DRUGS } from '../../utils/treatment/dose/steroidDrugs';
import { RowGroupChips } from './RowGroupChips';

const DATE_ORDER_LABELS: Record<DateOrder, string> = {
  'day-first': 'Day first',
  'month-first': 'Month first',
  'year-first': 'Year first',
};

const STEROID_OPTIONS = [
  ...STEROID_DRUGS.map(drug => ({ value: drug, label: capitalizeFirstLetter(drug) })),
  { value: NO_STEROID, label: 'Leave it out' },
];

const BLANK_DOSE_OPTIONS: DescribedOption<BlankDoseMeaning>[] = [
  { value: 'not-taken', label: 'I took none', description: 'It counts as 0 mg until the next dose in the file.' },
  { value: 'unchanged', label: 'Same as the dose before', description: 'I only wrote down changes.' },
  { value: 'unknown', label: 'Not sure', description: 'Those days are left out of totals.' },
];

interface QuestionProps {
  question: ImportQuestion;
  mapping: ImportMapping;
  corrections: SymptomMatches;
  onMappingChange(mapping: ImportMapping): void;
  onCorrectionsChange(corrections: SymptomMatches): void;
}

function Answers({ question, mapping, corrections, onMappingChange, onCorrectionsChange }: QuestionProps): ReactNode {
  const { formatFullDate } = useDateFormatter();
  const label = question.title;
  switch (question.kind) {
    case 'ambiguous-columns': {
      const hasNames = mapping.ambiguousColumns?.hasNames ?? null;
      return (
        <RadioList
          label={label}
          options={[
            { value: 'names', label: 'Symptom names', description: `“${question.valueTitle}” is their severity.` },
            { value: 'notes', label: 'Notes', description: `“${question.valueTitle}” is the symptom.` },
          ]}
          value={hasNames === null ? null : hasNames ? 'names' : 'notes'}
          onChange={answer => onMappingChange(resolveAmbiguousColumns(mapping, answer === 'names'))}
        />
      );
    }
    case 'date-order':
      return (
        <RadioList
          label={label}
          options={question.example.readings.map(({ order, date }) => ({
            value: order,
            label: formatFullDate(date),
            description: DATE_ORDER_LABELS[order],
          }))}
          value={question.order}
          onChange={dateOrder => onMappingChange({ ...mapping, dateOrder })}
        />
      );
    case 'symptom-rows':
      return (
        <RowGroupChips
          label={label}
          rowGroups={question.rowGroups}
          isOpen={question.isOpen}
          mapping={mapping}
          onChange={onMappingChange}
        />
      );
    case 'steroid':
      return (
        <RadioChips
          label={label}
          options={STEROID_OPTIONS}
          value={mapping.steroidDrugs.get(question.nameKey) ?? null}
          onChange={drug =>
            onMappingChange({ ...mapping, steroidDrugs: new Map(mapping.steroidDrugs).set(question.nameKey, drug) })
          }
        />
      );
    case 'blank-dose':
      return (
        <RadioList
          label={label}
          options={BLANK_DOSE_OPTIONS}
          value={mapping.blankDoseMeaning}
          onChange={blankDoseMeaning => onMappingChange({ ...mapping, blankDoseMeaning })}
        />
      );
    case 'rename': {
      const { fileSymptom, formerMatch } = question;
      const correction = corrections.get(fileSymptom.name);
      return (
        <RadioList
          label={label}
          options={[
            { value: 'same', label: 'Yes, the same symptom', description: 'Only its new ratings are added.' },
            { value: 'other', label: 'No, another symptom', description: 'All its ratings are added.' },
          ]}
          value={!correction ? null : correction.symptomId === formerMatch.symptomId ? 'same' : 'other'}
          onChange={answer =>
            onCorrectionsChange(
              new Map(corrections).set(fileSymptom.name, answer === 'same' ? formerMatch : fileSymptom.proposedMatch),
            )
          }
        />
      );
    }
  }
}

export const QuestionSection = memo(function QuestionSection(props: QuestionProps): ReactNode {
  return (
    <Section title={props.question.title}>
      <Text variant="secondary">{props.question.description}</Text>
      <Answers {...props} />
    </Section>
  );
});
