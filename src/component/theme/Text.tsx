import type { ReactNode } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps, type TextStyle } from 'react-native';
import { type DefaultTheme, useTheme } from 'styled-components/native';

import type { ColorName } from '../../utils/tokens/colors';
import { FONT_FAMILIES, type FontWeight } from '../../utils/tokens/metrics';
import { LiveText } from '../feedback/LiveText';

/** `maxSize` caps the scaled size, so that text that is already large still fits a word on a 320 dp screen. */
const TEXT_VARIANTS = {
  title: { size: 30, maxSize: 42, weight: 'bold' },
  figure: { size: 24, maxSize: 40, weight: 'bold' },
  heading: { size: 17, maxSize: 36, weight: 'bold' },
  label: { size: 17, maxSize: 36, weight: 'semibold' },
  body: { size: 17, maxSize: 36, weight: 'regular' },
  control: { size: 16, maxSize: 34, weight: 'regular' },
  secondary: { size: 14, maxSize: 32, weight: 'regular' },
  tab: { size: 13, maxSize: 18, weight: 'regular' },
} as const satisfies Record<string, { size: number; maxSize: number; weight: FontWeight }>;

export type TextVariant = keyof typeof TEXT_VARIANTS;

export interface TextProps extends NativeTextProps {
  /** `polite` text is spoken when it changes, and `assertive` text also when it appears. */
  'aria-live'?: 'polite' | 'assertive';
  variant?: TextVariant;
  weight?: FontWeight;
  color?: ColorName;
  align?: TextStyle['textAlign'];
}

export function getFontStyle(variant: TextVariant, fontScale: number, weight?: FontWeight): TextStyle {
  const definition = TEXT_VARIANTS[variant];
  const fontSize = Math.min(definition.size * fontScale, definition.maxSize);
  return { fontFamily: FONT_FAMILIES[weight ?? definition.weight], fontSize, lineHeight: Math.round(fontSize * 1.3) };
}

const stylesByTheme = new WeakMap<DefaultTheme, Record<string, TextStyle>>();

/** Applies the system text size through the theme, so that layouts can adapt to the same value. */
export function Text({ variant = 'body', weight, color, align, style, ...props }: TextProps): ReactNode {
  const theme = useTheme();
  let styles = stylesByTheme.get(theme);
  if (!styles) stylesByTheme.set(theme, (styles = {}));
  const baseStyle = (styles[`${variant} ${weight} ${color} ${align}`] ??= {
    ...getFontStyle(variant, theme.fontScale, weight),
    color: theme.colors[color ?? (variant === 'secondary' ? 'textSecondary' : 'text')],
    textAlign: align,
    flexShrink: 1,
    maxWidth: '100%',
  });
  const Component = props['aria-live'] ? LiveText : NativeText;
  return (
    <Component
      allowFontScaling={false}
      role={variant === 'title' || variant === 'heading' ? 'heading' : undefined}
      style={style ? [baseStyle, style] : baseStyle}
      {...props}
    />
  );
}
