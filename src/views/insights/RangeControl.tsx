import { type ReactNode, useState } from 'react';

import { useFeedback } from '../../component/feedback/FeedbackProvider';
import { DateRangeDialog } from '../../component/form/DateRangeDialog';
import { SegmentedControl } from '../../component/form/SegmentedControl';
import { ListCard } from '../../component/layout/Card';
import { ListRow } from '../../component/layout/ListRow';
import { Section } from '../../component/layout/Section';
import { useDateFormatter, useToday } from '../../component/platform/PlatformProvider';
import { useListVisitsQuery } from '../../redux/care/visitEndpoints';
import { getVisitTitle } from '../../utils/care/visit/specialties';
import { RANGE_PRESET_OPTIONS, resolveRangePreset } from '../../utils/date/dateRange';
import { MAX_LOCAL_DATE } from '../../utils/date/localDate';
import type { DateRange } from '../../utils/date/types';
import type { RangeSelection } from '../../utils/export/rangeSelection';

const RANGE_OPTIONS = [...RANGE_PRESET_OPTIONS, { value: 'dates', label: 'Dates' }] as const;

/** Offers the time since the last visit of each specialty, as a range that keeps ending today. */
function VisitRanges({ onSelect }: { onSelect(range: DateRange): void }): ReactNode {
  const today = useToday();
  const { formatFullDate } = useDateFormatter();
  const visits = (useListVisitsQuery().data ?? [])
    .filter(visit => visit.localDate < today)
    .reverse()
    .filter((visit, index, pastVisits) => pastVisits.findIndex(other => other.specialty === visit.specialty) === index);
  if (visits.length === 0) return null;
  return (
    <Section title="Since a visit">
      <ListCard>
        {visits.map(({ id, specialty, localDate }) => (
          <ListRow
            key={id}
            title={getVisitTitle(specialty)}
            subtitle={`Since ${formatFullDate(localDate)}`}
            onPress={() => onSelect({ startDate: localDate, endDate: MAX_LOCAL_DATE })}
          />
        ))}
      </ListCard>
    </Section>
  );
}

interface RangeControlProps {
  selection: RangeSelection;
  /** The dates that `selection` resolves to, once they are loaded. */
  range: DateRange | undefined;
  onChange(selection: RangeSelection): void;
}

export function RangeControl({ selection, range, onChange }: RangeControlProps): ReactNode {
  const today = useToday();
  const { showToast } = useFeedback();
  const [isDialogOpen, setIsDialogOpen] = useState(false);

  function applyRange(chosenRange: DateRange): void {
    if (chosenRange.startDate > today) {
      return showToast({ message: 'The “From” date cannot be in the future.', isError: true });
    }
    onChange(chosenRange);
    setIsDialogOpen(false);
  }

  return (
    <>
      <SegmentedControl
        label="Range"
        options={RANGE_OPTIONS}
        value={typeof selection === 'string' ? selection : 'dates'}
        onChange={value => (value === 'dates' ? setIsDialogOpen(true) : onChange(value))}
      />
      {isDialogOpen && (
        <DateRangeDialog
          initialRange={range ?? resolveRangePreset('30-days', today, null)}
          onApply={applyRange}
          onClose={() => setIsDialogOpen(false)}
        >
          <VisitRanges onSelect={applyRange} />
        </DateRangeDialog>
      )}
    </>
  );
}
