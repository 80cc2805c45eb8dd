import type { Settings } from '../../utils/settings/settings';
import { defineMutation } from '../journalApi';

export const updateSettingsMutation = defineMutation(({ settingsStore }, changes: Partial<Settings>) =>
  settingsStore.updateSettings(changes),
);
