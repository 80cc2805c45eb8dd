import { memo, type PropsWithChildren, type ReactNode } from 'react';

import { toggleItem } from '../../utils/collection/toggleItem';
import { WrappingRow } from '../layout/Flex';
import { Chip } from './Chip';
import type { Option, SingleChoiceProps } from './options';
import { useStableCallback } from './useStableCallback';

interface CheckboxChipsProps<Value> {
  /** The accessible name of the group. */
  label: string;
  options: readonly Option<Value>[];
  values: readonly Value[];
  onChange(values: Value[]): void;
}

interface OptionChipProps<Value> extends Option<Value> {
  role: 'radio' | 'checkbox';
  isSelected: boolean;
  onSelect(value: Value): void;
}

/** A choice re-renders only the chips that it changes. */
const OptionChip = memo(function OptionChip({
  value,
  onSelect,
  ...props
}: OptionChipProps<string | number>): ReactNode {
  return <Chip {...props} onPress={() => onSelect(value)} />;
});

/** `children` follow the options, for a chip such as "All symptoms". */
export function RadioChips<Value extends string | number>({
  label,
  options,
  value,
  onChange,
  children,
}: PropsWithChildren<SingleChoiceProps<Value>>): ReactNode {
  const selectValue = useStableCallback(onChange);
  return (
    <WrappingRow role="radiogroup" aria-label={label}>
      {options.map(option => (
        <OptionChip
          key={option.value}
          role="radio"
          label={option.label}
          isSelected={option.value === value}
          value={option.value}
          onSelect={selectValue}
        />
      ))}
      {children}
    </WrappingRow>
  );
}

/** `children` follow the options, for a chip such as "New trigger". */
export function CheckboxChips<Value extends string | number>({
  label,
  options,
  values,
  onChange,
  children,
}: PropsWithChildren<CheckboxChipsProps<Value>>): ReactNode {
  const toggleValue = useStableCallback((value: Value) => onChange(toggleItem(values, value)));
  return (
    <WrappingRow role="group" aria-label={label}>
      {options.map(option => (
        <OptionChip
          key={option.value}
          role="checkbox"
          label={option.label}
          isSelected={values.includes(option.value)}
          value={option.value}
          onSelect={toggleValue}
        />
      ))}
      {children}
    </WrappingRow>
  );
}
