import type { PropsWithChildren, ReactNode } from 'react';

import { Text } from '../theme/Text';
import { Column, SplitRow } from './Flex';

interface SectionProps {
  title: string;
  /** A value or text button at the end of the title line. */
  accessory?: ReactNode;
}

export function Section({ title, accessory, children }: PropsWithChildren<SectionProps>): ReactNode {
  return (
    <Column>
      <SplitRow>
        <Text variant="heading">{title}</Text>
        {accessory}
      </SplitRow>
      {children}
    </Column>
  );
}
