import { useAppSelector } from '../../redux/hooks';
import type { Settings } from '../../utils/settings/settings';

/** Returns the settings, which `StartupGate` loads before any screen renders. */
export function useSettings(): Settings {
  const settings = useAppSelector(state => state.settings);
  if (!settings) throw new Error('useSettings must be called inside StartupGate');
  return settings;
}
