import { type ReactNode, useEffect } from 'react';

import { announceMessage } from '../../../component/feedback/announceMessage';
import { EmptyState } from '../../../component/feedback/EmptyState';
import { usePlatform } from '../../../component/platform/PlatformProvider';
import { describeRestoreResult } from '../../../utils/backup/describeRestore';
import type { RestoreResult } from '../../../utils/backup/types';
import { useSettings } from '../../settings/useSettings';
import { useSettingsUpdate } from '../../settings/useSettingsUpdate';
import { RestoreStep } from './RestoreStep';
import { SettingsOffers } from './SettingsOffers';

const TITLE = 'Restore complete';

export function ResultStep({ result, onBack }: { result: RestoreResult; onBack(): void }): ReactNode {
  const { clock } = usePlatform();
  const updateSettings = useSettingsUpdate();
  const isFirstLaunch = useSettings().firstLaunchCompletedAt === null;
  const message = describeRestoreResult(result);

  useEffect(() => announceMessage(`${TITLE}. ${message}`), [message]);

  return (
    <RestoreStep
      actionLabel={isFirstLaunch ? 'Continue' : 'Done'}
      onAction={isFirstLaunch ? () => updateSettings({ firstLaunchCompletedAt: clock.getNow() }) : onBack}
      onBack={onBack}
    >
      <EmptyState icon="circle-check" title={TITLE} message={message} />
      <SettingsOffers {...result} />
    </RestoreStep>
  );
}
