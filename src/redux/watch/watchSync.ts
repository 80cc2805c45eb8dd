import { recoverRejectedMessages } from '../../api/watch/handleWatchMessages';
import { startWatchReceiver } from '../../api/watch/startWatchReceiver';
import type { Unsubscribe } from '../../utils/device/types';
import { watchApi } from './watchEndpoints';
import type { AppThunk } from '../store';
import { subscribeToValue } from '../subscribeToValue';

/** Keeps the context query subscribed and publishes each result that differs from the previous one. */
function startContextPublisher(): AppThunk<Unsubscribe> {
  return (dispatch, _getState, { watchTransport }) => {
    const { initiate, select } = watchApi.endpoints.getWatchContext;
    const selectQuery = select();
    const subscription = dispatch(initiate());
    const stopPublishing = dispatch(
      subscribeToValue(
        state => selectQuery(state).data,
        watchContext => watchContext && watchTransport.publishContext(watchContext),
      ),
    );
    return () => {
      stopPublishing();
      subscription.unsubscribe();
    };
  };
}

export function startWatchSync(): AppThunk<Unsubscribe> {
  return (dispatch, _getState, context) => {
    function refreshQueries(storedCount: number): void {
      dispatch(
        watchApi.util.invalidateTags(storedCount > 0 ? ['Watch', 'Entry', 'FatigueRating', 'Symptom'] : ['Watch']),
      );
    }

    const unsubscribers = [
      startWatchReceiver(context, refreshQueries),
      context.watchTransport.subscribeToStatus(() => refreshQueries(0)),
      dispatch(startContextPublisher()),
    ];
    // After a failure the messages stay stored, and the next launch tries again.
    recoverRejectedMessages(context).then(refreshQueries, () => undefined);
    return () => unsubscribers.forEach(unsubscribe => unsubscribe());
  };
}
