import { type ReactNode, useState } from 'react';

import { useFeedback } from '../../component/feedback/FeedbackProvider';
import { CheckboxChips } from '../../component/form/ChipGroup';
import { toItemOptions } from '../../component/form/options';
import { SearchField } from '../../component/form/TextField';
import { Section } from '../../component/layout/Section';
import { Text } from '../../component/theme/Text';
import { MAX_CHARTED_SYMPTOMS } from '../../utils/insights/rowSelection';
import type { SymptomFrequency } from '../../utils/insights/types';
import { BUILT_IN_SYMPTOMS } from '../../utils/logging/catalog/builtInSymptoms';
import { searchItems } from '../../utils/record/builtInItems';

const MAX_COUNT_WITHOUT_SEARCH = 12;

export interface SymptomPickerProps {
  /** In the order shown. */
  symptoms: readonly SymptomFrequency[];
  chosenIds: readonly string[];
  onChange(symptomIds: string[]): void;
}

/** Returns `onChange`, except that it refuses more than MAX_CHARTED_SYMPTOMS and says so. */
export function useSymptomLimit(onChange: SymptomPickerProps['onChange']): SymptomPickerProps['onChange'] {
  const { showToast } = useFeedback();
  return symptomIds => {
    if (symptomIds.length <= MAX_CHARTED_SYMPTOMS) onChange(symptomIds);
    else showToast({ message: `The timeline shows up to ${MAX_CHARTED_SYMPTOMS} symptoms. Untick one first.` });
  };
}

/** A checkbox for each logged symptom, with a search field if there are many. */
export function SymptomPicker({ symptoms, chosenIds, onChange }: SymptomPickerProps): ReactNode {
  const chooseSymptoms = useSymptomLimit(onChange);
  const [searchText, setSearchText] = useState('');
  const matches = searchItems(symptoms, BUILT_IN_SYMPTOMS, searchText);
  const renderGroup = (title: string, isInRange: boolean): ReactNode => {
    const options = toItemOptions(matches.filter(symptom => symptom.dayCount > 0 === isInRange));
    return (
      options.length > 0 && (
        <Section title={title}>
          <CheckboxChips label={title} options={options} values={chosenIds} onChange={chooseSymptoms} />
        </Section>
      )
    );
  };
  return (
    <>
      {symptoms.length > MAX_COUNT_WITHOUT_SEARCH && (
        <SearchField label="Search" value={searchText} onChange={setSearchText} />
      )}
      {renderGroup('Symptoms in this range', true)}
      {renderGroup('Symptoms logged on other dates', false)}
      {matches.length === 0 && searchText !== '' && (
        <Text color="textSecondary">You have not logged a symptom with that name.</Text>
      )}
    </>
  );
}
