const createTimeout = globalThis.setTimeout;
const timeouts = [];

globalThis.setTimeout = Object.assign((...parameters) => {
  timeouts.push(createTimeout(...parameters));
  return timeouts.at(-1);
}, createTimeout);

// RTK Query evicts unused cache entries after 60 seconds, and those timers would keep Jest from exiting.
afterAll(() => timeouts.forEach(timeout => clearTimeout(timeout)));
