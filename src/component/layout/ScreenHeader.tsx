import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'styled-components/native';

import { Button } from '../form/Button';
import { Text } from '../theme/Text';
import { flexStyles } from './Flex';

export interface ScreenHeaderProps {
  title: string;
  /** Shows "Back", for a pushed screen. */
  onBack?(): void;
  /** Shows "Cancel", for a form. With neither handler the title is large, for a tab. */
  onCancel?(): void;
  /** A control beside a large title. */
  accessory?: ReactNode;
}

export function ScreenHeader({ title, onBack, onCancel, accessory }: ScreenHeaderProps): ReactNode {
  const { fontScale, isLargeText } = useTheme();
  const onClose = onBack ?? onCancel;
  if (!onClose) {
    return (
      <View style={[flexStyles.contentColumn, flexStyles.splitRow, styles.largeTitle]}>
        <Text variant="title">{title}</Text>
        {accessory}
      </View>
    );
  }

  const closeButton = (
    <Button variant="text" label={onBack ? 'Back' : 'Cancel'} icon={onBack && 'chevron-left'} onPress={onClose} />
  );
  if (isLargeText) {
    return (
      <View style={[flexStyles.contentColumn, flexStyles.splitRow]}>
        {closeButton}
        <Text variant="heading">{title}</Text>
      </View>
    );
  }

  const sideStyle = [styles.side, { minWidth: 68 * fontScale }];
  return (
    <View style={[flexStyles.contentColumn, flexStyles.row]}>
      <View style={sideStyle}>{closeButton}</View>
      <Text variant="heading" align="center">
        {title}
      </Text>
      <View style={sideStyle} />
    </View>
  );
}

const styles = StyleSheet.create({
  largeTitle: { paddingTop: 20, paddingBottom: 4 },
  side: { flex: 1, alignItems: 'flex-start' },
});
