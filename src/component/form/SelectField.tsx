import { Picker } from '@react-native-picker/picker';
import type { ReactNode } from 'react';
import { useTheme } from 'styled-components/native';

import { MIN_TARGET_SIZE } from '../../utils/tokens/metrics';
import { getFontStyle } from '../theme/Text';
import { Field, type FieldProps } from './Field';
import { InputFrame } from './InputFrame';
import type { SingleChoiceProps } from './options';

/** At the default text size, on a 320 dp screen. */
const CHARACTERS_PER_LINE = 28;

type SelectFieldProps<Value> = FieldProps & SingleChoiceProps<Value> & { value: Value };

/** The platform's own picker: a wheel on iOS and a drop-down on Android. */
export function SelectField<Value extends string>({
  options,
  value,
  onChange,
  ...fieldProps
}: SelectFieldProps<Value>): ReactNode {
  const { colors, fontScale } = useTheme();
  // A picker cannot wrap its text, so it grows only as far as the longest label fits.
  const maxFontScale = Math.max(1, CHARACTERS_PER_LINE / Math.max(...options.map(option => option.label.length)));
  const { fontFamily, fontSize } = getFontStyle('body', Math.min(fontScale, maxFontScale));
  const textStyle = { fontFamily, fontSize, color: colors.text };
  // Android reads the font from each item, in sp, to which it applies the system text size itself.
  const androidItemStyle = { ...textStyle, fontSize: Number(fontSize) / fontScale, backgroundColor: colors.surface };
  return (
    <Field {...fieldProps}>
      <InputFrame>
        <Picker<Value>
          accessibilityLabel={fieldProps.label}
          mode="dropdown"
          selectedValue={value}
          onValueChange={selectedValue => onChange(selectedValue)}
          dropdownIconColor={colors.textSecondary}
          style={{
            ...textStyle,
            minHeight: MIN_TARGET_SIZE,
            marginHorizontal: 10,
            borderWidth: 0,
            backgroundColor: colors.surface,
          }}
          itemStyle={{ ...textStyle, height: 120 }}
        >
          {options.map(option => (
            <Picker.Item key={option.value} label={option.label} value={option.value} style={androidItemStyle} />
          ))}
        </Picker>
      </InputFrame>
    </Field>
  );
}
