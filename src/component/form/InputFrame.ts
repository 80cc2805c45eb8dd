import { styled } from 'styled-components/native';

import { CONTROL_RADIUS } from '../../utils/tokens/metrics';

/** The outline shared by text, date and select inputs. */
export const InputFrame = styled.View<{ $hasError?: boolean; $isFocused?: boolean }>`
  min-height: 52px;
  justify-content: center;
  border-radius: ${CONTROL_RADIUS}px;
  border-width: ${({ $hasError, $isFocused }) => ($hasError || $isFocused ? 2 : 1)}px;
  padding: ${({ $hasError, $isFocused }) => ($hasError || $isFocused ? 0 : 1)}px;
  border-color: ${({ theme: { colors }, $hasError, $isFocused }) => {
    if ($hasError) return colors.error;
    return $isFocused ? colors.primary : colors.outline;
  }};
  background-color: ${({ theme }) => theme.colors.surface};
  overflow: hidden;
`;
