import type { ReactNode } from 'react';

import { EmptyState } from '../../component/feedback/EmptyState';
import { Button } from '../../component/form/Button';
import { Screen } from '../../component/layout/Screen';
import { describeRecordCounts } from '../../utils/import/plan/describeImport';
import type { ImportSummary, UndoResult } from '../../utils/import/plan/types';
import { formatCount } from '../../utils/text/format';
import { LatestImportSection } from './LatestImportSection';
import { SkippedRowsSection } from './SkippedRowsSection';

interface ImportResultProps {
  summary: ImportSummary;
  /** Absent unless the file has several sheets. */
  onChooseSheet?(): void;
  onUndone(result: UndoResult): void;
  onClose(): void;
}

export function ImportResult({ summary, onChooseSheet, onUndone, onClose }: ImportResultProps): ReactNode {
  const { entryCount, doseCount, existingRecordCount, skippedGroups } = summary;
  return (
    <Screen title="Import" onBack={onClose} footer={<Button label="Done" onPress={onClose} />}>
      <EmptyState
        icon="circle-check"
        title={`Imported ${describeRecordCounts(entryCount, doseCount)}.`}
        message={
          existingRecordCount > 0
            ? `Already in your journal: ${formatCount(existingRecordCount, 'record')}.`
            : 'They are now in History, Insights and your reports.'
        }
      />
      {onChooseSheet && <Button variant="secondary" label="Import another sheet" onPress={onChooseSheet} />}
      <LatestImportSection onUndone={onUndone} />
      <SkippedRowsSection groups={skippedGroups} />
    </Screen>
  );
}
