import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'styled-components/native';

import { Tag } from '../layout/Badge';
import { ListCard } from '../layout/Card';
import { WrappingRow } from '../layout/Flex';
import { rowStyles } from '../layout/ListRow';
import { Text } from '../theme/Text';
import type { Option, SingleChoiceProps } from './options';
import { Touchable } from './Touchable';

export interface DescribedOption<Value> extends Option<Value> {
  description?: string;
  tag?: string;
}

function renderTitle({ label, tag }: DescribedOption<unknown>): ReactNode {
  const title = <Text variant="label">{label}</Text>;
  if (!tag) return title;
  return (
    <WrappingRow gap={6}>
      {title}
      <Tag label={tag} />
    </WrappingRow>
  );
}

export function RadioList<Value extends string | number>({
  label,
  options,
  value,
  onChange,
}: SingleChoiceProps<Value, DescribedOption<Value>>): ReactNode {
  const { colors } = useTheme();
  return (
    <ListCard role="radiogroup" aria-label={label}>
      {options.map(option => (
        <Touchable
          key={option.value}
          role="radio"
          aria-label={[option.label, option.tag, option.description].filter(Boolean).join(', ')}
          aria-checked={option.value === value}
          style={rowStyles.frame}
          onPress={() => onChange(option.value)}
        >
          <View
            style={[
              styles.indicator,
              option.value === value
                ? { borderWidth: 7, borderColor: colors.primary }
                : { borderWidth: 2, borderColor: colors.outline },
            ]}
          />
          <View style={rowStyles.lines}>
            {renderTitle(option)}
            {option.description ? <Text variant="secondary">{option.description}</Text> : null}
          </View>
        </Touchable>
      ))}
    </ListCard>
  );
}

const styles = StyleSheet.create({
  indicator: { width: 22, height: 22, borderRadius: 11 },
});
