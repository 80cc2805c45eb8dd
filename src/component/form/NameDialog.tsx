import { type PropsWithChildren, type ReactNode, useState } from 'react';

import { validateCatalogName } from '../../utils/record/catalogNames';
import type { CatalogItem } from '../../utils/record/types';
import { normalizeName } from '../../utils/text/names';
import { Dialog } from '../feedback/Dialog';
import { Button } from './Button';
import { TextField } from './TextField';

export interface NameDialogProps {
  title: string;
  saveLabel: string;
  initialName?: string;
  /** The items whose names are refused. Omit it if `onSave` reuses an item of the same name. */
  otherItems?: readonly CatalogItem[];
  /** Receives a valid, normalized name. The caller closes the dialog, so that a failed write keeps the text. */
  onSave(name: string): void;
  onClose(): void;
}

/** Asks for the name of a new or renamed catalog item. `children` are further fields. */
export function NameDialog({
  title,
  saveLabel,
  initialName = '',
  otherItems,
  onSave,
  onClose,
  children,
}: PropsWithChildren<NameDialogProps>): ReactNode {
  const [name, setName] = useState(initialName);
  const [isSubmitted, setIsSubmitted] = useState(false);
  const error = validateCatalogName(name, otherItems);

  function submitName(): void {
    setIsSubmitted(Boolean(error));
    if (!error) onSave(normalizeName(name));
  }

  return (
    <Dialog title={title} footer={<Button label={saveLabel} onPress={submitName} />} onClose={onClose}>
      <TextField
        label="Name"
        error={isSubmitted ? error : undefined}
        value={name}
        autoFocus
        enterKeyHint="done"
        onChange={setName}
        onSubmitEditing={children ? undefined : submitName}
      />
      {children}
    </Dialog>
  );
}
