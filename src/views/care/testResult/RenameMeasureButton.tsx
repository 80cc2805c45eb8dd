import { type ReactNode, useState } from 'react';

import { Button } from '../../../component/form/Button';
import { NameDialog } from '../../../component/form/NameDialog';
import { saveTestMeasureMutation, useListTestMeasuresQuery } from '../../../redux/care/testResultEndpoints';
import { useMutation } from '../../../redux/hooks';
import type { TestMeasure } from '../../../utils/care/testResult/types';
import { useAction } from '../../hooks/useAction';

export function RenameMeasureButton({ measure }: { measure: TestMeasure }): ReactNode {
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const { data: measures } = useListTestMeasuresQuery();
  const saveTestMeasure = useMutation(saveTestMeasureMutation);
  const runAction = useAction();

  async function renameMeasure(name: string): Promise<void> {
    const saveName = (): Promise<void> => saveTestMeasure({ ...measure, name });
    if (await runAction(saveName, { successMessage: 'Test renamed' })) setIsDialogOpen(false);
  }

  return (
    <>
      <Button variant="text" isCompact icon="pencil" label="Rename test" onPress={() => setIsDialogOpen(true)} />
      {isDialogOpen && (
        <NameDialog
          title="Rename test"
          saveLabel="Save"
          initialName={measure.name}
          otherItems={measures?.filter(other => other.id !== measure.id)}
          onSave={renameMeasure}
          onClose={() => setIsDialogOpen(false)}
        />
      )}
    </>
  );
}
