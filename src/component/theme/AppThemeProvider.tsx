import { type PropsWithChildren, type ReactNode, useMemo } from 'react';
import { StatusBar, useColorScheme } from 'react-native';
import { ThemeProvider } from 'styled-components/native';

import { DARK_PALETTE, LIGHT_PALETTE, type Palette } from '../../utils/tokens/colors';
import { useDevicePreferences } from '../platform/PlatformProvider';

export interface Theme extends Palette {
  isDark: boolean;
  fontScale: number;
  /** True when the text is so large that side-by-side controls should stack. */
  isLargeText: boolean;
}

export function AppThemeProvider({ children }: PropsWithChildren): ReactNode {
  const isDark = useColorScheme() === 'dark';
  const { fontScale } = useDevicePreferences();
  const theme = useMemo(
    (): Theme => ({ ...(isDark ? DARK_PALETTE : LIGHT_PALETTE), isDark, fontScale, isLargeText: fontScale > 1.3 }),
    [isDark, fontScale],
  );
  return (
    <ThemeProvider theme={theme}>
      <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />
      {children}
    </ThemeProvider>
  );
}
