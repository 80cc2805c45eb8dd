const MIN_BACKGROUND_DELAY_MS = 45_000;

const createTimeout = globalThis.setTimeout;

// RTK Query evicts unused cache entries after 60 seconds, and those timers must not keep Jest from exiting.
globalThis.setTimeout = Object.assign((callback, delayMs, ...values) => {
  const timeout = createTimeout(callback, delayMs, ...values);
  return delayMs >= MIN_BACKGROUND_DELAY_MS ? timeout.unref() : timeout;
}, createTimeout);
