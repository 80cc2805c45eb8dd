import { type ReactNode, useState } from 'react';
import { Keyboard } from 'react-native';

import { Notice } from '../../../component/feedback/Notice';
import { Overlay } from '../../../component/feedback/Overlay';
import { Spinner } from '../../../component/feedback/QueryResult';
import { Button } from '../../../component/form/Button';
import { TextField } from '../../../component/form/TextField';
import { Card } from '../../../component/layout/Card';
import { MessageScreen } from '../../../component/layout/MessageScreen';
import { Screen } from '../../../component/layout/Screen';
import { Text } from '../../../component/theme/Text';
import { useAppDispatch } from '../../../redux/hooks';
import { requestDataDeletion } from '../../../redux/settings/dataDeletion';
import { reportError } from '../../../redux/settings/diagnostics';
import { useRestart } from '../../app/startup/RestartableStoreProvider';

const CONFIRMATION_WORD = 'DELETE';
const PROGRESS_TITLE = 'Deleting all data';

/** It needs no navigator, so that it also works while the journal is damaged. */
export function DeleteAllDataForm({ onBack, onBackUp }: { onBack(): void; onBackUp?(): void }): ReactNode {
  const dispatch = useAppDispatch();
  const restartApp = useRestart();
  const [typedWord, setTypedWord] = useState('');
  const [isDeleting, setIsDeleting] = useState(false);
  const [hasFailed, setHasFailed] = useState(false);

  async function deleteData(): Promise<void> {
    Keyboard.dismiss();
    setIsDeleting(true);
    try {
      await dispatch(requestDataDeletion());
      restartApp();
    } catch (error) {
      dispatch(reportError(error));
      setIsDeleting(false);
      setHasFailed(true);
    }
  }

  return (
    <Screen
      title="Delete all data"
      onBack={onBack}
      footer={
        <Button
          variant="destructive"
          label="Delete all data"
          icon="trash"
          isDisabled={isDeleting || typedWord.trim() !== CONFIRMATION_WORD}
          onPress={deleteData}
        />
      }
    >
      <Card>
        <Text variant="heading">This cannot be undone</Text>
        <Text>
          Every entry, photo, dose, medication, course, event, visit and test result is erased from this phone. So are
          your profile, your reminders, your settings and your recovery code.
        </Text>
        <Text variant="secondary">
          Backups and reports that you saved or shared are not deleted. To open an earlier backup you will need your own
          copy of the recovery code.
        </Text>
      </Card>
      <Notice message="Firn keeps no copy anywhere else.">
        {onBackUp && <Button variant="text" isCompact label="Back up first" onPress={onBackUp} />}
      </Notice>
      <TextField
        label={`Type ${CONFIRMATION_WORD} to confirm`}
        hint="In capital letters."
        value={typedWord}
        onChange={setTypedWord}
        autoCapitalize="characters"
        autoCorrect={false}
      />
      {hasFailed && <Notice isError message="Could not delete your data. Nothing was changed, so you can try again." />}
      {isDeleting && (
        <Overlay label={PROGRESS_TITLE} onClose={() => undefined}>
          <MessageScreen icon="trash" title={PROGRESS_TITLE}>
            <Spinner />
          </MessageScreen>
        </Overlay>
      )}
    </Screen>
  );
}
