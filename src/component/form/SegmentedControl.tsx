import type { ReactNode } from 'react';
import { styled } from 'styled-components/native';

import { CONTROL_RADIUS, MIN_TARGET_SIZE } from '../../utils/tokens/metrics';
import { WrappingRow } from '../layout/Flex';
import { Text } from '../theme/Text';
import type { SingleChoiceProps } from './options';
import { Touchable } from './Touchable';

const Track = styled(WrappingRow)`
  gap: 0;
  border-radius: ${CONTROL_RADIUS}px;
  background-color: ${({ theme }) => theme.colors.primaryContainer};
`;

const Segment = styled(Touchable)<{ $isSelected: boolean }>`
  flex-grow: 1;
  flex-basis: ${({ theme }) => (theme.isLargeText ? '45%' : 'auto')};
  min-width: ${MIN_TARGET_SIZE}px;
  min-height: ${MIN_TARGET_SIZE}px;
  padding: 0 2px;
  align-items: center;
  justify-content: center;
  border-radius: ${CONTROL_RADIUS}px;
  border: 3px solid ${({ theme }) => theme.colors.primaryContainer};
  background-color: ${({ theme, $isSelected }) => ($isSelected ? theme.colors.surface : 'transparent')};
`;

export function SegmentedControl<Value extends string | number>({
  label,
  options,
  value,
  onChange,
}: SingleChoiceProps<Value>): ReactNode {
  return (
    <Track role="radiogroup" aria-label={label}>
      {options.map(option => {
        const isSelected = option.value === value;
        return (
          <Segment
            key={option.value}
            role="radio"
            aria-label={option.label}
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            $isSelected={isSelected}
          >
            <Text
              variant="secondary"
              weight={isSelected ? 'bold' : 'regular'}
              color={isSelected ? 'primary' : 'text'}
              align="center"
            >
              {option.label}
            </Text>
          </Segment>
        );
      })}
    </Track>
  );
}
