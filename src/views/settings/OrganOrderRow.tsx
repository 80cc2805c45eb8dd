import type { ReactNode } from 'react';

import { useFeedback } from '../../component/feedback/FeedbackProvider';
import { ListRow } from '../../component/layout/ListRow';
import { useMutation } from '../../redux/hooks';
import { resetOrganOrderMutation } from '../../redux/logging/entryEndpoints';
import { useAction } from '../hooks/useAction';

export function OrganOrderRow(): ReactNode {
  const { requestConfirmation } = useFeedback();
  const resetOrganOrder = useMutation(resetOrganOrderMutation);
  const runAction = useAction();

  async function confirmAndReset(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: 'Reset the organ order?',
      message: 'Organs go back to alphabetical order until you use them again. Your entries do not change.',
      confirmLabel: 'Reset',
    });
    if (isConfirmed) await runAction(resetOrganOrder, { successMessage: 'Organ order reset' });
  }

  return <ListRow title="Reset organ order" subtitle="The five you used last come first" onPress={confirmAndReset} />;
}
