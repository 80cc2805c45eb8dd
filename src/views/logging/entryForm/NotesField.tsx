import type { ReactNode } from 'react';

import { TextField } from '../../../component/form/TextField';
import { useDraftField } from './EntryFormProvider';
import { OptionalLabel } from './OptionalChoiceField';

export function NotesField(): ReactNode {
  const [notes, setNotes] = useDraftField('notes');
  return <TextField label="Notes" accessory={<OptionalLabel />} multiline value={notes} onChange={setNotes} />;
}
