import { type ReactNode, useMemo, useState } from 'react';

import { Dialog } from '../../component/feedback/Dialog';
import { Button } from '../../component/form/Button';
import { CheckboxChips } from '../../component/form/ChipGroup';
import { Field } from '../../component/form/Field';
import { createOptions } from '../../component/form/options';
import { SelectField } from '../../component/form/SelectField';
import { ListRow } from '../../component/layout/ListRow';
import { PagedListCard } from '../../component/layout/PagedListCard';
import { Section } from '../../component/layout/Section';
import { countEntriesBySymptom, getSymptomMatch } from '../../utils/import/summarizePlan';
import type { ImportPlan, SymptomMatch, SymptomMatches } from '../../utils/import/types';
import { ORGAN_NAMES } from '../../utils/logging/entry/organs';
import type { Symptom } from '../../utils/logging/entry/types';
import { formatCount, joinDetails } from '../../utils/text/format';

interface MatchProps {
  symptoms: Symptom[];
  matches: SymptomMatches;
  onChange(matches: SymptomMatches): void;
}

function MatchDialog({
  name,
  symptoms,
  matches,
  onChange,
  onClose,
}: MatchProps & { name: string; onClose(): void }): ReactNode {
  const match = getSymptomMatch(name, symptoms, matches);
  const updateMatch = (changes: Partial<SymptomMatch>): void =>
    onChange(new Map(matches).set(name, { ...match, ...changes }));
  const options = symptoms.map(symptom => ({ value: symptom.id, label: symptom.name }));
  // Names are unique, so a name that the journal has cannot become a new symptom.
  if (getSymptomMatch(name, symptoms).symptomId === null) options.unshift({ value: '', label: 'A new symptom' });
  return (
    <Dialog title={name} onClose={onClose} footer={<Button label="Done" onPress={onClose} />}>
      <SelectField
        label="Import as"
        options={options}
        value={match.symptomId ?? ''}
        onChange={symptomId => updateMatch({ symptomId: symptomId || null })}
      />
      <Field label="Organs" hint="Optional. They are used where the file names no organ.">
        <CheckboxChips
          label="Organs"
          options={createOptions(ORGAN_NAMES)}
          values={match.organIds}
          onChange={organIds => updateMatch({ organIds })}
        />
      </Field>
    </Dialog>
  );
}

export function SymptomMatchesSection({ plan, ...matchProps }: MatchProps & { plan: ImportPlan }): ReactNode {
  const { symptoms, matches } = matchProps;
  const entryCounts = useMemo(() => [...countEntriesBySymptom(plan)], [plan]);
  const [editedName, setEditedName] = useState<string | null>(null);
  if (entryCounts.length === 0) return null;
  return (
    <Section title="Symptoms">
      <PagedListCard
        items={entryCounts}
        pluralNoun="symptoms"
        renderItem={([name, entryCount]) => {
          const { symptomId, organIds } = getSymptomMatch(name, symptoms, matches);
          const matchedName = symptoms.find(symptom => symptom.id === symptomId)?.name;
          const subtitle = joinDetails([
            formatCount(entryCount, 'entry', 'entries'),
            matchedName ? `matches ${matchedName}` : 'new symptom',
            organIds.map(organId => ORGAN_NAMES[organId]).join(', '),
          ]);
          return <ListRow key={name} title={name} subtitle={subtitle} onPress={() => setEditedName(name)} />;
        }}
      />
      {editedName !== null && <MatchDialog {...matchProps} name={editedName} onClose={() => setEditedName(null)} />}
    </Section>
  );
}
