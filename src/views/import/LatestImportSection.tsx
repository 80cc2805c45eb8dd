import { type ReactNode, useState } from 'react';

import { useFeedback } from '../../component/feedback/FeedbackProvider';
import { Button } from '../../component/form/Button';
import { Card } from '../../component/layout/Card';
import { Column } from '../../component/layout/Flex';
import { Section } from '../../component/layout/Section';
import { useDateFormatter } from '../../component/platform/PlatformProvider';
import { Text } from '../../component/theme/Text';
import { useMutation } from '../../redux/hooks';
import { undoImportMutation, useGetLatestImportQuery } from '../../redux/import/importEndpoints';
import { describeRecordCounts } from '../../utils/import/plan/describeImport';
import type { UndoResult } from '../../utils/import/plan/types';
import { joinDetails } from '../../utils/text/format';
import { useAction } from '../hooks/useAction';

export function LatestImportSection({ onUndone }: { onUndone(result: UndoResult): void }): ReactNode {
  const { data: latestImport } = useGetLatestImportQuery();
  const undoImport = useMutation(undoImportMutation);
  const [isUndoing, setIsUndoing] = useState(false);
  const { requestConfirmation } = useFeedback();
  const { formatFullDate } = useDateFormatter();
  const runAction = useAction();
  if (!latestImport) return null;

  async function confirmUndo(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: 'Undo this import?',
      message: 'The records it added are removed. Any that you have edited since stay.',
      confirmLabel: 'Remove records',
      isDestructive: true,
    });
    const options = { successMessage: 'Import undone', failureMessage: 'Could not undo the import. Try again.' };
    if (!isConfirmed) return;
    setIsUndoing(true);
    await runAction(async () => onUndone(await undoImport()), options);
    setIsUndoing(false);
  }

  return (
    <Section title="Latest import">
      <Card>
        <Column gap={0}>
          <Text variant="label">{latestImport.fileName}</Text>
          <Text variant="secondary">
            {joinDetails([
              describeRecordCounts(latestImport.entryCount, latestImport.doseCount),
              formatFullDate(latestImport.localDate),
            ])}
          </Text>
        </Column>
        <Button
          variant="secondary"
          isCompact
          label="Undo import"
          icon="undo-2"
          isDisabled={isUndoing}
          onPress={confirmUndo}
        />
      </Card>
    </Section>
  );
}
