import type { ReactNode } from 'react';

import { SwitchRow } from '../../component/form/SwitchRow';
import { useSettings } from './useSettings';
import { useSettingsUpdate } from './useSettingsUpdate';

export function UsageCountsRow(): ReactNode {
  const updateSettings = useSettingsUpdate();
  return (
    <SwitchRow
      label="Share anonymous usage counts"
      description="Only a random ID and events such as “a form was saved”. Never anything you log."
      isOn={!useSettings().analyticsOptOut}
      onChange={isOn => updateSettings({ analyticsOptOut: !isOn })}
    />
  );
}
