import type { ReactNode } from 'react';
import { styled } from 'styled-components/native';

import { Tag } from '../layout/Badge';
import { ListCard } from '../layout/Card';
import { Fill, WrappingRow } from '../layout/Flex';
import { RowFrame } from '../layout/ListRow';
import { Text } from '../theme/Text';
import type { Option, SingleChoiceProps } from './options';
import { Touchable } from './Touchable';

export interface DescribedOption<Value> extends Option<Value> {
  description?: string;
  tag?: string;
}

const Indicator = styled.View<{ $isSelected: boolean }>`
  width: 22px;
  height: 22px;
  border-radius: 11px;
  border-width: ${({ $isSelected }) => ($isSelected ? 7 : 2)}px;
  border-color: ${({ theme, $isSelected }) => ($isSelected ? theme.colors.primary : theme.colors.outline)};
`;

export function RadioList<Value extends string | number>({
  label,
  options,
  value,
  onChange,
}: SingleChoiceProps<Value, DescribedOption<Value>>): ReactNode {
  return (
    <ListCard role="radiogroup" aria-label={label}>
      {options.map(option => (
        <Touchable
          key={option.value}
          role="radio"
          aria-label={[option.label, option.tag, option.description].filter(Boolean).join(', ')}
          aria-checked={option.value === value}
          onPress={() => onChange(option.value)}
        >
          <RowFrame>
            <Indicator $isSelected={option.value === value} />
            <Fill>
              <WrappingRow $gap={6}>
                <Text variant="label">{option.label}</Text>
                {option.tag ? <Tag label={option.tag} /> : null}
              </WrappingRow>
              {option.description ? <Text variant="secondary">{option.description}</Text> : null}
            </Fill>
          </RowFrame>
        </Touchable>
      ))}
    </ListCard>
  );
}
