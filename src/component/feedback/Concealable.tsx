import { createContext, type PropsWithChildren, type ReactNode, useContext } from 'react';
import { styled } from 'styled-components/native';

import { Fill } from '../layout/Flex';

/** The lock screen while the app is locked, and otherwise null. */
export const CoverContext = createContext<ReactNode>(null);

// On iOS, `display: none` would destroy the native views, with their scroll positions.
const Content = styled(Fill)<{ inert: boolean }>`
  opacity: ${({ inert }) => (inert ? 0 : 1)};
`;

/** Shows the cover, if there is one, in place of `children`. They stay mounted, so that they keep their input. */
export function Concealable({ children }: PropsWithChildren): ReactNode {
  const cover = useContext(CoverContext);
  const isConcealed = cover !== null;
  return (
    <>
      <Content inert={isConcealed} aria-hidden={isConcealed} collapsable={false}>
        {children}
      </Content>
      {cover}
    </>
  );
}
