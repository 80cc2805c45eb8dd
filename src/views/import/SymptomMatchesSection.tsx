import { memo, type ReactNode, useState } from 'react';

import { Dialog } from '../../component/feedback/Dialog';
import { Button } from '../../component/form/Button';
import { CheckboxChips } from '../../component/form/ChipGroup';
import { Field } from '../../component/form/Field';
import { createOptions, toItemOptions } from '../../component/form/options';
import { SelectField } from '../../component/form/SelectField';
import { ListRow } from '../../component/layout/ListRow';
import { PagedListCard } from '../../component/layout/PagedListCard';
import { Section } from '../../component/layout/Section';
import { getSymptomMatch } from '../../utils/import/plan/symptomMatches';
import type { FileSymptom, SymptomMatch, SymptomMatches } from '../../utils/import/plan/types';
import { ORGAN_NAMES } from '../../utils/logging/entry/organs';
import type { Symptom } from '../../utils/logging/entry/types';
import { findItemByName } from '../../utils/record/catalogNames';
import { formatCount, joinDetails } from '../../utils/text/format';
import type { PreviewResult } from './useImportPreview';

interface MatchDialogProps {
  name: string;
  match: SymptomMatch;
  symptoms: Symptom[];
  onChange(match: SymptomMatch): void;
  onClose(): void;
}

interface SymptomMatchesSectionProps extends PreviewResult {
  corrections: SymptomMatches;
  onChange(corrections: SymptomMatches): void;
}

function MatchDialog({ name, match, symptoms, onChange, onClose }: MatchDialogProps): ReactNode {
  const options = toItemOptions(symptoms.filter(({ id, isHidden }) => !isHidden || id === match.symptomId));
  // Names are unique, so a name that the journal has cannot become a new symptom.
  if (!findItemByName(symptoms, name)) options.unshift({ value: '', label: 'A new symptom' });
  return (
    <Dialog title={name} onClose={onClose} footer={<Button label="Done" onPress={onClose} />}>
      <SelectField
        label="Import as"
        options={options}
        value={match.symptomId ?? ''}
        onChange={symptomId => onChange({ ...match, symptomId: symptomId || null })}
      />
      <Field label="Organs" hint="Optional. They are used where the file names no organ.">
        <CheckboxChips
          label="Organs"
          options={createOptions(ORGAN_NAMES)}
          values={match.organIds}
          onChange={organIds => onChange({ ...match, organIds })}
        />
      </Field>
    </Dialog>
  );
}

export const SymptomMatchesSection = memo(function SymptomMatchesSection({
  analysis: { fileSymptoms, symptoms },
  summary,
  corrections,
  onChange,
}: SymptomMatchesSectionProps): ReactNode {
  const [editedSymptom, setEditedSymptom] = useState<FileSymptom | null>(null);
  if (fileSymptoms.length === 0) return null;
  return (
    <Section title="Symptoms">
      <PagedListCard
        items={fileSymptoms}
        pluralNoun="symptoms"
        renderItem={(fileSymptom, nameIndex) => {
          const { symptomId, organIds } = getSymptomMatch(fileSymptom, corrections);
          const matchedName = symptoms.find(symptom => symptom.id === symptomId)?.name;
          const entryCount = summary.entryCountsByName[nameIndex];
          const subtitle = joinDetails([
            entryCount ? formatCount(entryCount, 'entry', 'entries') : 'Nothing new',
            matchedName ? `matches ${matchedName}` : 'new symptom',
            organIds.map(organId => ORGAN_NAMES[organId]).join(', '),
          ]);
          return (
            <ListRow
              key={fileSymptom.name}
              title={fileSymptom.name}
              subtitle={subtitle}
              onPress={() => setEditedSymptom(fileSymptom)}
            />
          );
        }}
      />
      {editedSymptom && (
        <MatchDialog
          name={editedSymptom.name}
          match={getSymptomMatch(editedSymptom, corrections)}
          symptoms={symptoms}
          onChange={match => onChange(new Map(corrections).set(editedSymptom.name, match))}
          onClose={() => setEditedSymptom(null)}
        />
      )}
    </Section>
  );
});
