import { updateMarkers } from '../../api/backup/journalMarker';
import type { Unsubscribe } from '../../utils/device/types';
import type { AppThunk } from '../store';

/** Updates the marker files at launch and on each lifecycle change, one of which precedes any system backup. */
export function startMarkerSync(): AppThunk<Unsubscribe> {
  return (_dispatch, _getState, context) => {
    // The next lifecycle change repeats a failed write.
    const syncMarkers = (): void => void updateMarkers(context).catch(context.errorReporter.reportError);
    syncMarkers();
    return context.device.subscribeToLifecycle(syncMarkers);
  };
}
