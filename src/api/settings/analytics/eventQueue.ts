import * as v from '../../../utils/libraries/valibot';
import { ANALYTICS_EVENTS, ANALYTICS_SCREENS } from '../../../utils/settings/analyticsEvents';
import { createSerialQueue } from '../../../utils/task/createSerialQueue';
import type { KeyValueStore } from '../../platform/KeyValueStore';
import { readStoredJson } from '../readStoredJson';

const QUEUE_KEY = 'analytics-queue';
const MAX_QUEUED_EVENTS = 500;

const usageEventSchema = v.object({ screen: v.picklist(ANALYTICS_SCREENS), event: v.picklist(ANALYTICS_EVENTS) });

const storedQueueSchema = v.object({
  installId: v.string(),
  events: v.array(usageEventSchema),
  /** The number of events ever appended. It identifies a batch's end after the cap has dropped older events. */
  endOffset: v.number(),
});

type UsageEvent = v.InferOutput<typeof usageEventSchema>;
type EventBatch = v.InferOutput<typeof storedQueueSchema>;

/** A stored FIFO queue that keeps the newest MAX_QUEUED_EVENTS. Events stored under another installId are dropped. */
interface EventQueue {
  /** Rejects if `usageEvent` has a name outside the closed lists. */
  appendEvent(installId: string, usageEvent: UsageEvent): Promise<void>;
  readBatch(installId: string): Promise<EventBatch>;
  /** Removes the events of `batch`, and keeps those appended since it was read. */
  removeBatch(batch: EventBatch): Promise<void>;
  clearEvents(): Promise<void>;
}

export function createEventQueue(keyValueStore: KeyValueStore): EventQueue {
  const enqueue = createSerialQueue();

  async function readQueue(installId: string): Promise<EventBatch> {
    const storedQueue = await readStoredJson(keyValueStore, QUEUE_KEY, storedQueueSchema);
    return storedQueue?.installId === installId ? storedQueue : { installId, events: [], endOffset: 0 };
  }

  function writeQueue({ installId, events, endOffset }: EventBatch, maxLength: number): Promise<void> {
    const newestEvents = events.slice(Math.max(0, events.length - maxLength));
    return keyValueStore.setItem(QUEUE_KEY, JSON.stringify({ installId, events: newestEvents, endOffset }));
  }

  return {
    appendEvent: (installId, usageEvent) =>
      enqueue(async () => {
        const queue = await readQueue(installId);
        const events = [...queue.events, v.parse(usageEventSchema, usageEvent)];
        await writeQueue({ installId, events, endOffset: queue.endOffset + 1 }, MAX_QUEUED_EVENTS);
      }),
    readBatch: installId => enqueue(() => readQueue(installId)),
    removeBatch: batch =>
      enqueue(async () => {
        const queue = await readQueue(batch.installId);
        await writeQueue(queue, queue.endOffset - batch.endOffset);
      }),
    clearEvents: () => enqueue(() => keyValueStore.removeItem(QUEUE_KEY)),
  };
}
