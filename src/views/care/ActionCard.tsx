import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';
import { styled } from 'styled-components/native';

import { ListCard } from '../../component/layout/Card';

const ButtonSlot = styled.View`
  padding: 0 16px 14px;
`;

/** A card of one `row` above one button. */
export function ActionCard({ row, children }: PropsWithChildren<{ row: ReactNode }>): ReactNode {
  return (
    <ListCard>
      <View>
        {row}
        <ButtonSlot>{children}</ButtonSlot>
      </View>
    </ListCard>
  );
}
