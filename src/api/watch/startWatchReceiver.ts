import type { Unsubscribe } from '../../utils/device/types';
import type { JournalContext } from '../JournalContext';
import { handleWatchMessages } from './handleWatchMessages';

/** An acknowledgement of this many UUIDs is about 10 kB, well below WatchConnectivity's payload limit. */
const MAX_BATCH_SIZE = 250;
const BATCH_INTERVAL_MS = 300;

/**
 * Handles the transport's messages in batches. The first is stored at once; later ones collect for BATCH_INTERVAL_MS,
 * because a backlog can arrive as one event per entry. `onHandled` runs each time the buffer has been emptied.
 */
export function startWatchReceiver(context: JournalContext, onHandled: (storedCount: number) => void): Unsubscribe {
  let pendingMessages: unknown[] = [];
  let isBusy = false;
  let isStopped = false;
  let intervalTimer: ReturnType<typeof setTimeout> | undefined;

  async function drainMessages(): Promise<void> {
    isBusy = pendingMessages.length > 0;
    if (!isBusy) return;
    let storedCount = 0;
    while (pendingMessages.length > 0) {
      // A failed batch is not acknowledged, so the watch sends it again.
      const batch = pendingMessages.splice(0, MAX_BATCH_SIZE);
      storedCount += (await handleWatchMessages(context, batch).catch(context.errorReporter.reportError)) ?? 0;
      if (isStopped) return;
    }
    intervalTimer = setTimeout(drainMessages, BATCH_INTERVAL_MS);
    onHandled(storedCount);
  }

  const unsubscribe = context.watchTransport.subscribeToMessages(messages => {
    pendingMessages = pendingMessages.concat(messages);
    if (!isBusy) void drainMessages();
  });

  return () => {
    isStopped = true;
    clearTimeout(intervalTimer);
    unsubscribe();
  };
}
