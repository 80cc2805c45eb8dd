import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'styled-components/native';

import type { IconName } from '../../utils/tokens/icons';
import { Touchable } from '../form/Touchable';
import { Icon } from '../theme/Icon';
import { Text } from '../theme/Text';
import { IconBadge } from './Badge';

interface ListRowProps {
  title: string;
  subtitle?: string;
  /** Shown in a badge before the title, unless the text is large. */
  icon?: IconName;
  leading?: ReactNode;
  /** Replaces the chevron. It moves below the subtitle when the text is large. */
  trailing?: ReactNode;
  /** Further lines below the subtitle. */
  children?: ReactNode;
  /** Defaults to the title and subtitle. */
  accessibleName?: string;
  onPress?(): void;
}

/** The layout of a row of a `ListCard`. */
export const rowStyles = StyleSheet.create({
  frame: {
    minHeight: 60,
    paddingVertical: 11,
    paddingHorizontal: 16,
    gap: 12,
    flexDirection: 'row',
    alignItems: 'center',
  },
  lines: { flex: 1 },
});

export function ListRow({
  title,
  subtitle,
  icon,
  leading,
  trailing,
  children,
  accessibleName,
  onPress,
}: ListRowProps): ReactNode {
  const { isLargeText } = useTheme();
  const content = (
    <>
      {icon && !isLargeText && <IconBadge glyph={icon} />}
      {leading}
      <View style={rowStyles.lines}>
        <Text variant="label">{title}</Text>
        {subtitle ? <Text variant="secondary">{subtitle}</Text> : null}
        {children}
        {isLargeText && trailing}
      </View>
      {!isLargeText && (trailing ?? (onPress && <Icon glyph="chevron-right" size={20} />))}
    </>
  );
  if (!onPress) return <View style={rowStyles.frame}>{content}</View>;
  return (
    <Touchable
      aria-label={accessibleName ?? [title, subtitle].filter(Boolean).join(', ')}
      style={rowStyles.frame}
      onPress={onPress}
    >
      {content}
    </Touchable>
  );
}
