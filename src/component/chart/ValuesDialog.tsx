import { type ReactNode, useMemo, useState } from 'react';

import { hasValues } from '../../utils/insights/chartValues';
import { toDateRange } from '../../utils/insights/points';
import type { ChartDefinition } from '../../utils/insights/types';
import { listValuePages, listValueRows } from '../../utils/insights/valueTable';
import { Dialog } from '../feedback/Dialog';
import { Button } from '../form/Button';
import { SelectField } from '../form/SelectField';
import { Fill, Row } from '../layout/Flex';
import { useDateFormatter } from '../platform/PlatformProvider';
import { ValueTable } from './ValueTable';

interface ValuesDialogProps {
  charts: readonly ChartDefinition[];
  onClose(): void;
}

/** A table for each of `charts`, one page of dates at a time. */
export function ValuesDialog({ charts, onClose }: ValuesDialogProps): ReactNode {
  const { formatRange } = useDateFormatter();
  const tables = useMemo(
    () => charts.filter(hasValues).map(chart => ({ chart, rows: listValueRows(chart) })),
    [charts],
  );
  const pages = useMemo(() => listValuePages(tables.flatMap(table => table.rows)), [tables]);
  const pageOptions = useMemo(
    () => pages.map((span, index) => ({ value: String(index), label: formatRange(toDateRange(span)) })),
    [pages, formatRange],
  );
  const [requestedIndex, setRequestedIndex] = useState(0);
  const lastIndex = pages.length - 1;
  const pageIndex = Math.min(requestedIndex, lastIndex);
  const page = pages[pageIndex];
  if (!page) return null;

  const renderPageButton = (label: string, targetIndex: number): ReactNode => (
    <Fill>
      <Button
        variant="secondary"
        isCompact
        label={label}
        isDisabled={targetIndex < 0 || targetIndex > lastIndex}
        onPress={() => setRequestedIndex(targetIndex)}
      />
    </Fill>
  );
  const footer = (
    <Row>
      {renderPageButton('Older', pageIndex + 1)}
      {renderPageButton('Newer', pageIndex - 1)}
    </Row>
  );

  return (
    <Dialog title="Values" isTall={lastIndex > 0} footer={lastIndex > 0 && footer} onClose={onClose}>
      {lastIndex > 0 && (
        <SelectField
          label="Dates"
          options={pageOptions}
          value={String(pageIndex)}
          onChange={value => setRequestedIndex(Number(value))}
        />
      )}
      {tables.map(({ chart, rows }) => (
        <ValueTable
          key={chart.id}
          chart={chart}
          rows={rows.filter(row => row.firstDay <= page.lastDay && row.lastDay >= page.firstDay)}
        />
      ))}
    </Dialog>
  );
}
