import { View } from 'react-native';
import { styled } from 'styled-components/native';

import { MAX_CONTENT_WIDTH, SCREEN_MARGIN } from '../../utils/tokens/metrics';

export const Column = styled(View)<{ $gap?: number }>`
  gap: ${({ $gap = 8 }) => $gap}px;
`;

export const Row = styled(Column)`
  flex-direction: row;
  align-items: center;
`;

/** A row whose children continue on the next line. */
export const WrappingRow = styled(Row)`
  flex-wrap: wrap;
`;

/** A row with one child at each end. */
export const SplitRow = styled(WrappingRow)`
  justify-content: space-between;
  row-gap: 0;
`;

/** Takes the remaining space of its parent. */
export const Fill = styled(View)`
  flex: 1;
`;

/** Applies the screen margins, and centres the content on a tablet. */
export const ContentColumn = styled(Column)`
  width: 100%;
  max-width: ${MAX_CONTENT_WIDTH}px;
  align-self: center;
  padding: 0 ${SCREEN_MARGIN}px;
`;
