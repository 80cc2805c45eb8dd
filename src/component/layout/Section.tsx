import type { PropsWithChildren, ReactNode, Ref } from 'react';
import { View } from 'react-native';

import { Text } from '../theme/Text';
import { flexStyles } from './Flex';

interface SectionProps {
  title: string;
  /** A value or text button at the end of the title line. */
  accessory?: ReactNode;
  ref?: Ref<View>;
}

export function Section({ title, accessory, ref, children }: PropsWithChildren<SectionProps>): ReactNode {
  const heading = <Text variant="heading">{title}</Text>;
  return (
    <View ref={ref} collapsable={!ref} style={flexStyles.column}>
      {accessory === undefined ? (
        heading
      ) : (
        <View style={flexStyles.splitRow}>
          {heading}
          {accessory}
        </View>
      )}
      {children}
    </View>
  );
}
