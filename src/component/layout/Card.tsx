import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { styled } from 'styled-components/native';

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

export const Divider = styled(View)`
  height: 1px;
  margin: 0 16px;
  background-color: ${({ theme }) => theme.colors.divider};
`;

/** A card of rows with a divider between each two. */
export function ListCard({ children, ...props }: ViewProps): ReactNode {
  return (
    <Surface {...props}>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((child, index) => (
          <Fragment key={child.key}>
            {index > 0 && <Divider />}
            {child}
          </Fragment>
        ))}
    </Surface>
  );
}
