import type { WatchLink } from '../../dev/fakes/fakeWatchTransport';

/** Holds transfers of both directions in flight. An `index` is taken modulo their count. */
export interface ReplayingWatchLink extends WatchLink {
  deliverTransfer(index: number): void;
  /** Delivers a transfer and keeps it in flight, so that it arrives again. */
  repeatTransfer(index: number): void;
  dropTransfer(index: number): void;
  deliverAllTransfers(): void;
}

export function createReplayingWatchLink(link: WatchLink): ReplayingWatchLink {
  const transfers: (() => void)[] = [];
  const removeTransfer = (index: number) => transfers.splice(index % transfers.length, 1)[0];
  return {
    deliverMessages: messages => void transfers.push(() => link.deliverMessages(messages)),
    subscribeToAcknowledgements: listener =>
      link.subscribeToAcknowledgements(acknowledgement => transfers.push(() => listener(acknowledgement))),
    deliverTransfer: index => removeTransfer(index)?.(),
    repeatTransfer: index => transfers[index % transfers.length]?.(),
    dropTransfer: removeTransfer,
    deliverAllTransfers: () => transfers.splice(0).forEach(deliver => deliver()),
  };
}
