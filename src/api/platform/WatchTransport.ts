import type { Unsubscribe } from '../../utils/device/types';

export type WatchStatus = 'unsupported' | 'not-paired' | 'not-installed' | 'ready';

export interface WatchAcknowledgement {
  ackedUuids: string[];
}

export interface WatchSymptom {
  id: string;
  name: string;
}

export interface WatchContext {
  recentSymptoms: WatchSymptom[];
}

export interface WatchTransport {
  /** False on a device that cannot pair with the watch. */
  isSupported: boolean;
  /** Delivers unvalidated user-info messages. Delivery can drop, repeat and reorder them. */
  subscribeToMessages(listener: (messages: unknown[]) => void): Unsubscribe;
  sendAcknowledgement(acknowledgement: WatchAcknowledgement): void;
  publishContext(context: WatchContext): void;
  getStatus(): Promise<WatchStatus>;
  subscribeToStatus(listener: () => void): Unsubscribe;
}
