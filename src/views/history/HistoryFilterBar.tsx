import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { memo, type ReactNode, useState } from 'react';
import { ScrollView } from 'react-native';

import { Dialog } from '../../component/feedback/Dialog';
import { Chip } from '../../component/form/Chip';
import { DateRangeDialog } from '../../component/form/DateRangeDialog';
import { createOptions, type Option } from '../../component/form/options';
import { RadioList } from '../../component/form/RadioList';
import { useDateFormatter, useToday } from '../../component/platform/PlatformProvider';
import { useListFilterSymptomsQuery } from '../../redux/history/historyEndpoints';
import { resolveRangePreset } from '../../utils/date/dateRange';
import type { HistoryFilter } from '../../utils/history/types';
import { ORGAN_FILTER_NAMES } from '../../utils/logging/entry/organs';
import type { RecordKind } from '../../utils/record/recordKinds';
import { SCREEN_MARGIN } from '../../utils/tokens/metrics';
import { useIsTabSelected } from '../hooks/useIsTabSelected';

const ORGAN_OPTIONS = createOptions(ORGAN_FILTER_NAMES);
const KIND_OPTIONS = createOptions<RecordKind>({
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
});

interface FilterChipProps {
  name: string;
  valueLabel: string | undefined;
  renderDialog(closeDialog: () => void): ReactNode;
}

function FilterChip({ name, valueLabel, renderDialog }: FilterChipProps): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Chip
        label={valueLabel ?? name}
        accessibleName={valueLabel ? `${name}: ${valueLabel}` : name}
        isSelected={valueLabel !== undefined}
        trailingIcon={ChevronDown}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && renderDialog(() => setIsOpen(false))}
    </>
  );
}

interface ChoiceFilterProps<Value> {
  name: string;
  options: Option<Value>[];
  value: Value | undefined;
  onChange(value: Value | undefined): void;
}

function ChoiceFilter<Value extends string>({ name, options, value, onChange }: ChoiceFilterProps<Value>): ReactNode {
  return (
    <FilterChip
      name={name}
      valueLabel={options.find(option => option.value === value)?.label ?? (value && name)}
      renderDialog={closeDialog => (
        <Dialog title={name} onClose={closeDialog}>
          <RadioList<Value | ''>
            label={name}
            options={[{ value: '', label: `Any ${name.toLowerCase()}` }, ...options]}
            value={value ?? ''}
            onChange={selectedValue => {
              onChange(selectedValue || undefined);
              closeDialog();
            }}
          />
        </Dialog>
      )}
    />
  );
}

interface FilterProps {
  filter: HistoryFilter;
  onChange(changes: HistoryFilter): void;
}

export function KindFilter({ filter, onChange }: FilterProps): ReactNode {
  return (
    <ChoiceFilter
      name="Type"
      options={KIND_OPTIONS}
      value={filter.kinds?.[0]}
      onChange={kind => onChange({ kinds: kind && [kind] })}
    />
  );
}

export const HistoryFilterBar = memo(function HistoryFilterBar({ filter, onChange }: FilterProps): ReactNode {
  const { formatRange } = useDateFormatter();
  const today = useToday();
  const { data: symptoms = [] } = useListFilterSymptomsQuery(undefined, { skip: !useIsTabSelected() });
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={{ marginHorizontal: -SCREEN_MARGIN }}
      contentContainerStyle={{ paddingHorizontal: SCREEN_MARGIN, gap: 8 }}
    >
      <ChoiceFilter name="Organ" options={ORGAN_OPTIONS} value={filter.organ} onChange={organ => onChange({ organ })} />
      <ChoiceFilter
        name="Symptom"
        options={symptoms.map(({ id, name }) => ({ value: id, label: name }))}
        value={filter.symptomId}
        onChange={symptomId => onChange({ symptomId })}
      />
      <FilterChip
        name="Dates"
        valueLabel={filter.range && formatRange(filter.range)}
        renderDialog={closeDialog => {
          function applyRange(range?: HistoryFilter['range']): void {
            onChange({ range });
            closeDialog();
          }
          return (
            <DateRangeDialog
              initialRange={filter.range ?? resolveRangePreset('30-days', today, null)}
              onApply={applyRange}
              onClear={applyRange}
              onClose={closeDialog}
            />
          );
        }}
      />
    </ScrollView>
  );
});
