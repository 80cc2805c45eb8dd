import type { OutgoingFile } from '../../api/platform/ShareSheet';
import { trackEvent } from '../settings/analytics';
import type { AppThunk } from '../store';

export function shareExport(file: OutgoingFile): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { shareSheet }) => {
    if ((await shareSheet.shareFile(file)) === 'completed') dispatch(trackEvent('export', 'shared'));
  };
}
