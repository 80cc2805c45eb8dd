import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useEffect } from 'react';

import type { RepairState } from '../../../api/backup/repair/repairStore';
import { Notice } from '../../../component/feedback/Notice';
import { Button } from '../../../component/form/Button';
import { saveRepairStateMutation } from '../../../redux/backup/repairEndpoints';
import { useMutation } from '../../../redux/hooks';
import { useErrorReporter } from '../../hooks/useErrorReporter';
import { useTodayValue } from '../../today/useTodayValue';

function RepairedNotice({ state }: { state: Extract<RepairState, { status: 'repaired' }> }): ReactNode {
  const { navigate } = useNavigation();
  const saveState = useMutation(saveRepairStateMutation);
  const reportError = useErrorReporter();

  useEffect(() => {
    if (state.isReportShown) return;
    navigate('RepairResult');
    saveState({ ...state, isReportShown: true }).catch(reportError);
  }, [navigate, reportError, saveState, state]);

  return (
    <Notice icon="wrench" message="Your journal was repaired, and no backup has been restored since.">
      <Button variant="text" isCompact label="Review the repair" onPress={() => navigate('RepairResult')} />
    </Notice>
  );
}

/** Opens a repair's report once, and leads back to it until the user has restored a backup or declined. */
export function RepairNotice(): ReactNode {
  const state = useTodayValue('repairState');
  return state?.status === 'repaired' && <RepairedNotice state={state} />;
}
