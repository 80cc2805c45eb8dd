import { Children, type PropsWithChildren, type ReactNode } from 'react';
import { styled, useTheme } from 'styled-components/native';

import { Column, Fill } from './Flex';

const StretchedRow = styled(Column)`
  flex-direction: row;
`;

/** Lays out its children side by side at equal widths, or stacked when the text is large. */
export function EqualColumns({ children }: PropsWithChildren): ReactNode {
  const { isLargeText } = useTheme();
  if (isLargeText) return <Column>{children}</Column>;
  return <StretchedRow>{Children.map(children, child => child && <Fill>{child}</Fill>)}</StretchedRow>;
}
