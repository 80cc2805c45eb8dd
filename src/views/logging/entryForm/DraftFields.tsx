import type { ReactNode } from 'react';
import { styled } from 'styled-components/native';

import { Field } from '../../../component/form/Field';
import { TextField } from '../../../component/form/TextField';
import { Card } from '../../../component/layout/Card';
import { Text } from '../../../component/theme/Text';
import { summarizeDraft } from '../../../utils/logging/entry/entryDraft';
import { MAX_SEVERITY } from '../../../utils/logging/entry/types';
import { OptionalLabel } from '../fields/OptionalChoiceField';
import { OrganChoiceField } from '../fields/OrganChoiceField';
import { SaveSummary } from '../fields/SaveSummary';
import { SeverityStepper } from '../fields/SeverityStepper';
import { SleepQualityField } from '../fields/SleepQualityField';
import { useDraftField, useDraftSelector, useEntryForm } from './EntryFormProvider';

const SEVERITY_UNIT = <Text variant="control" style={{ lineHeight: undefined }}>{` of ${MAX_SEVERITY}`}</Text>;

const StepperCard = styled(Card)`
  padding: 8px;
`;

function SeverityReadout(): ReactNode {
  return (
    <Text variant="figure" aria-live="polite">
      {useDraftSelector(draft => draft.severity)}
      {SEVERITY_UNIT}
    </Text>
  );
}

function DraftSeverityStepper(): ReactNode {
  const [severity, setSeverity] = useDraftField('severity');
  return <SeverityStepper severity={severity} onChange={setSeverity} />;
}

export function SeverityField(): ReactNode {
  return (
    <Field label="Severity" accessory={<SeverityReadout />}>
      <StepperCard>
        <DraftSeverityStepper />
      </StepperCard>
    </Field>
  );
}

export function OrgansField({ error }: { error?: string }): ReactNode {
  const { orderedOrganIds } = useEntryForm();
  const [organIds, setOrganIds] = useDraftField('organIds');
  return <OrganChoiceField orderedOrganIds={orderedOrganIds} values={organIds} error={error} onChange={setOrganIds} />;
}

export function SleepField(): ReactNode {
  const [sleepQuality, setSleepQuality] = useDraftField('sleepQuality');
  return <SleepQualityField value={sleepQuality} onChange={setSleepQuality} />;
}

export function NotesField(): ReactNode {
  const [notes, setNotes] = useDraftField('notes');
  return <TextField label="Notes" accessory={<OptionalLabel />} multiline value={notes} onChange={setNotes} />;
}

export function DraftSummary(): ReactNode {
  const { storedValues } = useEntryForm();
  return <SaveSummary summary={useDraftSelector(draft => summarizeDraft(draft, storedValues))} />;
}
