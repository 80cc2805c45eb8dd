import moment from 'moment';
import { v4 as createRandomUuid } from 'uuid';

import type { Clock } from '../../src/utils/date/types';
import { createObservable, type Observable } from '../../src/utils/state/observable';
import type { WatchQuickEntry } from '../../src/utils/watch/watchQuickEntry';
import type { WatchLink } from './fakeWatchTransport';

/** The watch's side of the protocol, without the delay for Undo. */
export interface SimulatedWatch {
  isPhoneReachable: Observable<boolean>;
  /** The entries that the phone has not acknowledged. */
  outbox: Observable<readonly WatchQuickEntry[]>;
  /** Every entry ever logged. */
  history: Observable<readonly WatchQuickEntry[]>;
  logSymptom(symptomId: string, severity: number): WatchQuickEntry;
  logFatigue(rating: number): WatchQuickEntry;
  /** Sends the outbox, as the watch does on activation and on reconnection. */
  sendOutbox(): void;
  /** Sends every entry again, acknowledged or not. */
  replayHistory(): void;
}

export function createSimulatedWatch(link: WatchLink, clock: Clock): SimulatedWatch {
  const isPhoneReachable = createObservable(true);
  const outbox = createObservable<readonly WatchQuickEntry[]>([]);
  const history = createObservable<readonly WatchQuickEntry[]>([]);

  function sendEntries(entries: readonly WatchQuickEntry[]): void {
    if (isPhoneReachable.get()) for (const entry of entries) link.deliverMessages([entry]);
  }

  function logEntry(fields: Omit<WatchQuickEntry, 'uuid' | 'at'>): WatchQuickEntry {
    const now = clock.getNow();
    const at = moment(now).utcOffset(clock.getUtcOffsetMinutes(now)).toISOString(true);
    const entry = { uuid: createRandomUuid(), ...fields, at };
    outbox.set([...outbox.get(), entry]);
    history.set([...history.get(), entry]);
    sendEntries([entry]);
    return entry;
  }

  const sendOutbox = (): void => sendEntries(outbox.get());
  isPhoneReachable.subscribe(sendOutbox);
  link.subscribeToAcknowledgements(({ ackedUuids }) =>
    outbox.set(outbox.get().filter(entry => !ackedUuids.includes(entry.uuid))),
  );

  return {
    isPhoneReachable,
    outbox,
    history,
    logSymptom: (symptomId, value) => logEntry({ kind: 'symptom', symptomId, value }),
    logFatigue: value => logEntry({ kind: 'fatigue', value }),
    sendOutbox,
    replayHistory: () => sendEntries(history.get()),
  };
}
