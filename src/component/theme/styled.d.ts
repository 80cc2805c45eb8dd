import 'styled-components/native';

import type { Theme } from './AppThemeProvider';

declare module 'styled-components/native' {
  // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- declaration merging requires an interface
  export interface DefaultTheme extends Theme {}
}
