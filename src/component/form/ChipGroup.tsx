import type { PropsWithChildren, ReactNode } from 'react';

import { toggleItem } from '../../utils/collection/toggleItem';
import { WrappingRow } from '../layout/Flex';
import { Chip } from './Chip';
import type { Option, SingleChoiceProps } from './options';

interface CheckboxChipsProps<Value> {
  /** The accessible name of the group. */
  label: string;
  options: readonly Option<Value>[];
  values: readonly Value[];
  onChange(values: Value[]): void;
}

/** `children` follow the options, for a chip such as "All symptoms". */
export function RadioChips<Value extends string | number>({
  label,
  options,
  value,
  onChange,
  children,
}: PropsWithChildren<SingleChoiceProps<Value>>): ReactNode {
  return (
    <WrappingRow role="radiogroup" aria-label={label}>
      {options.map(option => (
        <Chip
          key={option.value}
          role="radio"
          label={option.label}
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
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
  return (
    <WrappingRow role="group" aria-label={label}>
      {options.map(option => (
        <Chip
          key={option.value}
          role="checkbox"
          label={option.label}
          isSelected={values.includes(option.value)}
          onPress={() => onChange(toggleItem(values, option.value))}
        />
      ))}
      {children}
    </WrappingRow>
  );
}
