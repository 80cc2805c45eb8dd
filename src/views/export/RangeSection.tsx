import { memo, type ReactNode, useState } from 'react';

import { DateRangeDialog } from '../../component/form/DateRangeDialog';
import { SegmentedControl } from '../../component/form/SegmentedControl';
import { Section } from '../../component/layout/Section';
import { useDateFormatter } from '../../component/platform/PlatformProvider';
import { Text } from '../../component/theme/Text';
import { RANGE_PRESET_OPTIONS } from '../../utils/date/dateRange';
import type { DateRange } from '../../utils/date/types';
import type { RangeSelection } from '../../utils/export/rangeSelection';
import { formatCount, joinDetails } from '../../utils/text/format';

const RANGE_OPTIONS = [...RANGE_PRESET_OPTIONS, { value: 'custom', label: 'Custom' }] as const;

interface RangeSectionProps {
  selection: RangeSelection;
  range: DateRange;
  loggedDayCount?: number;
  onChange(selection: RangeSelection): void;
}

export const RangeSection = memo(function RangeSection({
  selection,
  range,
  loggedDayCount,
  onChange,
}: RangeSectionProps): ReactNode {
  const { formatRange } = useDateFormatter();
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  return (
    <Section title="Dates">
      <SegmentedControl
        label="Range"
        options={RANGE_OPTIONS}
        value={typeof selection === 'string' ? selection : 'custom'}
        onChange={value => (value === 'custom' ? setIsDialogOpen(true) : onChange(value))}
      />
      <Text variant="secondary">
        {joinDetails([
          formatRange(range),
          loggedDayCount !== undefined && `${formatCount(loggedDayCount, 'day')} logged`,
        ])}
      </Text>
      {isDialogOpen && (
        <DateRangeDialog
          initialRange={range}
          onApply={customRange => {
            onChange(customRange);
            setIsDialogOpen(false);
          }}
          onClose={() => setIsDialogOpen(false)}
        />
      )}
    </Section>
  );
});
