import type { ReactNode } from 'react';

import { Button } from '../../../component/form/Button';
import { Card } from '../../../component/layout/Card';
import { Section } from '../../../component/layout/Section';
import { Text } from '../../../component/theme/Text';
import {
  removeDamagedCopiesMutation,
  runDamagedCopiesShare,
  useGetHasDamagedCopiesQuery,
} from '../../../redux/backup/repairEndpoints';
import { useAppDispatch, useMutation } from '../../../redux/hooks';
import { useAction } from '../../hooks/useAction';
import { useDeletion } from '../../hooks/useDeletion';

export function DamagedCopySection(): ReactNode {
  const dispatch = useAppDispatch();
  const runAction = useAction();
  const confirmAndDelete = useDeletion();
  const removeCopies = useMutation(removeDamagedCopiesMutation);
  if (!useGetHasDamagedCopiesQuery().data) return null;

  const shareCopies = (): Promise<boolean> =>
    runAction(() => dispatch(runDamagedCopiesShare()), {
      failureMessage: 'Could not share the file. Check that the phone has free space, then try again.',
      event: 'shared',
    });
  const deleteCopies = (): Promise<boolean> =>
    confirmAndDelete({
      recordName: 'damaged file',
      message:
        'Any photos that lost their entry are deleted with it. Your repaired journal stays. This cannot be undone.',
      deleteRecord: removeCopies,
    });

  return (
    <Section title="Damaged journal file">
      <Card>
        <Text variant="control">
          Firn kept it when your journal was repaired, with any photos that lost their entry. It is not encrypted.
        </Text>
        <Button variant="secondary" label="Share damaged file" onPress={shareCopies} />
        <Button variant="destructive" label="Delete damaged file" onPress={deleteCopies} />
      </Card>
    </Section>
  );
}
