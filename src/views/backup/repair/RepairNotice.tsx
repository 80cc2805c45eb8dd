import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useEffect } from 'react';

import { Notice } from '../../../component/feedback/Notice';
import { Button } from '../../../component/form/Button';
import { useGetRepairStateQuery, useSaveRepairStateMutation } from '../../../redux/backup/repairEndpoints';

/** Opens a repair's report once, and leads back to it until the user has restored a backup or declined. */
export function RepairNotice(): ReactNode {
  const { navigate } = useNavigation();
  const { data: state } = useGetRepairStateQuery();
  const [saveState] = useSaveRepairStateMutation();

  useEffect(() => {
    if (state?.status !== 'repaired' || state.isReportShown) return;
    navigate('RepairResult');
    void saveState({ ...state, isReportShown: true });
  }, [navigate, saveState, state]);

  return (
    state?.status === 'repaired' && (
      <Notice icon="wrench" message="Your journal was repaired, and no backup has been restored since.">
        <Button variant="text" isCompact label="Review the repair" onPress={() => navigate('RepairResult')} />
      </Notice>
    )
  );
}
