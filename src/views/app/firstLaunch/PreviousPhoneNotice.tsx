import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { Notice } from '../../../component/feedback/Notice';
import { Button } from '../../../component/form/Button';
import {
  dismissPreviousPhoneNoticeMutation,
  useGetIsJournalOnPreviousPhoneQuery,
} from '../../../redux/backup/backupEndpoints';
import { useMutation } from '../../../redux/hooks';
import { useAction } from '../../hooks/useAction';

const MESSAGE =
  'Your journal is still on your old phone. Before you erase that phone, open Firn on it and make a backup in More, “Backup & restore”. Then restore it here.';

export function PreviousPhoneNotice({ hasActions = false }: { hasActions?: boolean }): ReactNode {
  const { navigate } = useNavigation();
  const runAction = useAction();
  const { data: isOnPreviousPhone } = useGetIsJournalOnPreviousPhoneQuery();
  const dismissNotice = useMutation(dismissPreviousPhoneNoticeMutation);
  if (!isOnPreviousPhone) return null;
  return (
    <Notice icon="smartphone" message={MESSAGE}>
      {hasActions && (
        <>
          <Button variant="text" isCompact label="Restore a backup" onPress={() => navigate('Restore')} />
          <Button variant="text" isCompact label="Dismiss" onPress={() => runAction(dismissNotice)} />
        </>
      )}
    </Notice>
  );
}
