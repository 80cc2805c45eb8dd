import { useMutation } from '../../redux/hooks';
import { updateSettingsMutation } from '../../redux/settings/settingsEndpoints';
import type { Settings } from '../../utils/settings/settings';
import { useAction } from '../hooks/useAction';

/** Returns a function that stores `changes` and reports a failure in a toast. */
export function useSettingsUpdate(): (changes: Partial<Settings>) => Promise<boolean> {
  const updateSettings = useMutation(updateSettingsMutation);
  const runAction = useAction();
  return changes => runAction(() => updateSettings(changes));
}
