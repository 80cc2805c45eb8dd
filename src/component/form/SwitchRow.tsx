import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'styled-components/native';

import { ListRow } from '../layout/ListRow';
import { Touchable } from './Touchable';

interface SwitchRowProps {
  label: string;
  description?: string;
  isOn: boolean;
  onChange(isOn: boolean): void;
}

/** A row for a `ListCard`. The whole row is the switch, because the system switch is smaller than 48 dp. */
export function SwitchRow({ label, description, isOn, onChange }: SwitchRowProps): ReactNode {
  const { colors } = useTheme();
  return (
    <Touchable
      role="switch"
      aria-label={label}
      accessibilityHint={description}
      aria-checked={isOn}
      onPress={() => onChange(!isOn)}
    >
      <ListRow
        title={label}
        subtitle={description}
        trailing={
          <View
            style={[
              styles.track,
              isOn && styles.checkedTrack,
              { backgroundColor: isOn ? colors.primary : colors.outline },
            ]}
          >
            <View style={[styles.thumb, { backgroundColor: colors.surface }]} />
          </View>
        }
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  track: { width: 52, height: 32, padding: 3, borderRadius: 16 },
  checkedTrack: { alignItems: 'flex-end' },
  thumb: { width: 26, height: 26, borderRadius: 13 },
});
