import type { PickedDocument } from '../api/platform/DocumentPicker';
import type { AppThunk } from './store';

export function pickDocument(): AppThunk<Promise<PickedDocument | null>> {
  return (_dispatch, _getState, { documentPicker }) => documentPicker.pickDocument();
}
