import type { WatchContext } from '../../api/platform/WatchTransport';
import { recoverRejectedMessages } from '../../api/watch/handleWatchMessages';
import { startWatchReceiver } from '../../api/watch/startWatchReceiver';
import type { Unsubscribe } from '../../utils/device/types';
import { invalidateQueries } from '../journalApi';
import type { AppThunk } from '../store';
import { subscribeToQuery } from '../subscribeToQuery';
import { watchApi } from './watchEndpoints';

/** Keeps the context query subscribed and publishes each result that differs from the previous one. */
function startContextPublisher(): AppThunk<Unsubscribe> {
  return (dispatch, _getState, { watchTransport }) => {
    let publishedContext: WatchContext | undefined;
    return dispatch(
      subscribeToQuery(watchApi.endpoints.getWatchContext, watchContext => {
        if (watchContext !== publishedContext) watchTransport.publishContext((publishedContext = watchContext));
      }),
    );
  };
}

export function startWatchSync(): AppThunk<Unsubscribe> {
  return (dispatch, _getState, context) => {
    const refreshQueries = (): void => void dispatch(invalidateQueries());

    const unsubscribers = [
      startWatchReceiver(context, refreshQueries),
      context.watchTransport.subscribeToStatus(refreshQueries),
    ];
    if (context.watchTransport.isSupported) unsubscribers.push(dispatch(startContextPublisher()));
    // After a failure the messages stay stored, and the next launch tries again.
    recoverRejectedMessages(context).then(
      storedCount => storedCount > 0 && refreshQueries(),
      context.errorReporter.reportError,
    );
    return () => unsubscribers.forEach(unsubscribe => unsubscribe());
  };
}
