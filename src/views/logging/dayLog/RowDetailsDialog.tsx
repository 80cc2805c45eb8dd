import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';

import { Dialog } from '../../../component/feedback/Dialog';
import { Button } from '../../../component/form/Button';
import { usePlatform, useToday } from '../../../component/platform/PlatformProvider';
import { Text } from '../../../component/theme/Text';
import { getDayAnswers, getDayMmrc } from '../../../utils/logging/dayLog/dayLogDraft';
import type { DayLogRow, RowValues } from '../../../utils/logging/dayLog/dayLogRows';
import { getRatingTime } from '../../../utils/logging/dayLog/dayLogTime';
import { OrganChoiceField } from '../fields/OrganChoiceField';
import { useDayLog } from './DayLogProvider';

interface RowDetailsDialogProps {
  row: DayLogRow;
  values: RowValues;
  onChange(changes: Partial<RowValues>): void;
  onClose(): void;
}

/** Changes the organs of a checked row, or continues in the entry form with the row's values. */
export function RowDetailsDialog({ row, values, onChange, onClose }: RowDetailsDialogProps): ReactNode {
  const { navigate } = useNavigation();
  const { clock } = usePlatform();
  const { data, getDraft } = useDayLog();
  const today = useToday();
  // The row keeps its last organs while none is selected here.
  const [organIds, setOrganIds] = useState(values.organIds);
  const isValid = organIds.length > 0;

  function openFullForm(): void {
    onClose();
    if (row.storedEntry) return navigate('EntryForm', { entryId: row.storedEntry.id });
    const presetValues = {
      symptom: row.symptom,
      severity: values.severity,
      organIds,
      sleepQuality: getDayAnswers(data, getDraft()).sleepQuality,
      ...getDayMmrc(data, getDraft()),
      ...(data.date !== today && { time: getRatingTime(data.date, data.storedLog?.time, clock) }),
    };
    navigate('EntryForm', { presetValues });
  }

  return (
    <Dialog
      title={row.symptom.name}
      footer={<Button label="Done" isDisabled={!isValid} onPress={onClose} />}
      onClose={onClose}
    >
      <OrganChoiceField
        orderedOrganIds={data.orderedOrganIds}
        values={organIds}
        error={isValid ? undefined : 'Choose at least one organ.'}
        onChange={selectedIds => {
          setOrganIds(selectedIds);
          if (selectedIds.length > 0) onChange({ isChecked: true, organIds: selectedIds });
        }}
      />
      <Button variant="secondary" label="Open the full form" onPress={openFullForm} />
      <Text variant="secondary">The full form adds triggers, photos and notes to this symptom.</Text>
    </Dialog>
  );
}
