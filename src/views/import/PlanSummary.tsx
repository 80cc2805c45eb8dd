import { type ReactNode, useMemo } from 'react';

import type { ImportFile } from '../../api/import/readImportFile';
import { Card } from '../../component/layout/Card';
import { useDateFormatter } from '../../component/platform/PlatformProvider';
import { Text } from '../../component/theme/Text';
import { type ColumnRole, getColumnTitle } from '../../utils/import/columnRoles';
import { describeRecordCounts, getDiaryRange } from '../../utils/import/summarizePlan';
import type { ImportLayout, ImportPlan } from '../../utils/import/types';
import { formatCount, joinDetails } from '../../utils/text/format';

const LAYOUT_LABELS: Record<ImportLayout, string> = {
  bearable: 'Bearable export',
  flaredown: 'Flaredown export',
  spreadsheet: 'Spreadsheet',
};

interface PlanSummaryProps {
  file: ImportFile;
  plan: ImportPlan | undefined;
  columnRoles: ColumnRole[];
}

export function PlanSummary({ file, plan, columnRoles }: PlanSummaryProps): ReactNode {
  const { formatRange } = useDateFormatter();
  const range = useMemo(() => plan && getDiaryRange(plan), [plan]);
  const ignoredHeaders = file.table.headers
    .map(getColumnTitle)
    .filter((_title, index) => columnRoles[index] === 'ignored');
  return (
    <Card $gap={4}>
      <Text variant="secondary">
        {joinDetails([
          file.name,
          LAYOUT_LABELS[file.proposedMapping.layout],
          formatCount(file.table.rows.length, 'row'),
        ])}
      </Text>
      {plan && (
        <>
          <Text variant="figure">
            {range ? describeRecordCounts(plan.entries.length, plan.doses.length) : 'Nothing new to import'}
          </Text>
          {range && <Text>{formatRange(range)}</Text>}
          {plan.existingRecordCount > 0 && (
            <Text variant="secondary">{`Already in your journal: ${formatCount(plan.existingRecordCount, 'record')}`}</Text>
          )}
          {plan.skippedRows.length > 0 && (
            <Text variant="secondary">{`Not imported: ${formatCount(plan.skippedRows.length, 'row or value', 'rows or values')}, listed below`}</Text>
          )}
          {ignoredHeaders.length > 0 && (
            <Text variant="secondary">{`Columns left out: ${ignoredHeaders.join(', ')}. If one is a symptom, choose it under Columns.`}</Text>
          )}
        </>
      )}
    </Card>
  );
}
