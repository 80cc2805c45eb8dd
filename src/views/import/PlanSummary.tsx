import type { ReactNode } from 'react';

import { Card } from '../../component/layout/Card';
import { useDateFormatter } from '../../component/platform/PlatformProvider';
import { Text } from '../../component/theme/Text';
import { listIgnoredColumns } from '../../utils/import/mapping/columnRoles';
import { IMPORT_LAYOUTS } from '../../utils/import/mapping/proposeMapping';
import type { ImportMapping } from '../../utils/import/mapping/types';
import { describeRecordCounts } from '../../utils/import/plan/describeImport';
import type { ImportSummary } from '../../utils/import/plan/types';
import type { ImportTable } from '../../utils/import/table/types';
import { formatCount, joinDetails } from '../../utils/text/format';

interface PlanSummaryProps {
  fileName: string;
  table: ImportTable;
  mapping: ImportMapping;
  /** Absent until the table is read and every question is answered. */
  summary: ImportSummary | undefined;
  hasStoredChoices: boolean;
}

function RecordCounts({ entryCount, doseCount, existingRecordCount, range, skippedGroups }: ImportSummary): ReactNode {
  const { formatRange } = useDateFormatter();
  const skippedCount = skippedGroups.reduce((sum, group) => sum + group.lineNumbers.length, 0);
  return (
    <>
      <Text variant="figure" aria-live="polite">
        {range ? describeRecordCounts(entryCount, doseCount) : 'Nothing new to import'}
      </Text>
      {range && <Text>{formatRange(range)}</Text>}
      {existingRecordCount > 0 && (
        <Text variant="secondary">{`Already in your journal: ${formatCount(existingRecordCount, 'record')}`}</Text>
      )}
      {skippedCount > 0 && (
        <Text variant="secondary">{`Not imported: ${formatCount(skippedCount, 'row or value', 'rows or values')}, listed below`}</Text>
      )}
    </>
  );
}

export function PlanSummary({ fileName, table, mapping, summary, hasStoredChoices }: PlanSummaryProps): ReactNode {
  const ignoredColumns = listIgnoredColumns(table, mapping);
  return (
    <Card gap={4}>
      <Text variant="secondary">
        {joinDetails([fileName, IMPORT_LAYOUTS[mapping.layout].label, formatCount(table.rowCount, 'row')])}
      </Text>
      {summary && <RecordCounts {...summary} />}
      {ignoredColumns.length > 0 && (
        <Text variant="secondary">{`Columns left out: ${ignoredColumns.join(', ')}. To import one, choose it under Columns.`}</Text>
      )}
      {hasStoredChoices && <Text variant="secondary">Your choices from an earlier import are filled in below.</Text>}
    </Card>
  );
}
