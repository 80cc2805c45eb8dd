import type { ReactNode } from 'react';
import { View } from 'react-native';
import { styled, useTheme } from 'styled-components/native';

import { getSeverityColors } from '../../utils/tokens/colors';
import type { IconName } from '../../utils/tokens/icons';
import { Icon } from '../theme/Icon';
import { Text } from '../theme/Text';

const Square = styled(View)<{ $fill: string; $border: string }>`
  min-width: 42px;
  min-height: 42px;
  padding: 0 4px;
  border-radius: 12px;
  border: 1px solid ${({ $border }) => $border};
  background-color: ${({ $fill }) => $fill};
  align-items: center;
  justify-content: center;
`;

const TagFrame = styled(View)`
  padding: 2px 8px;
  border-radius: 8px;
  background-color: ${({ theme }) => theme.colors.primaryContainer};
`;

export function SeverityBadge({ severity }: { severity: number }): ReactNode {
  const { fill, text } = getSeverityColors(useTheme(), severity);
  return (
    <Square $fill={fill} $border={fill}>
      <Text weight="bold" style={{ color: text }}>
        {severity}
      </Text>
    </Square>
  );
}

export function IconBadge({ glyph }: { glyph: IconName }): ReactNode {
  const { colors } = useTheme();
  return (
    <Square $fill="transparent" $border={colors.divider}>
      <Icon glyph={glyph} />
    </Square>
  );
}

/** A short status beside a title, such as "Last time". */
export function Tag({ label }: { label: string }): ReactNode {
  return (
    <TagFrame>
      <Text variant="secondary" color="primary">
        {label}
      </Text>
    </TagFrame>
  );
}
