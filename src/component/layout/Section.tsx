import type { PropsWithChildren, ReactNode, Ref } from 'react';
import type { View } from 'react-native';

import { Text } from '../theme/Text';
import { Column, SplitRow } from './Flex';

interface SectionProps {
  title: string;
  /** A value or text button at the end of the title line. */
  accessory?: ReactNode;
  ref?: Ref<View>;
}

export function Section({ title, accessory, ref, children }: PropsWithChildren<SectionProps>): ReactNode {
  const heading = <Text variant="heading">{title}</Text>;
  return (
    <Column ref={ref} collapsable={!ref}>
      {accessory === undefined ? (
        heading
      ) : (
        <SplitRow>
          {heading}
          {accessory}
        </SplitRow>
      )}
      {children}
    </Column>
  );
}
