import type { ComponentProps, ReactNode } from 'react';

import { TextField } from '../../component/form/TextField';

/** A text field whose content the keyboard neither corrects nor learns. */
export function RecoveryCodeField(props: ComponentProps<typeof TextField>): ReactNode {
  return <TextField autoCapitalize="characters" autoCorrect={false} spellCheck={false} maxLength={80} {...props} />;
}
