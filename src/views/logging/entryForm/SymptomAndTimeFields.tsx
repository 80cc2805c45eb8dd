import { type ReactNode, useState } from 'react';

import { Button } from '../../../component/form/Button';
import { Chip } from '../../../component/form/Chip';
import { RecordTimeField } from '../../../component/form/DateTimeFields';
import { Field } from '../../../component/form/Field';
import { getLocalTime } from '../../../utils/date/recordTime';
import type { Symptom } from '../../../utils/logging/entry/types';
import { SymptomListDialog } from '../fields/SymptomListDialog';
import { useTimeLabel } from '../fields/useTimeLabel';
import { useDraftField, useEntryForm } from './EntryFormProvider';
import { SymptomChips } from './SymptomChips';
import { useOfferedItems } from './useOfferedItems';

interface SymptomAndTimeFieldsProps {
  symptomError?: string;
  timeError?: string;
}

/** Most entries are for the present, so the time stays collapsed to a button on the Symptom line until it is needed. */
export function SymptomAndTimeFields({ symptomError, timeError }: SymptomAndTimeFieldsProps): ReactNode {
  const { suggestedSymptoms } = useEntryForm();
  const [time, setTime] = useDraftField('time');
  const [symptom, setSymptom] = useDraftField('symptom');
  const [symptoms, offerSymptom] = useOfferedItems(suggestedSymptoms.concat(symptom ?? []));
  const [isTimeExpanded, setIsTimeExpanded] = useState(false);
  const [isListOpen, setIsListOpen] = useState(false);
  const timeLabel = useTimeLabel(time.localDate, getLocalTime(time));
  if (timeError && !isTimeExpanded) setIsTimeExpanded(true);

  function selectFromList(selectedSymptom: Symptom): void {
    offerSymptom(selectedSymptom);
    setSymptom(selectedSymptom);
    setIsListOpen(false);
  }

  const timeButton = (
    <Button
      variant="text"
      isCompact
      icon="clock"
      label={timeLabel}
      accessibleName={`${timeLabel}, change date and time`}
      onPress={() => setIsTimeExpanded(true)}
    />
  );
  return (
    <>
      {isTimeExpanded && <RecordTimeField value={time} error={timeError} onChange={setTime} />}
      <Field label="Symptom" error={symptomError} accessory={!isTimeExpanded && timeButton}>
        <SymptomChips label="Symptom" symptoms={symptoms} onSelect={setSymptom}>
          <Chip label="All symptoms" icon="search" onPress={() => setIsListOpen(true)} />
        </SymptomChips>
      </Field>
      {isListOpen && (
        <SymptomListDialog
          title="All symptoms"
          renderChoices={(label, choices) => (
            <SymptomChips label={label} symptoms={choices} onSelect={selectFromList} />
          )}
          onCustomSymptomAdded={selectFromList}
          onClose={() => setIsListOpen(false)}
        />
      )}
    </>
  );
}
