import { Children, isValidElement, memo, type ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { styled, useTheme } from 'styled-components/native';

import { CARD_RADIUS } from '../../utils/tokens/metrics';

const Surface = styled(View)`
  border-radius: ${CARD_RADIUS}px;
  background-color: ${({ theme }) => theme.colors.surface};
  overflow: hidden;
`;

export const Card = styled(Surface)<{ $gap?: number }>`
  padding: 16px;
  gap: ${({ $gap = 12 }) => $gap}px;
`;

export const Divider = memo(function Divider(): ReactNode {
  return <View style={{ height: 1, marginHorizontal: 16, backgroundColor: useTheme().colors.divider }} />;
});

/** A card of rows with a divider between each two. */
export function ListCard({ children, ...props }: ViewProps): ReactNode {
  return (
    <Surface {...props}>
      {Children.toArray(children)
        .filter(isValidElement)
        .flatMap((child, index) => (index > 0 ? [<Divider key={`divider${child.key}`} />, child] : child))}
    </Surface>
  );
}
