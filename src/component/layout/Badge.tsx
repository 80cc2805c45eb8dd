import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { styled, useTheme } from 'styled-components/native';

import { getSeverityColors } from '../../utils/tokens/colors';
import type { IconName } from '../../utils/tokens/icons';
import { Icon } from '../theme/Icon';
import { Text } from '../theme/Text';

const TagFrame = styled(View)`
  padding: 2px 8px;
  border-radius: 8px;
  background-color: ${({ theme }) => theme.colors.primaryContainer};
`;

export function SeverityBadge({ severity }: { severity: number }): ReactNode {
  const { fill, text } = getSeverityColors(useTheme(), severity);
  return (
    <View style={[styles.square, { borderColor: fill, backgroundColor: fill }]}>
      <Text weight="bold" style={{ color: text }}>
        {severity}
      </Text>
    </View>
  );
}

export function IconBadge({ glyph }: { glyph: IconName }): ReactNode {
  const { colors } = useTheme();
  return (
    <View style={[styles.square, { borderColor: colors.divider }]}>
      <Icon glyph={glyph} />
    </View>
  );
}

/** A short status beside a title, such as "Last time". */
export function Tag({ label }: { label: string }): ReactNode {
  return (
    <TagFrame>
      <Text variant="secondary" color="primary">
        {label}
      </Text>
    </TagFrame>
  );
}

const styles = StyleSheet.create({
  square: {
    minWidth: 42,
    minHeight: 42,
    paddingHorizontal: 4,
    borderRadius: 12,
    borderWidth: 1,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
