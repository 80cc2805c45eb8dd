const createTimeout = globalThis.setTimeout;
const timeouts = [];
let hasFinished = false;

// RTK Query starts its 60-second eviction timers after a throttle, so they can start after the last hook has run.
globalThis.setTimeout = Object.assign((...parameters) => {
  const timeout = createTimeout(...parameters);
  timeouts.push(timeout);
  if (hasFinished) timeout.unref();
  return timeout;
}, createTimeout);

afterAll(() => {
  hasFinished = true;
  timeouts.forEach(timeout => clearTimeout(timeout));
});
