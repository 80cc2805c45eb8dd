import { axios } from '../../../utils/libraries/axios';
import type { Analytics } from '../../platform/Analytics';
import type { KeyValueStore } from '../../platform/KeyValueStore';
import { createEventQueue } from './eventQueue';

interface BatchingAnalyticsOptions {
  /** With null, nothing is queued or sent. */
  endpointUrl: string | null;
  keyValueStore: KeyValueStore;
  /** The wait before a batch is sent. It doubles with each consecutive failure. */
  batchDelayMs?: number;
  requestTimeoutMs?: number;
}

/** The period between one `enableTracking` and the next change of installId or `disableTracking`. */
interface TrackingSession {
  url: string;
  installId: string;
  abortController: AbortController;
  failureCount: number;
  /** Set from scheduling a batch until its request settles, so that at most one request is in flight. */
  timer: ReturnType<typeof setTimeout> | null;
}

const MAX_RETRY_DELAY_MS = 3_600_000;

export function getSendDelay(batchDelayMs: number, failureCount: number): number {
  return Math.min(batchDelayMs * 2 ** failureCount, MAX_RETRY_DELAY_MS);
}

/** Posts `{ installId, events: [{ screen, event }] }` as JSON. Network and storage errors never reach the caller. */
export function createBatchingAnalytics({
  endpointUrl,
  keyValueStore,
  batchDelayMs = 15_000,
  requestTimeoutMs = 20_000,
}: BatchingAnalyticsOptions): Analytics {
  const queue = createEventQueue(keyValueStore);
  let currentSession: TrackingSession | null = null;

  /** Resolves to false if the queue was empty. */
  async function sendBatch({ url, installId, abortController: { signal } }: TrackingSession): Promise<boolean> {
    const batch = await queue.readBatch(installId);
    if (batch.events.length === 0) return false;
    const body = { installId, events: batch.events };
    await axios.post(url, body, { signal, timeout: requestTimeoutMs, withCredentials: false });
    if (!signal.aborted) await queue.removeBatch(batch);
    return true;
  }

  function scheduleBatch(session: TrackingSession): void {
    if (session !== currentSession || session.timer !== null) return;
    session.timer = setTimeout(
      async () => {
        let mayHaveEvents = true;
        try {
          mayHaveEvents = await sendBatch(session);
          session.failureCount = 0;
        } catch {
          session.failureCount += 1;
        }
        session.timer = null;
        if (mayHaveEvents) scheduleBatch(session);
      },
      getSendDelay(batchDelayMs, session.failureCount),
    );
  }

  function endSession(): void {
    if (currentSession?.timer) clearTimeout(currentSession.timer);
    currentSession?.abortController.abort();
    currentSession = null;
  }

  return {
    track(screen, event) {
      const session = currentSession;
      if (!session) return;
      queue.appendEvent(session.installId, { screen, event }).then(
        () => scheduleBatch(session),
        () => undefined,
      );
    },
    enableTracking(installId) {
      if (endpointUrl === null || installId === currentSession?.installId) return;
      endSession();
      const abortController = new AbortController();
      currentSession = { url: endpointUrl, installId, abortController, failureCount: 0, timer: null };
      scheduleBatch(currentSession);
    },
    async disableTracking() {
      endSession();
      await queue.clearEvents().catch(() => undefined);
    },
  };
}
