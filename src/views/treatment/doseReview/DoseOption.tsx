import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactNode } from 'react';
import { styled } from 'styled-components/native';

import { Touchable } from '../../../component/form/Touchable';
import { Fill } from '../../../component/layout/Flex';
import { Icon } from '../../../component/theme/Icon';
import { Text } from '../../../component/theme/Text';
import { CONTROL_RADIUS, MIN_TARGET_SIZE } from '../../../utils/tokens/metrics';
import { formatAmounts, formatDoseMg, formatRegimen } from '../../../utils/treatment/dose/formatDose';
import type { DoseRegimen } from '../../../utils/treatment/dose/types';

interface DoseOptionProps {
  caption: string;
  regimen: DoseRegimen;
  shouldNameDrug: boolean;
  /** Completes the accessible name. */
  dateText: string;
  isSelected: boolean;
  onPress(): void;
}

const Frame = styled(Touchable)<{ $isSelected: boolean }>`
  flex-grow: 1;
  flex-direction: row;
  align-items: center;
  min-height: ${MIN_TARGET_SIZE}px;
  padding: 6px 10px;
  gap: 8px;
  border-radius: ${CONTROL_RADIUS}px;
  border: 1px solid ${({ theme, $isSelected }) => ($isSelected ? theme.colors.primary : theme.colors.outline)};
  background-color: ${({ theme, $isSelected }) => ($isSelected ? theme.colors.primary : theme.colors.surface)};
`;

export function DoseOption({
  caption,
  regimen,
  shouldNameDrug,
  dateText,
  isSelected,
  onPress,
}: DoseOptionProps): ReactNode {
  const color = isSelected ? 'onPrimary' : undefined;
  const amount = (shouldNameDrug ? formatRegimen : formatAmounts)({ ...regimen, alternateDoseMg: null });
  const note = regimen.alternateDoseMg === null ? null : `${formatDoseMg(regimen.alternateDoseMg)} mg next day`;
  return (
    <Frame
      role="checkbox"
      aria-label={[`${caption}: ${amount}`, note, dateText].filter(Boolean).join(', ')}
      aria-checked={isSelected}
      onPress={onPress}
      $isSelected={isSelected}
    >
      <Icon glyph={isSelected ? CircleCheck : Circle} color={color} size={20} />
      <Fill>
        <Text variant="secondary" color={color}>
          {caption}
        </Text>
        <Text variant="control" weight="semibold" color={color}>
          {amount}
        </Text>
        {note && (
          <Text variant="secondary" color={color}>
            {note}
          </Text>
        )}
      </Fill>
    </Frame>
  );
}
