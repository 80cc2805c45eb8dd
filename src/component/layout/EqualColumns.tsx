import { Children, type PropsWithChildren, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'styled-components/native';

import { Column, Fill, flexStyles } from './Flex';

/** Lays out its children side by side at equal widths, or stacked when the text is large. */
export function EqualColumns({ children }: PropsWithChildren): ReactNode {
  const { isLargeText } = useTheme();
  if (isLargeText) return <Column>{children}</Column>;
  return (
    <View style={[flexStyles.column, styles.row]}>
      {Children.map(children, child => child && <Fill>{child}</Fill>)}
    </View>
  );
}

const styles = StyleSheet.create({ row: { flexDirection: 'row' } });
