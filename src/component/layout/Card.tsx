import { Children, isValidElement, memo, type ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { useTheme } from 'styled-components/native';

import { CARD_RADIUS } from '../../utils/tokens/metrics';
import type { FlexProps } from './Flex';

export function Card({ gap = 12, style, ...props }: FlexProps): ReactNode {
  const backgroundColor = useTheme().colors.surface;
  return <View {...props} style={[styles.surface, styles.padding, { gap, backgroundColor }, style]} />;
}

export const Divider = memo(function Divider(): ReactNode {
  return <View style={{ height: 1, marginHorizontal: 16, backgroundColor: useTheme().colors.divider }} />;
});

/** A card of rows with a divider between each two. */
export function ListCard({ children, ...props }: Omit<ViewProps, 'style'>): ReactNode {
  return (
    <View {...props} style={[styles.surface, { backgroundColor: useTheme().colors.surface }]}>
      {Children.toArray(children)
        .filter(isValidElement)
        .flatMap((child, index) => (index > 0 ? [<Divider key={`divider${child.key}`} />, child] : child))}
    </View>
  );
}

const styles = StyleSheet.create({
  surface: { borderRadius: CARD_RADIUS, overflow: 'hidden' },
  padding: { padding: 16 },
});
