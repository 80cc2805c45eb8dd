const createTimeout = globalThis.setTimeout;
const timeouts = [];

/** RTK Query evicts an unused cache entry after this delay. */
const CACHE_EVICTION_DELAY_MS = 60_000;

// RTK Query sets these timers after a throttle, so they can start after the last hook has run.
globalThis.setTimeout = Object.assign((callback, delayMs, ...parameters) => {
  const timeout = createTimeout(callback, delayMs, ...parameters);
  timeouts.push(timeout);
  return delayMs >= CACHE_EVICTION_DELAY_MS ? timeout.unref() : timeout;
}, createTimeout);

afterAll(() => timeouts.forEach(timeout => clearTimeout(timeout)));
