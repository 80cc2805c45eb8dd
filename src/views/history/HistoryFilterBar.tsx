import { memo, type ReactNode, useState } from 'react';

import { Dialog } from '../../component/feedback/Dialog';
import { QueryResult } from '../../component/feedback/QueryResult';
import { DateRangeDialog } from '../../component/form/DateRangeDialog';
import { createOptions, type Option, toItemOptions } from '../../component/form/options';
import { RadioList } from '../../component/form/RadioList';
import { FilterButton } from '../../component/history/FilterButton';
import { WrappingRow } from '../../component/layout/Flex';
import { useDateFormatter, useToday } from '../../component/platform/PlatformProvider';
import { useListFilterSymptomsQuery } from '../../redux/history/historyEndpoints';
import { resolveRangePreset } from '../../utils/date/dateRange';
import type { HistoryFilter } from '../../utils/history/types';
import { ORGAN_FILTER_NAMES } from '../../utils/logging/entry/organs';
import type { RecordKind } from '../../utils/record/recordKinds';

const KIND_LABELS: Record<RecordKind, string> = {
  'day-log': 'Day logs',
  entry: 'Symptom entries',
  'symptom-free-day': 'Symptom-free days',
  fss: 'FSS check-ins',
  'fatigue-rating': 'Fatigue ratings',
  dose: 'Steroid doses',
  course: 'Treatment courses',
  medication: 'Medication changes',
  intake: 'Medications',
  visit: 'Visits',
  'test-result': 'Test results',
  event: 'Events',
};

type FilterName = 'Type' | 'Organ' | 'Symptom' | 'Dates';

interface FilterOptionsProps<Value> {
  name: FilterName;
  /** The label of the option that turns the filter off. */
  anyLabel: string;
  options: Option<Value>[];
  value: Value | undefined;
  onChange(value: Value | undefined): void;
}

function FilterOptions<Value extends string>({
  name,
  anyLabel,
  options,
  value,
  onChange,
}: FilterOptionsProps<Value>): ReactNode {
  return (
    <RadioList<Value | ''>
      label={name}
      options={[{ value: '', label: anyLabel }, ...options]}
      value={value ?? ''}
      onChange={selectedValue => onChange(selectedValue || undefined)}
    />
  );
}

interface HistoryFilterBarProps {
  filter: HistoryFilter;
  onChange(changes: HistoryFilter): void;
}

export const HistoryFilterBar = memo(function HistoryFilterBar({ filter, onChange }: HistoryFilterBarProps): ReactNode {
  const { formatRange } = useDateFormatter();
  const today = useToday();
  const [openName, setOpenName] = useState<FilterName | null>(null);
  const symptomsQuery = useListFilterSymptomsQuery(undefined, { skip: !filter.symptomId && openName !== 'Symptom' });
  const symptomName = symptomsQuery.data?.find(symptom => symptom.id === filter.symptomId)?.name;
  const valueLabels: Record<FilterName, string | undefined> = {
    Type: filter.kinds?.map(kind => KIND_LABELS[kind]).join(', '),
    Organ: filter.organ && ORGAN_FILTER_NAMES[filter.organ],
    Symptom: filter.symptomId && (symptomName ?? 'Symptom'),
    Dates: filter.range && formatRange(filter.range),
  };

  const closeDialog = (): void => setOpenName(null);

  function applyChanges(changes: HistoryFilter): void {
    onChange(changes);
    closeDialog();
  }

  return (
    <WrappingRow gap={6}>
      {(Object.keys(valueLabels) as FilterName[]).map(name => (
        <FilterButton key={name} name={name} valueLabel={valueLabels[name]} onPress={() => setOpenName(name)} />
      ))}
      {openName === 'Dates' && (
        <DateRangeDialog
          initialRange={filter.range ?? resolveRangePreset('30-days', today, null)}
          onApply={range => applyChanges({ range })}
          onClear={() => applyChanges({ range: undefined })}
          onClose={closeDialog}
        />
      )}
      {openName && openName !== 'Dates' && (
        <Dialog title={openName} onClose={closeDialog}>
          {openName === 'Type' && (
            <FilterOptions
              name={openName}
              anyLabel="Any type"
              options={createOptions(KIND_LABELS)}
              value={filter.kinds?.[0]}
              onChange={kind => applyChanges({ kinds: kind && [kind] })}
            />
          )}
          {openName === 'Organ' && (
            <FilterOptions
              name={openName}
              anyLabel="Any organ"
              options={createOptions(ORGAN_FILTER_NAMES)}
              value={filter.organ}
              onChange={organ => applyChanges({ organ })}
            />
          )}
          {openName === 'Symptom' && (
            <QueryResult query={symptomsQuery}>
              {symptoms => (
                <FilterOptions
                  name={openName}
                  anyLabel="Any symptom"
                  options={toItemOptions(symptoms)}
                  value={filter.symptomId}
                  onChange={symptomId => applyChanges({ symptomId })}
                />
              )}
            </QueryResult>
          )}
        </Dialog>
      )}
    </WrappingRow>
  );
});
