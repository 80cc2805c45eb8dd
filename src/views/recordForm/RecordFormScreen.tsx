import { useNavigation } from '@react-navigation/native';
import type { PropsWithChildren, ReactNode } from 'react';

import { Button } from '../../component/form/Button';
import { Screen } from '../../component/layout/Screen';
import { type Deletion, useDeletion } from '../hooks/useDeletion';
import type { RecordFormControls } from './useRecordForm';

interface RecordFormScreenProps {
  title: string;
  form: RecordFormControls;
  saveLabel?: string;
  /** Adds "Delete", for a stored record. */
  deletion?: Deletion | null;
}

export function DeleteButton({ deletion, onDeleted }: { deletion: Deletion; onDeleted(): void }): ReactNode {
  const confirmAndDelete = useDeletion();
  return (
    <Button
      variant="destructive"
      label="Delete"
      icon="trash"
      onPress={async () => {
        if (await confirmAndDelete(deletion)) onDeleted();
      }}
    />
  );
}

export function RecordFormScreen({
  title,
  form,
  saveLabel = 'Save',
  deletion,
  children,
}: PropsWithChildren<RecordFormScreenProps>): ReactNode {
  const navigation = useNavigation();
  return (
    <Screen
      title={title}
      onCancel={navigation.goBack}
      invalidSubmitCount={form.invalidSubmitCount}
      footer={<Button label={saveLabel} onPress={form.submitForm} />}
    >
      {children}
      {deletion && <DeleteButton deletion={deletion} onDeleted={form.closeForm} />}
    </Screen>
  );
}
