import { type ReactNode, useContext, useRef, useState } from 'react';
import { TextInput, type TextInputProps, type View } from 'react-native';
import { styled, useTheme } from 'styled-components/native';

import { MIN_TARGET_SIZE } from '../../utils/tokens/metrics';
import { Row } from '../layout/Flex';
import { Icon } from '../theme/Icon';
import { getFontStyle, Text } from '../theme/Text';
import { IconButton } from './Button';
import { Field, type FieldProps } from './Field';
import { FocusTrackerContext } from './FormScrollView';
import { InputFrame } from './InputFrame';

/** Longer text scrolls inside a multiline field, so that the caret stays above the keyboard. */
const VISIBLE_LINE_COUNT = 4;

interface TextBoxProps extends Omit<TextInputProps, 'onChange' | 'style'> {
  label: string;
  value: string;
  hasError?: boolean;
  leading?: ReactNode;
  trailing?: ReactNode;
  onChange(value: string): void;
}

type TextFieldProps = FieldProps & Omit<TextBoxProps, 'hasError' | 'leading' | 'trailing'> & { unit?: string };

const Input = styled(TextInput)`
  flex: 1;
  min-width: 0;
  min-height: ${({ multiline }) => (multiline ? 104 : MIN_TARGET_SIZE)}px;
  padding: 12px 14px;
  color: ${({ theme }) => theme.colors.text};
  outline-style: solid;
  outline-width: 0;
`;

const LeadingSlot = styled.View`
  margin: 0 -6px 0 14px;
`;

const UnitSlot = styled.View`
  margin-right: 14px;
`;

/** A text input without a visible label. */
export function TextBox({
  label,
  hasError,
  leading,
  trailing,
  onChange,
  onFocus,
  onBlur,
  ...props
}: TextBoxProps): ReactNode {
  const { colors, fontScale, isDark } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const focusTracker = useContext(FocusTrackerContext);
  const frameRef = useRef<View>(null);
  const revealField = (): void => focusTracker?.revealField(frameRef.current);
  // A line height misaligns the text of a single-line input on iOS.
  const { fontFamily, fontSize } = getFontStyle('body', fontScale);
  return (
    <InputFrame
      ref={frameRef}
      onLayout={isFocused ? revealField : undefined}
      $hasError={hasError}
      $isFocused={isFocused}
    >
      <Row gap={0}>
        {leading && <LeadingSlot>{leading}</LeadingSlot>}
        <Input
          aria-label={label}
          allowFontScaling={false}
          autoComplete="off"
          keyboardAppearance={isDark ? 'dark' : 'light'}
          numberOfLines={props.multiline ? VISIBLE_LINE_COUNT : undefined}
          placeholderTextColor={colors.textSecondary}
          textAlignVertical={props.multiline ? 'top' : 'center'}
          style={{ fontFamily, fontSize }}
          onChangeText={onChange}
          onFocus={event => {
            setIsFocused(true);
            revealField();
            onFocus?.(event);
          }}
          onBlur={event => {
            setIsFocused(false);
            focusTracker?.releaseField(frameRef.current);
            onBlur?.(event);
          }}
          {...props}
        />
        {trailing}
      </Row>
    </InputFrame>
  );
}

export function TextField({ label, hint, error, accessory, unit, ...props }: TextFieldProps): ReactNode {
  const unitLabel = unit ? (
    <UnitSlot>
      <Text color="textSecondary">{unit}</Text>
    </UnitSlot>
  ) : null;
  return (
    <Field label={label} hint={hint} error={error} accessory={accessory}>
      <TextBox
        label={label}
        accessibilityHint={error ?? hint}
        hasError={Boolean(error)}
        trailing={unitLabel}
        {...props}
      />
    </Field>
  );
}

export function SearchField({ label, value, onChange }: Pick<TextBoxProps, 'label' | 'value' | 'onChange'>): ReactNode {
  return (
    <TextBox
      label={label}
      placeholder={useTheme().isLargeText ? 'Search' : label}
      value={value}
      onChange={onChange}
      autoCorrect={false}
      enterKeyHint="search"
      maxLength={100}
      leading={<Icon glyph="search" />}
      trailing={value !== '' && <IconButton label="Clear search" icon="x" onPress={() => onChange('')} />}
    />
  );
}
