import Trash from 'lucide-react-native/icons/trash';
import { type ReactNode, useState } from 'react';
import { Keyboard } from 'react-native';

import { useFeedback } from '../../../component/feedback/FeedbackProvider';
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
import { useRestart } from '../../app/startup/RestartableStoreProvider';
import { useErrorReporter } from '../../hooks/useErrorReporter';
import type { RootScreenProps } from '../../routes/routeParams';

const CONFIRMATION_WORD = 'DELETE';
const PROGRESS_TITLE = 'Deleting all data';

export function DeleteAllDataScreen({ navigation }: RootScreenProps<'DeleteAllData'>): ReactNode {
  const dispatch = useAppDispatch();
  const restartApp = useRestart();
  const { showToast } = useFeedback();
  const reportError = useErrorReporter();
  const [typedWord, setTypedWord] = useState('');
  const [isDeleting, setIsDeleting] = useState(false);

  async function deleteData(): Promise<void> {
    Keyboard.dismiss();
    setIsDeleting(true);
    try {
      await dispatch(requestDataDeletion());
      restartApp();
    } catch (error) {
      reportError(error);
      setIsDeleting(false);
      showToast({ message: 'Could not delete your data. Nothing was changed, so you can try again.', isError: true });
    }
  }

  return (
    <Screen
      title="Delete all data"
      onBack={navigation.goBack}
      footer={
        <Button
          variant="destructive"
          label="Delete all data"
          icon={Trash}
          isDisabled={isDeleting || typedWord.trim() !== CONFIRMATION_WORD}
          onPress={deleteData}
        />
      }
    >
      <Card>
        <Text variant="heading">This cannot be undone</Text>
        <Text>
          Every entry, photo, dose, medication, course, visit and test result is erased from this phone. So are your
          reminders, your settings and your recovery code.
        </Text>
        <Text variant="secondary">
          Backups and reports that you saved or shared are not deleted. To open an earlier backup you will need your own
          copy of the recovery code.
        </Text>
      </Card>
      <Notice message="Firn keeps no copy anywhere else.">
        <Button variant="text" isCompact label="Back up first" onPress={() => navigation.navigate('Backup')} />
      </Notice>
      <TextField
        label={`Type ${CONFIRMATION_WORD} to confirm`}
        hint="In capital letters."
        value={typedWord}
        onChange={setTypedWord}
        autoCapitalize="characters"
        autoCorrect={false}
      />
      {isDeleting && (
        <Overlay label={PROGRESS_TITLE} onClose={() => undefined}>
          <MessageScreen icon={Trash} title={PROGRESS_TITLE}>
            <Spinner />
          </MessageScreen>
        </Overlay>
      )}
    </Screen>
  );
}
