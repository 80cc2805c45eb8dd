import { type ReactNode, useState } from 'react';
import { styled } from 'styled-components/native';

import { Button } from '../../../component/form/Button';
import { Field } from '../../../component/form/Field';
import { Card, ListCard } from '../../../component/layout/Card';
import { useDateFormatter, useToday } from '../../../component/platform/PlatformProvider';
import { Text } from '../../../component/theme/Text';
import { getDayDifference } from '../../../utils/date/localDate';
import type { LocalDate } from '../../../utils/date/types';
import { changeRows, listVisibleRows } from '../../../utils/logging/dayLog/dayLogDraft';
import { AddSymptomsDialog } from './AddSymptomsDialog';
import { useDayLog, useDayLogSelector } from './DayLogProvider';
import { SymptomRow } from './SymptomRow';

const LABELS_BY_DAYS_AGO = ['At its worst today, 0 to 10', 'At its worst yesterday, 0 to 10'];

const AddSlot = styled.View`
  padding: 4px 16px;
  align-items: flex-start;
`;

function useRatingLabel(date: LocalDate): string {
  const { formatWeekdayDate } = useDateFormatter();
  const today = useToday();
  return (
    LABELS_BY_DAYS_AGO[getDayDifference(date, today)] ?? `At its worst on ${formatWeekdayDate(date, today)}, 0 to 10`
  );
}

/** Offered only if no row started checked. It stays in place afterwards, so that the rows do not move. */
function RepeatButton(): ReactNode {
  const { data, updateDraft } = useDayLog();
  const rows = data.rows.filter(row => row.isRepeatable);
  if (rows.length === 0 || rows.some(row => row.initialValues.isChecked)) return null;
  return (
    <Button
      variant="secondary"
      label="Same as last time"
      icon="repeat"
      onPress={() => updateDraft(draft => changeRows(draft, rows, { isChecked: true }))}
    />
  );
}

export function SymptomRows({ error }: { error?: string }): ReactNode {
  const label = useRatingLabel(useDayLog().data.date);
  const rows = useDayLogSelector(listVisibleRows);
  const [isAdding, setIsAdding] = useState(false);
  const addButtonProps = { label: 'Add symptoms', icon: 'plus', onPress: () => setIsAdding(true) } as const;
  return (
    <Field label={label} error={error}>
      <RepeatButton />
      {rows.length === 0 ? (
        <Card>
          <Text variant="control">Choose the symptoms that you want to follow. Next time they are already here.</Text>
          <Button variant="secondary" {...addButtonProps} />
        </Card>
      ) : (
        <ListCard>
          {rows.map(row => (
            <SymptomRow key={row.symptom.id} row={row} />
          ))}
          <AddSlot>
            <Button variant="text" {...addButtonProps} />
          </AddSlot>
        </ListCard>
      )}
      {isAdding && <AddSymptomsDialog onClose={() => setIsAdding(false)} />}
    </Field>
  );
}
