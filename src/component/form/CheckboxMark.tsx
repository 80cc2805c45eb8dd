import type { ReactNode } from 'react';
import { styled } from 'styled-components/native';

import { Icon } from '../theme/Icon';

const Box = styled.View<{ $isChecked: boolean }>`
  width: 28px;
  height: 28px;
  align-items: center;
  justify-content: center;
  border-radius: 8px;
  border: 2px solid ${({ theme, $isChecked }) => ($isChecked ? theme.colors.primary : theme.colors.outline)};
  background-color: ${({ theme, $isChecked }) => ($isChecked ? theme.colors.primary : 'transparent')};
`;

/** The box of a checkbox. The control around it carries the role, name and state. */
export function CheckboxMark({ isChecked }: { isChecked: boolean }): ReactNode {
  return <Box $isChecked={isChecked}>{isChecked && <Icon glyph="check" color="onPrimary" size={18} />}</Box>;
}
