import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'styled-components/native';

import { Icon } from '../theme/Icon';

/** The box of a checkbox. The control around it carries the role, name and state. */
export function CheckboxMark({ isChecked }: { isChecked: boolean }): ReactNode {
  const { primary, outline } = useTheme().colors;
  return (
    <View
      style={[styles.box, isChecked ? { borderColor: primary, backgroundColor: primary } : { borderColor: outline }]}
    >
      {isChecked && <Icon glyph="check" color="onPrimary" size={18} />}
    </View>
  );
}

const styles = StyleSheet.create({
  box: { width: 28, height: 28, alignItems: 'center', justifyContent: 'center', borderRadius: 8, borderWidth: 2 },
});
