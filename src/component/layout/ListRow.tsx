import type { ReactNode } from 'react';
import { styled, useTheme } from 'styled-components/native';

import type { IconName } from '../../utils/tokens/icons';
import { Touchable } from '../form/Touchable';
import { Icon } from '../theme/Icon';
import { Text } from '../theme/Text';
import { IconBadge } from './Badge';
import { Fill, Row } from './Flex';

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

export const RowFrame = styled(Row)`
  min-height: 60px;
  padding: 11px 16px;
  gap: 12px;
`;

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
    <RowFrame>
      {icon && !isLargeText && <IconBadge glyph={icon} />}
      {leading}
      <Fill>
        <Text variant="label">{title}</Text>
        {subtitle ? <Text variant="secondary">{subtitle}</Text> : null}
        {children}
        {isLargeText && trailing}
      </Fill>
      {!isLargeText && (trailing ?? (onPress && <Icon glyph="chevron-right" size={20} />))}
    </RowFrame>
  );
  if (!onPress) return content;
  return (
    <Touchable aria-label={accessibleName ?? [title, subtitle].filter(Boolean).join(', ')} onPress={onPress}>
      {content}
    </Touchable>
  );
}
